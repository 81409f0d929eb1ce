import { PAYMENT_METHODS } from "@traslia/shared/domain/money/amount-to-collect";
import { isFieldEditable } from "@traslia/shared/domain/services/office-edit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/form";
import { Card, Notice } from "@/components/ui";
import { TariffSuggestion } from "@/features/tariffs";
import { FareFields } from "./fare-fields";
import type { SectionProps } from "./service-form";

export function PriceFields({ form, service }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const paymentOptions = PAYMENT_METHODS.map((value) => ({ value, label: t(`services.paymentMethods.${value}`) }));

  if (service && !isFieldEditable(service.state, "price")) return null;
  return (
    <Card title={t("services.priceAndPayment")} icon="cash-outline">
      {service?.invoiceId && (
        <Notice tone="neutral" message={t("errors.SERVICE_INVOICED", { contractNumber: service.contractNumber })} />
      )}
      <FareFields form={form} isDisabled={Boolean(service?.invoiceId)}>
        <SelectField
          control={form.control}
          name="paymentMethod"
          label={t("services.fields.paymentMethod")}
          options={paymentOptions}
        />
      </FareFields>
      {!service?.invoiceId && <TariffSuggestion form={form} isNewRecord={!service} />}
    </Card>
  );
}
