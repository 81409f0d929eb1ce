import { percentageField } from "@traslia/shared/contract/core/fields";
import { PAYMENT_METHODS } from "@traslia/shared/domain/money/amount-to-collect";
import { isFieldEditable } from "@traslia/shared/domain/services/office-edit";
import { useEffect, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldRow, NumberField, PriceField, SelectField } from "@/components/form";
import { Card } from "@/components/ui";
import { useCompany } from "@/features/settings";
import type { SectionProps } from "./service-form";

export function PriceFields({ form: { control, resetField }, service }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const defaultVat = useCompany().data?.defaultVat;
  const vatRateValue = useWatch({ control, name: "vatRate" });
  const vatRate = percentageField.safeParse(vatRateValue).data;
  const paymentOptions = PAYMENT_METHODS.map((value) => ({ value, label: t(`services.paymentMethods.${value}`) }));

  useEffect(() => {
    if (vatRateValue === undefined && defaultVat !== undefined) resetField("vatRate", { defaultValue: defaultVat });
  }, [vatRateValue, defaultVat, resetField]);

  if (service && !isFieldEditable(service.state, "price")) return null;
  return (
    <Card title={t("services.priceAndPayment")} icon="cash-outline">
      <FieldRow>
        <SelectField
          control={control}
          name="paymentMethod"
          label={t("services.fields.paymentMethod")}
          options={paymentOptions}
        />
        <NumberField control={control} name="vatRate" isDecimal unit="%" label={t("services.fields.vatRate")} />
      </FieldRow>
      <PriceField
        control={control}
        name="price"
        label={t("fields.price")}
        vatRate={vatRate ?? 0}
        isDisabled={vatRate === undefined}
      />
    </Card>
  );
}
