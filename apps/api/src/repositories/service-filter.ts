import type { ServiceQuery } from "@traslia/shared/contract/service-endpoints";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import { getEndOfDay, getStartOfDay } from "@traslia/shared/domain/time/local-time";
import { and, eq, gte, lt, or, sql, type Placeholder, type SQL } from "drizzle-orm";
import { services } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { isOneOf } from "../db/tenant-table";
import { whereInCompany } from "./core/tenant-filter";

export const SERVICE_SORT_COLUMNS = [services.start, services.id];

type ServiceRange<Value> = { companyId: Value } & Partial<Record<"fromInstant" | "toInstant" | "driverId", Value>>;

export function getServiceRange(
  { companyId, company: { timeZone } }: TenantContext,
  { from, to, driverId }: Partial<ServiceQuery>,
): ServiceRange<string> {
  return {
    companyId,
    driverId,
    fromInstant: from && getStartOfDay(from, timeZone),
    toInstant: to && getEndOfDay(to, timeZone),
  };
}

export function buildRangeCondition(range: ServiceRange<string | Placeholder>, includeOpen = false): SQL | undefined {
  const { fromInstant, toInstant, driverId } = range;
  const isInScope = whereInCompany(range, services, driverId ? eq(services.driverId, driverId) : undefined);
  const conditions = [isInScope, toInstant ? lt(services.start, toInstant) : undefined];
  if (!fromInstant) return and(...conditions);
  if (!includeOpen) return and(...conditions, gte(services.start, fromInstant));

  // The earliest open service bounds the index scan, which the disjunction alone would extend over the whole history.
  const isOpen = isOneOf(services.state, OPEN_STATES);
  const earliestOpenStart = sql`(select min(${services.start}) from ${services} where ${and(isInScope, isOpen)})`;
  return and(
    ...conditions,
    gte(services.start, sql`least(${fromInstant}, ${earliestOpenStart})`),
    // The subquery hides the value from the planner, which then keeps one plan for a prepared query.
    or(gte(services.start, sql`(select ${fromInstant}::timestamptz)`), isOpen),
  );
}

export function buildServiceFilter(context: TenantContext, query: Partial<ServiceQuery>): SQL | undefined {
  const { includeOpen, state, vehicleId } = query;
  return and(
    buildRangeCondition(getServiceRange(context, query), includeOpen),
    state ? eq(services.state, state) : undefined,
    vehicleId ? eq(services.vehicleId, vehicleId) : undefined,
  );
}
