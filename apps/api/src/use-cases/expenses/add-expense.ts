import { describeChanges } from "@traslia/shared/domain/changed-fields";
import type { TenantContext } from "../../db/tenant-context";
import { insertExpense, type NewExpenseRow } from "../../repositories/expenses";
import { logRecordChange } from "../services/log-record-change";

export const LOGGED_EXPENSE_FIELDS = ["category", "amount", "paidBy"] as const;

export async function addExpense(context: TenantContext, expense: NewExpenseRow): Promise<void> {
  await insertExpense(context, expense);
  await logRecordChange(context, expense, "add_expense", describeChanges(null, expense, LOGGED_EXPENSE_FIELDS));
}
