import type { Driver } from "@traslia/shared/contract/drivers";
import { and, exists, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { services } from "../db/schema/services";
import { subqueryBuilder } from "../db/subquery-builder";
import { isOneOf, type TenantTable } from "../db/tenant-table";
import { joinByReference } from "./core/tenant-filter";

/** The derived status of a driver or vehicle, which services refer to through `serviceColumn`. */
export function selectResourceStatus(
  table: TenantTable & { active: PgColumn },
  serviceColumn: PgColumn,
): SQL<Driver["status"]> {
  const startedServices = subqueryBuilder
    .select({ id: services.id })
    .from(services)
    .where(and(joinByReference(services, serviceColumn, table), isOneOf(services.state, ["started"])));
  return sql`case when ${exists(startedServices)} then 'on_service' when ${table.active} then 'available' else 'off' end`;
}
