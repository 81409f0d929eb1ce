import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, TextField, useApiForm } from "@/components/form";
import { Notice } from "@/components/ui";
import { mutateApi } from "@/services/api/call-api";

type Props = { invoiceId: string; onDismiss: () => void };

export function AnnulInvoiceDialog({ invoiceId, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: invoiceEndpoints.annul.body,
    onSubmit: ({ reason }, id) =>
      mutateApi(invoiceEndpoints.annul, { params: { id: invoiceId }, body: { id, reason } }),
    onSuccess: onDismiss,
  });
  return (
    <FormDialog
      isDestructive
      form={form}
      title={t("verifactu.annul")}
      submitLabel={t("verifactu.annul")}
      onDismiss={onDismiss}
    >
      <Notice tone="warning" message={t("verifactu.annulMessage")} />
      <TextField control={form.control} name="reason" label={t("fields.reason")} />
    </FormDialog>
  );
}
