import { percentageField } from "@traslia/shared/contract/core/fields";
import { useEffect, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldRow, NumberField, PriceField } from "@/components/form";
import { useCompany } from "@/features/settings";

type FareValues = { price?: number | null; vatRate?: number };

type Props<Values extends FareValues> = {
  form: UseFormReturn<Values>;
  isDisabled?: boolean;
  /** A field to show beside the VAT rate. */
  children: ReactNode;
};

/** A price with its VAT rate, which starts as the company's default. */
export function FareFields<Values extends FareValues>({ form, isDisabled, children }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { control, resetField } = form as unknown as UseFormReturn<FareValues>;
  const defaultVat = useCompany().data?.defaultVat;
  const vatRateValue = useWatch({ control, name: "vatRate" });
  const vatRate = percentageField.safeParse(vatRateValue).data;

  useEffect(() => {
    if (vatRateValue === undefined && defaultVat !== undefined) resetField("vatRate", { defaultValue: defaultVat });
  }, [vatRateValue, defaultVat, resetField]);

  return (
    <>
      <FieldRow>
        {children}
        <NumberField
          control={control}
          name="vatRate"
          isDecimal
          unit="%"
          label={t("services.fields.vatRate")}
          isDisabled={isDisabled}
        />
      </FieldRow>
      <PriceField
        control={control}
        name="price"
        label={t("fields.price")}
        vatRate={vatRate ?? 0}
        isDisabled={isDisabled || vatRate === undefined}
      />
    </>
  );
}
