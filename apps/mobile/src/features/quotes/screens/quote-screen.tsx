import { quoteEndpoints } from "@traslia/shared/contract/quotes";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import { isQuoteActionAllowed } from "@traslia/shared/domain/quotes/quote-states";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Button, Card, DetailRow, joinParts, Notice, RouteSummary, Screen, Text } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { QuoteActions } from "../components/quote-actions";
import { QuoteStateBadge } from "../components/quote-state-badge";

type Props = { id: string };

export function QuoteScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDateTime, formatPercentage } = useFormatter();
  const openScreen = useOpenScreen();
  const query = useApiQuery(quoteEndpoints.get, { params: { id } });
  const editButton = query.data && isQuoteActionAllowed(query.data.state, "edit") && (
    <Button icon="create-outline" label={t("common.edit")} onPress={() => openScreen("QuoteEditor", { id })} />
  );

  return (
    <Screen title={t("quotes.quote")} subtitle={query.data?.number} actions={editButton}>
      <QueryBoundary query={query}>
        {(quote) => (
          <>
            {quote.state === "expired" && <Notice tone="warning" message={t("errors.QUOTE_EXPIRED")} />}
            <Card title={quote.clientName} icon="person-outline" accessory={<QuoteStateBadge state={quote.state} />}>
              <Text variant="heading">{formatDateTime(quote.start)}</Text>
              <RouteSummary pickup={quote.pickup} dropoff={quote.dropoff} />
              <Text variant="detail">
                {joinParts(t(`services.kinds.${quote.kind}`), `${quote.passengerCount} pax`, quote.passengerName)}
              </Text>
            </Card>
            <Card
              isFlush
              title={t("quotes.total")}
              icon="cash-outline"
              accessory={<Text variant="heading">{formatAmount(getGrossAmount(quote.price, quote.vatRate))}</Text>}
            >
              <DetailRow label={t("services.fields.price")} value={formatAmount(quote.price)} />
              <DetailRow label={t("services.fields.vatRate")} value={formatPercentage(quote.vatRate)} />
              <DetailRow label={t("quotes.validUntil")} value={formatDate(quote.validUntil)} />
              <DetailRow label={t("quotes.conditions")} value={quote.notes} />
              <DetailRow
                label={t("quotes.lastSent")}
                value={quote.sentAt && joinParts(formatDateTime(quote.sentAt), quote.sentTo)}
              />
            </Card>
            <QuoteActions quote={quote} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
