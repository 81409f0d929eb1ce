import { PAYMENT_METHODS } from "@traslia/shared/domain/money/amount-to-collect";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/form";
import type { FieldProps } from "@/components/form/field-frame";

export function PaymentMethodField<Values extends FieldValues>(props: Omit<FieldProps<Values>, "label">): ReactNode {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((value) => ({ value, label: t(`services.paymentMethods.${value}`) }));
  return <SelectField {...props} label={t("services.fields.paymentMethod")} options={options} />;
}
