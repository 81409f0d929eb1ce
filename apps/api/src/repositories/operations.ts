import { createNotFoundError } from "@traslia/shared/domain/errors";
import { eq, lt, type SQL } from "drizzle-orm";
import { getColumnDefaults } from "../db/column-defaults";
import { operations, type OperationRow } from "../db/schema/operations";
import type { TenantContext, UserContext } from "../db/tenant-context";
import { whereInCompany } from "./core/tenant-filter";

/** A user reaches only the operations that they started. */
function whereId(context: TenantContext, id: string, condition?: SQL): SQL | undefined {
  const isOwn = context.actor ? eq(operations.userId, context.actor.id) : undefined;
  return whereInCompany(context, operations, eq(operations.id, id), isOwn, condition);
}

/** Inserts the operation, or resets a failed one with the same id. Returns false if that id is running or has succeeded. */
export async function insertOperation(
  context: UserContext,
  operation: Pick<OperationRow, "id" | "name" | "input">,
): Promise<boolean> {
  const { tx, companyId, actor, now } = context;
  const row = { ...getColumnDefaults(operations), ...operation, companyId, userId: actor.id, createdAt: now };
  const { rowCount } = await tx
    .insert(operations)
    .values(row)
    .onConflictDoUpdate({
      target: [operations.companyId, operations.id],
      set: row,
      setWhere: whereId(context, row.id, eq(operations.state, "failed")),
    });
  return rowCount === 1;
}

export async function getOperation(context: TenantContext, id: string): Promise<OperationRow> {
  const [operation] = await context.tx.select().from(operations).where(whereId(context, id));
  if (!operation) throw createNotFoundError("operations", id);
  return operation;
}

/** Returns the updated row, or undefined if the operation has ended. */
export async function updateRunningOperation(
  context: TenantContext,
  id: string,
  changes: Partial<OperationRow>,
): Promise<OperationRow | undefined> {
  const where = whereId(context, id, eq(operations.state, "running"));
  const [operation] = await context.tx.update(operations).set(changes).where(where).returning();
  return operation;
}

export async function deleteOperationsBefore(context: TenantContext, instant: string): Promise<void> {
  await context.tx.delete(operations).where(whereInCompany(context, operations, lt(operations.createdAt, instant)));
}
