import { quoteEndpoints, type Quote } from "@traslia/shared/contract/quotes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, TextField, useApiForm } from "@/components/form";
import { mutateApi } from "@/services/api/call-api";
import { showToast } from "@/store/feedback-store";

type Props = { quote: Quote; defaultEmail: string | null; onDismiss: () => void };

export function SendQuoteDialog({ quote, defaultEmail, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: quoteEndpoints.send.body,
    defaultValues: { email: defaultEmail },
    onSubmit: (values, id) => mutateApi(quoteEndpoints.send, { params: { id: quote.id }, body: { ...values, id } }),
    onSuccess({ sentTo }) {
      showToast(t("quotes.sentToast", { email: sentTo }));
      onDismiss();
    },
  });
  return (
    <FormDialog form={form} title={t("quotes.sendByEmail")} submitLabel={t("quotes.send")} onDismiss={onDismiss}>
      <TextField control={form.control} name="email" kind="email" label={t("fields.email")} />
      <TextField
        control={form.control}
        name="message"
        kind="multiline"
        label={t("quotes.message")}
        hint={t("quotes.messageHint")}
      />
    </FormDialog>
  );
}
