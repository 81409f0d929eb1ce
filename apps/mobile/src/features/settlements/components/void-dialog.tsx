import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, TextField, useApiForm } from "@/components/form";
import { mutateApi } from "@/services/api/call-api";

type Props = { params: { id: string }; onDismiss: () => void };

export function VoidDialog({ params, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: settlementEndpoints.void.body,
    onSubmit: ({ reason }, id) => mutateApi(settlementEndpoints.void, { params, body: { id, reason } }),
    onSuccess: onDismiss,
  });
  const title = t("settlements.voidSettlement");
  return (
    <FormDialog isDestructive form={form} title={title} submitLabel={title} onDismiss={onDismiss}>
      <TextField control={form.control} name="reason" label={t("fields.reason")} hint={t("settlements.voidHint")} />
    </FormDialog>
  );
}
