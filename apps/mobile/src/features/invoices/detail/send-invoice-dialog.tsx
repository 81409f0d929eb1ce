import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, TextField, useApiForm } from "@/components/form";
import { mutateApi } from "@/services/api/call-api";
import { showToast } from "@/store/feedback-store";

type Props = { invoiceId: string; defaultEmail: string; onDismiss: () => void };

export function SendInvoiceDialog({ invoiceId, defaultEmail, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: invoiceEndpoints.send.body,
    defaultValues: { email: defaultEmail },
    onSubmit: ({ email }, id) => mutateApi(invoiceEndpoints.send, { params: { id: invoiceId }, body: { id, email } }),
    onSuccess() {
      showToast(t("invoices.sent"));
      onDismiss();
    },
  });
  return (
    <FormDialog form={form} title={t("invoices.sendByEmail")} submitLabel={t("invoices.send")} onDismiss={onDismiss}>
      <TextField control={form.control} name="email" kind="email" label={t("fields.email")} />
    </FormDialog>
  );
}
