import { expenseEndpoints, type Expense } from "@traslia/shared/contract/expenses";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FileField } from "@/components/files";
import { FormDialog, useApiForm } from "@/components/form";
import { Button } from "@/components/ui";
import { ExpenseFields } from "@/features/service-records";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";

type Props = { serviceId: string; expense?: Expense; onDismiss: () => void };

export function ExpenseDialog({ serviceId, expense, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDeletion, setConfirmingDeletion] = useState(false);
  const form = useApiForm({
    schema: expenseEndpoints.create.body,
    defaultValues: expense ?? { serviceId, paidBy: "driver" },
    onSubmit: (values, id) =>
      expense
        ? mutateApi(expenseEndpoints.update, {
            params: { id: expense.id },
            body: { ...values, version: expense.version },
          })
        : mutateApi(expenseEndpoints.create, { body: { ...values, id } }),
    onSuccess: onDismiss,
  });
  const deletion = useAction((id: string) => mutateApi(expenseEndpoints.remove, { params: { id } }).finally(onDismiss));

  return (
    <FormDialog
      form={form}
      title={t(expense ? "serviceRecords.correctExpense" : "driverDay.actions.add_expense")}
      onDismiss={onDismiss}
    >
      <ExpenseFields control={form.control} />
      <FileField control={form.control} name="receiptFileId" purpose="receipt" label={t("serviceRecords.receipt")} />
      {expense && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t(isConfirmingDeletion ? "serviceRecords.confirmDeletion" : "serviceRecords.deleteExpense")}
          isLoading={deletion.isPending}
          onPress={() => (isConfirmingDeletion ? deletion.run(expense.id) : setConfirmingDeletion(true))}
        />
      )}
    </FormDialog>
  );
}
