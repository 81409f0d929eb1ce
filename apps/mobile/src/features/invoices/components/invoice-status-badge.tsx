import { getInvoiceStatus, type InvoiceStatus } from "@traslia/shared/domain/invoices/invoice-status";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import type { Tone } from "@/theme/tokens";

const TONE_BY_STATUS: Record<InvoiceStatus, Tone> = {
  unpaid: "warning",
  overdue: "error",
  paid: "success",
  refundDue: "active",
  correction: "pending",
  rectified: "neutral",
  replaced: "neutral",
  annulled: "neutral",
};

type Props = { invoice: Parameters<typeof getInvoiceStatus>[0] };

export function InvoiceStatusBadge({ invoice }: Props): ReactNode {
  const { t } = useTranslation();
  const status = getInvoiceStatus(invoice, useToday());
  return <StatusBadge label={t(`invoices.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
