import type { Driver } from "@traslia/shared/contract/drivers";
import { getResourceStatus } from "@traslia/shared/domain/fleet/availability";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { drivers } from "../db/schema/drivers";
import { services } from "../db/schema/services";
import { users } from "../db/schema/users";
import { subqueryBuilder } from "../db/subquery-builder";
import type { TenantContext } from "../db/tenant-context";
import { createRecordRepository } from "./core/record-repository";
import { joinByReference, whereInCompany } from "./core/tenant-filter";
import { selectDocumentExpiries } from "./documents";
import { selectHasStartedService } from "./resource-status";
import { driverAbsences } from "./unavailability";

const accountStatus = sql<Driver["accountStatus"]>`coalesce(${subqueryBuilder
  .select({
    status: sql`case when not ${users.active} then 'deactivated' when ${users.activatedAt} is null then 'invited' else 'active' end`,
  })
  .from(users)
  .where(joinByReference(users, users.driverId, drivers))}, 'none')`;

export const driverRepository = createRecordRepository({
  table: drivers,
  selection: {
    ...getTableColumns(drivers),
    hasStartedService: selectHasStartedService(drivers, services.driverId),
    documentExpiries: selectDocumentExpiries(drivers),
    absences: driverAbsences,
    accountStatus,
  },
  sortColumn: drivers.name,
  deriveFields: (driver, { now, company }) => ({
    status: getResourceStatus(driver, now, company.timeZone),
    licenceExpiry: driver.documentExpiries.licence ?? null,
    capExpiry: driver.documentExpiries.cap ?? null,
  }),
});

export async function clearDefaultVehicle(context: TenantContext, vehicleId: string): Promise<void> {
  await context.tx
    .update(drivers)
    .set({ defaultVehicleId: null, version: sql`${drivers.version} + 1` })
    .where(whereInCompany(context, drivers, eq(drivers.defaultVehicleId, vehicleId)));
}
