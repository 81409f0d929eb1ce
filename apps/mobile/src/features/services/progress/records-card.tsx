import type { ServiceWithRecords } from "@traslia/shared/contract/services";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ListRow } from "@/components/ui";
import { ExpenseRow, IncidentRow } from "@/features/service-records";
import { useFieldFormatters } from "../detail/use-field-formatters";
import { ExpenseDialog } from "./expense-dialog";

type Props = { service: ServiceWithRecords };

export function RecordsCard({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatField } = useFieldFormatters();
  const [dialog, setDialog] = useState<{ expenseId?: string }>();
  const { expenses, incidents, startedAt, driverId } = service;
  if (startedAt === null && expenses.length + incidents.length === 0) return null;

  const getOtherDriverName = (record: { driverId: string }): string | undefined =>
    record.driverId === driverId ? undefined : formatField("driverId", record.driverId);

  return (
    <Card isFlush title={t("serviceRecords.title")} icon="receipt-outline">
      {incidents.map((incident) => (
        <IncidentRow key={incident.id} incident={incident} driverName={getOtherDriverName(incident)} />
      ))}
      {expenses.map((expense) => (
        <ExpenseRow
          key={expense.id}
          expense={expense}
          driverName={getOtherDriverName(expense)}
          action={
            <Button
              isIconOnly
              variant="plain"
              icon="create-outline"
              label={t("serviceRecords.correctExpense")}
              onPress={() => setDialog({ expenseId: expense.id })}
            />
          }
        />
      ))}
      <ListRow icon="add-circle-outline" title={t("driverDay.actions.add_expense")} onPress={() => setDialog({})} />
      {dialog && (
        <ExpenseDialog
          serviceId={service.id}
          expense={expenses.find(({ id }) => id === dialog.expenseId)}
          onDismiss={() => setDialog(undefined)}
        />
      )}
    </Card>
  );
}
