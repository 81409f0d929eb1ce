import type { Service } from "@traslia/shared/contract/services";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, DetailRow } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useFieldFormatters, type DisplayedField } from "./use-field-formatters";

type Props = { service: Service };

export function BookingCard({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { formatField } = useFieldFormatters();

  function renderFields(...fields: (DisplayedField & keyof Service)[]): ReactNode {
    return fields.map((field) => (
      <DetailRow key={field} label={t(`services.fields.${field}`)} value={formatField(field, service[field])} />
    ));
  }

  return (
    <Card isFlush title={t("services.booking")} icon="document-text-outline">
      {renderFields("agencyId", "clientId", "externalReference", "contractedAt", "price")}
      <DetailRow
        label={t("common.priceBasis.gross", { label: t("fields.price") })}
        value={service.price !== null && formatAmount(getGrossAmount(service.price, service.vatRate))}
      />
      {renderFields("paymentMethod", "cancellationFee", "durationMinutes", "startKm", "endKm", "officeNotes")}
    </Card>
  );
}
