import { type VerifactuQueue, verifactuQueues } from "../db/schema/verifactu";
import type { TenantContext } from "../db/tenant-context";
import { whereInCompany } from "./core/tenant-filter";

export async function findQueue(context: TenantContext): Promise<VerifactuQueue | undefined> {
  const [queue] = await context.tx.select().from(verifactuQueues).where(whereInCompany(context, verifactuQueues));
  return queue;
}

/** Creates the company's queue if necessary, applies `changes`, and holds the row until the transaction ends. */
export async function upsertQueue(
  { tx, companyId }: TenantContext,
  changes: Partial<VerifactuQueue> = {},
): Promise<VerifactuQueue> {
  const values = { ...changes, companyId, id: companyId };
  const [queue] = await tx
    .insert(verifactuQueues)
    .values(values)
    .onConflictDoUpdate({ target: [verifactuQueues.companyId, verifactuQueues.id], set: values })
    .returning();
  return queue!;
}
