import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { ListedExpense } from "@/services/outbox/local-schedule";
import { RecordRow } from "./record-row";

const ICON_BY_CATEGORY = {
  fuel: "water-outline",
  toll: "trail-sign-outline",
  parking: "car-outline",
  other: "receipt-outline",
} as const;

type Props = { expense: ListedExpense; driverName?: string; action?: ReactNode };

export function ExpenseRow({ expense, driverName, action }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const { category, amount, paidBy, description, at } = expense;
  return (
    <RecordRow
      icon={ICON_BY_CATEGORY[category]}
      title={joinParts(t(`services.expenseCategories.${category}`), formatAmount(amount))}
      subtitle={joinParts(formatDate(at, "dayMonth"), driverName, t(`serviceRecords.paidBy.${paidBy}`), description)}
      fileId={expense.receiptFileId}
      fileLabel={t("serviceRecords.receipt")}
      isPending={expense.isPending}
      action={action}
    />
  );
}
