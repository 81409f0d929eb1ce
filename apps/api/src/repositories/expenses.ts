import type { Expense } from "@traslia/shared/contract/expenses";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { definePreparedQuery } from "../db/prepared-query";
import { expenses } from "../db/schema/expenses";
import type { TenantContext, UserContext } from "../db/tenant-context";
import { createRecordRepository } from "./core/record-repository";
import { COMPANY_PLACEHOLDER, whereInCompany } from "./core/tenant-filter";
import { selectFileUrl } from "./files";

export type NewExpenseRow = Omit<typeof expenses.$inferInsert, "companyId" | "receivedAt">;

export const expenseSelection = { ...getTableColumns(expenses), receiptUrl: selectFileUrl(expenses.receiptFileId) };

export const expenseRepository = createRecordRepository({
  table: expenses,
  selection: expenseSelection,
  sortColumn: expenses.receivedAt,
});

const getByServiceQuery = definePreparedQuery((tx) =>
  tx
    .select(expenseSelection)
    .from(expenses)
    .where(whereInCompany(COMPANY_PLACEHOLDER, expenses, eq(expenses.serviceId, sql.placeholder("serviceId"))))
    .orderBy(expenses.receivedAt, expenses.id),
);

export function listServiceExpenses({ tx, companyId }: TenantContext, serviceId: string): Promise<Expense[]> {
  return getByServiceQuery(tx).execute({ companyId, serviceId });
}

export async function isOwnReceipt(context: UserContext, fileId: string): Promise<boolean> {
  const rows = await expenseRepository.listAll(context, eq(expenses.receiptFileId, fileId));
  return rows.some(({ driverId }) => driverId === context.actor.driverId);
}

export async function insertExpense({ tx, companyId, now }: TenantContext, expense: NewExpenseRow): Promise<void> {
  await tx.insert(expenses).values({ ...expense, companyId, receivedAt: now });
}
