import type { Service } from "@traslia/shared/contract/services";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, DetailRow } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { FieldRows } from "./field-rows";
import { QuoteRow } from "./quote-row";
import { RequestRow } from "./request-row";

type Props = { service: Service };

export function BookingCard({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  return (
    <Card isFlush title={t("services.booking")} icon="document-text-outline">
      <FieldRows service={service} fields={["agencyId", "clientId", "externalReference", "contractedAt", "price"]} />
      <DetailRow
        label={t("common.priceBasis.gross", { label: t("fields.price") })}
        value={service.price !== null && formatAmount(getGrossAmount(service.price, service.vatRate))}
      />
      <FieldRows service={service} fields={["paymentMethod", "cancellationFee", "durationMinutes", "officeNotes"]} />
      {service.quoteId !== null && <QuoteRow quoteId={service.quoteId} />}
      {service.transferRequestId !== null && <RequestRow transferRequestId={service.transferRequestId} />}
    </Card>
  );
}
