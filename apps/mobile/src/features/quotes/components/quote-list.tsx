import { quoteEndpoints, type Quote, type QuoteFilter } from "@traslia/shared/contract/quotes";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults, QueryBoundary } from "@/components/feedback";
import { joinParts, Text } from "@/components/ui";
import { DataList } from "@/components/ui/data-list";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiPages } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { QuoteStateBadge } from "./quote-state-badge";

const PAGE_SIZE = 100;

type Props = { filter: QuoteFilter };

export function QuoteList({ filter }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const { describeRoute } = useServiceLabels();
  const openScreen = useOpenScreen();
  const query = useApiPages(quoteEndpoints.list, { query: { ...filter, limit: PAGE_SIZE } });
  const formatTotal = ({ price, vatRate }: Quote): string => formatAmount(getGrossAmount(price, vatRate));

  return (
    <QueryBoundary query={query}>
      {(quotes) => (
        <DataList
          items={quotes}
          onPressItem={({ id }) => openScreen("Quote", { id })}
          onEndReached={query.fetchNextPage}
          emptyState={<NoResults />}
          getCardContent={(quote) => ({
            title: quote.clientName,
            subtitle: joinParts(formatDate(quote.start), describeRoute(quote)),
            accessory: (
              <>
                <Text variant="strong">{formatTotal(quote)}</Text>
                <QuoteStateBadge state={quote.state} />
              </>
            ),
          })}
          columns={[
            { title: t("quotes.number"), flex: 1.3, renderCell: ({ number }) => number },
            { title: t("fields.client"), flex: 2.4, renderCell: ({ clientName }) => clientName },
            { title: t("fields.date"), renderCell: ({ start }) => formatDate(start) },
            { title: t("services.trip"), flex: 2, renderCell: describeRoute },
            { title: t("quotes.validUntil"), renderCell: ({ validUntil }) => formatDate(validUntil) },
            { title: t("quotes.total"), isNumeric: true, renderCell: formatTotal },
            { title: t("fields.status"), flex: 1.1, renderCell: ({ state }) => <QuoteStateBadge state={state} /> },
          ]}
        />
      )}
    </QueryBoundary>
  );
}
