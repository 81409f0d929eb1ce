import type { EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import type { driverEndpoints } from "@traslia/shared/contract/drivers";
import { PAY_TYPES } from "@traslia/shared/domain/settlements/pay-terms";
import type { ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NumberField, SelectField } from "@/components/form";
import { Card, Text } from "@/components/ui";

type Props = { form: UseFormReturn<EndpointRequest<typeof driverEndpoints.create>["body"]> };

export function PayTermsCard({ form: { control, resetField } }: Props): ReactNode {
  const { t } = useTranslation();
  const payType = useWatch({ control, name: "payType" });

  /** A hidden field must not keep unreadable text, which would block the form. */
  function resetAmounts(): void {
    resetField("payPercentage");
    resetField("payPerService");
  }

  return (
    <Card title={t("settlements.kinds.pay")} icon="wallet-outline">
      <SelectField
        isSegmented
        control={control}
        name="payType"
        label={t("settlements.payType")}
        options={PAY_TYPES.map((value) => ({ value, label: t(`settlements.payTypes.${value}`) }))}
        onSelect={resetAmounts}
      />
      {payType === "percentage" && (
        <NumberField control={control} name="payPercentage" isDecimal unit="%" label={t("settlements.payPercentage")} />
      )}
      {payType === "fixed" && (
        <NumberField control={control} name="payPerService" isDecimal unit="€" label={t("settlements.payPerService")} />
      )}
      <Text variant="detail">{t(payType === "none" ? "settlements.noPayHint" : "settlements.payHint")}</Text>
    </Card>
  );
}
