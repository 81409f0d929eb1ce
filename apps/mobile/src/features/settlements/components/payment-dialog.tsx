import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateField, FormDialog, useApiForm } from "@/components/form";
import { useToday } from "@/hooks/use-now";
import { mutateApi } from "@/services/api/call-api";

type Props = { params: { id: string }; onDismiss: () => void };

export function PaymentDialog({ params, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: settlementEndpoints.markPaid.body,
    defaultValues: { paidDate: useToday() },
    onSubmit: ({ paidDate }, id) => mutateApi(settlementEndpoints.markPaid, { params, body: { id, paidDate } }),
    onSuccess: onDismiss,
  });
  return (
    <FormDialog form={form} title={t("settlements.markPaid")} onDismiss={onDismiss}>
      <DateField
        control={form.control}
        name="paidDate"
        label={t("settlements.paidDate")}
        hint={t("settlements.paidDateHint")}
      />
    </FormDialog>
  );
}
