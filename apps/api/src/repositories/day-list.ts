import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import { getTableColumns } from "drizzle-orm";
import { agencies } from "../db/schema/customers";
import { drivers } from "../db/schema/drivers";
import { services, type ServiceRow } from "../db/schema/services";
import { vehicles } from "../db/schema/vehicles";
import type { TenantContext } from "../db/tenant-context";
import { selectPage } from "./core/select-page";
import { joinByReference } from "./core/tenant-filter";
import { buildServiceFilter, SERVICE_SORT_COLUMNS } from "./service-filter";

export type DayListRow = ServiceRow & { driverName: string | null; plate: string | null; agencyName: string | null };

export function listDayRows(context: TenantContext, date: string, page: PageQuery): Promise<Page<DayListRow>> {
  const rows = context.tx
    .select({
      ...getTableColumns(services),
      driverName: drivers.name,
      plate: vehicles.plate,
      agencyName: agencies.name,
    })
    .from(services)
    .leftJoin(drivers, joinByReference(services, services.driverId, drivers))
    .leftJoin(vehicles, joinByReference(services, services.vehicleId, vehicles))
    .leftJoin(agencies, joinByReference(services, services.agencyId, agencies));
  return selectPage(rows, {
    ...page,
    where: buildServiceFilter(context, { from: date, to: date }),
    sortColumns: SERVICE_SORT_COLUMNS,
  });
}
