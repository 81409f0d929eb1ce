import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { InvoiceRunResult } from "@traslia/shared/contract/invoice-runs";
import { indexById } from "@traslia/shared/domain/collections";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedRows } from "@/components/paged-rows";
import { Button, Card, joinParts, ListRow, StatusBadge } from "@/components/ui";
import { useClients } from "@/features/customers";
import { useMailEnabled } from "@/features/users";
import { useAction } from "@/hooks/use-action";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { hasErrorCode } from "@/services/api/api-error";
import { mutateApi } from "@/services/api/call-api";

const TONE_BY_EMAIL_STATUS = { sent: "success", failed: "error" } as const;

type EmailStatus = keyof typeof TONE_BY_EMAIL_STATUS;

type Props = { invoices: InvoiceRunResult["invoices"] };

/** A refused address must not hold up the other invoices, so `MAIL_FAILED` becomes a status. */
async function emailInvoice(id: string, body: { id: string; email: string }): Promise<EmailStatus> {
  try {
    await mutateApi(invoiceEndpoints.send, { params: { id }, body });
    return "sent";
  } catch (error) {
    if (!hasErrorCode(error, "MAIL_FAILED")) throw error;
    return "failed";
  }
}

/** Lists a run's invoices, and emails each to its client in one action. */
export function IssuedInvoicesCard({ invoices }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isMailEnabled = useMailEnabled();
  const clientsById = indexById(useClients().data ?? []);
  const [requestIds] = useState(() => invoices.map(() => randomUUID()));
  const [statusesById, setStatusesById] = useState<Record<string, EmailStatus>>({});
  const pendingEmails = invoices.flatMap(({ id, clientId }, index) => {
    const email = clientsById.get(clientId)?.email;
    return email && statusesById[id] !== "sent" ? { id, body: { id: requestIds[index]!, email } } : [];
  });
  const sending = useAction(async () => {
    for (const { id, body } of pendingEmails) {
      const status = await emailInvoice(id, body);
      setStatusesById((statuses) => ({ ...statuses, [id]: status }));
    }
  });

  function renderRow({ id, fullNumber, clientId }: Props["invoices"][number]): ReactNode {
    const client = clientsById.get(clientId);
    const status = statusesById[id];
    return (
      <ListRow
        key={id}
        title={joinParts(fullNumber, client?.name)}
        subtitle={client?.email ?? t("invoices.run.noEmail")}
        accessory={
          status && (
            <StatusBadge tone={TONE_BY_EMAIL_STATUS[status]} label={t(`invoices.run.emailStatuses.${status}`)} />
          )
        }
        onPress={() => openScreen("Invoice", { id })}
      />
    );
  }

  return (
    <>
      {isMailEnabled && pendingEmails.length > 0 && (
        <Button
          variant="primary"
          icon="mail-outline"
          label={t("invoices.run.sendEmails", { count: pendingEmails.length })}
          isLoading={sending.isPending}
          onPress={sending.run}
        />
      )}
      <Card isFlush>
        <PagedRows items={invoices} renderRow={renderRow} />
      </Card>
    </>
  );
}
