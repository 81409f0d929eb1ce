import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import { and, lte, sql } from "drizzle-orm";
import { services, type ServiceRow } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { isOneOf } from "../db/tenant-table";
import { isAnyId, whereInCompany } from "./core/tenant-filter";
import { buildServiceFilter } from "./service-filter";

export const isVtcPending = and(
  sql`${services.isVtcRequired}`,
  isOneOf(services.vtcStatus, ["none", "failed"]),
  isOneOf(services.state, OPEN_STATES),
)!;

/** In order of start. */
export async function listPendingVtcServiceIds(
  context: TenantContext,
  { serviceIds, ...period }: { from?: string; to?: string; serviceIds?: readonly string[] },
): Promise<string[]> {
  const rows = await context.tx
    .select({ id: services.id })
    .from(services)
    .where(and(buildServiceFilter(context, period), isVtcPending, serviceIds && isAnyId(services.id, serviceIds)))
    .orderBy(services.start);
  return rows.map(({ id }) => id);
}

/** In order of start. */
export function listDueVtcServices(
  context: TenantContext,
  limit: number,
): Promise<Pick<ServiceRow, "id" | "vehicleId" | "startedAt">[]> {
  const { id, vehicleId, startedAt, start, vtcDueAt } = services;
  return context.tx
    .select({ id, vehicleId, startedAt })
    .from(services)
    .where(whereInCompany(context, services, lte(vtcDueAt, context.now)))
    .orderBy(start)
    .limit(limit);
}
