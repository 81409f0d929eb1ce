import type { Invoice } from "@traslia/shared/contract/invoices";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow } from "@/components/form";
import { Button, Text } from "@/components/ui";
import { useClients } from "@/features/customers";
import { useFormatter } from "@/services/i18n/use-formatter";
import { InvoicePdfButton } from "../components/invoice-pdf-button";
import { SendInvoiceDialog } from "./send-invoice-dialog";

type Props = { invoice: Invoice };

export function PdfActions({ invoice: { id, clientId, emailedAt } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [isSending, setSending] = useState(false);
  const client = useClients().data?.find((candidate) => candidate.id === clientId);
  return (
    <>
      <FieldRow>
        <InvoicePdfButton id={id} />
        <Button icon="mail-outline" label={t("invoices.send")} onPress={() => setSending(true)} />
      </FieldRow>
      {emailedAt !== null && (
        <Text variant="detail">{t("invoices.emailedAt", { time: formatDateTime(emailedAt) })}</Text>
      )}
      {isSending && (
        <SendInvoiceDialog invoiceId={id} defaultEmail={client?.email ?? ""} onDismiss={() => setSending(false)} />
      )}
    </>
  );
}
