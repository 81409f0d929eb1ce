import { sql } from "drizzle-orm";
import { counters } from "../db/schema/counters";
import type { TenantContext } from "../db/tenant-context";

/** Reserves `count` consecutive numbers and returns the first. The row lock and rollback keep the series gapless. */
export async function allocateNumbers({ tx, companyId }: TenantContext, name: string, count: number): Promise<number> {
  const [counter] = await tx
    .insert(counters)
    .values({ companyId, name, lastValue: count })
    .onConflictDoUpdate({
      target: [counters.companyId, counters.name],
      set: { lastValue: sql`${counters.lastValue} + ${count}` },
    })
    .returning();
  return counter!.lastValue - count + 1;
}
