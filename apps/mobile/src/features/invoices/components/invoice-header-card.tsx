import type { InvoiceContent } from "@traslia/shared/contract/invoices";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, DetailRow } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { content: Omit<InvoiceContent, "clientId" | "agencyId">; accessory?: ReactNode };

export function InvoiceHeaderCard({ content, accessory }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const { type, client, issueDate, operationDate, dueDate, total } = content;
  return (
    <Card isFlush icon="receipt-outline" title={t(`invoices.types.${type}`)} accessory={accessory}>
      <DetailRow label={t("fields.client")} value={client?.name} />
      <DetailRow label={t("fields.taxId")} value={client?.taxId} />
      <DetailRow label={t("fields.address")} value={client?.address} />
      <DetailRow label={t("invoices.issueDate")} value={formatDate(issueDate)} />
      <DetailRow label={t("invoices.operationDate")} value={operationDate !== issueDate && formatDate(operationDate)} />
      <DetailRow label={t("invoices.dueDate")} value={total > 0 && formatDate(dueDate)} />
      <DetailRow label={t("invoices.amount")} value={formatAmount(total)} />
      <DetailRow label={t("fields.reason")} value={content.reason} />
      <DetailRow label={t("fields.notes")} value={content.notes} />
    </Card>
  );
}
