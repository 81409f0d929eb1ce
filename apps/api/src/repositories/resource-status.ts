import { and, exists, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { services } from "../db/schema/services";
import { subqueryBuilder } from "../db/subquery-builder";
import { isOneOf, type TenantTable } from "../db/tenant-table";
import { joinByReference } from "./core/tenant-filter";

/** Whether a driver or vehicle, which services refer to through `serviceColumn`, is on a service. */
export function selectHasStartedService(table: TenantTable, serviceColumn: PgColumn): SQL<boolean> {
  const startedServices = subqueryBuilder
    .select({ id: services.id })
    .from(services)
    .where(and(joinByReference(services, serviceColumn, table), isOneOf(services.state, ["started"])));
  return exists(startedServices) as SQL<boolean>;
}
