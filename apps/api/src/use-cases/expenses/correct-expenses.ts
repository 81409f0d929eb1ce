import { randomUUID } from "node:crypto";
import type { Expense, ExpenseChanges, NewExpense } from "@traslia/shared/contract/expenses";
import { describeChanges } from "@traslia/shared/domain/changed-fields";
import { DomainError } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { expenseRepository } from "../../repositories/expenses";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { getService } from "../../repositories/services";
import { assertAttachableFile } from "../files/file-access";
import { logRecordChange } from "../services/log-record-change";
import { addExpense, LOGGED_EXPENSE_FIELDS } from "./add-expense";

/** Enters an expense on behalf of the service's current driver. */
export async function createExpense(
  context: TenantContext,
  { id = randomUUID(), ...fields }: NewExpense,
): Promise<Expense> {
  const { driverId, vehicleId } = await getService(context, fields.serviceId);
  await assertAttachableFile(context, fields.receiptFileId, "receipt");
  if (!(await isRepeatedRequest(context, id))) {
    if (!driverId || !vehicleId) {
      throw new DomainError("SERVICE_NOT_ASSIGNED", `Service ${fields.serviceId} has no driver or no vehicle`);
    }
    await addExpense(context, { ...fields, id, driverId, vehicleId, at: context.now });
  }
  return expenseRepository.get(context, id);
}

export async function updateExpense(context: TenantContext, id: string, changes: ExpenseChanges): Promise<Expense> {
  const previous = await expenseRepository.lock(context, id);
  await assertAttachableFile(context, changes.receiptFileId, "receipt");
  const expense = await expenseRepository.update(context, id, changes);
  await logRecordChange(context, expense, "update_expense", describeChanges(previous, expense, LOGGED_EXPENSE_FIELDS));
  return expense;
}

export async function deleteExpense(context: TenantContext, id: string): Promise<{ id: string }> {
  const expense = await expenseRepository.lock(context, id);
  const changes = LOGGED_EXPENSE_FIELDS.map((field) => [field, { from: expense[field], to: null }]);
  await logRecordChange(context, expense, "delete_expense", Object.fromEntries(changes));
  return expenseRepository.remove(context, id);
}
