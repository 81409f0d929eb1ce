import type { Page } from "@traslia/shared/contract/core/page";
import type { ServiceQuery } from "@traslia/shared/contract/service-endpoints";
import type { DriverService } from "@traslia/shared/contract/services";
import { groupBy } from "@traslia/shared/domain/collections";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { getAmountToCollect } from "@traslia/shared/domain/money/amount-to-collect";
import { buildRouteSheet } from "@traslia/shared/domain/route-sheets/route-sheet";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../db/pool";
import { definePreparedQuery } from "../db/prepared-query";
import { services, type ServiceRow } from "../db/schema/services";
import { vehicles } from "../db/schema/vehicles";
import type { UserContext } from "../db/tenant-context";
import { selectPage } from "./core/select-page";
import { COMPANY_PLACEHOLDER, joinByReference, whereInCompany } from "./core/tenant-filter";
import { listServiceExpenses } from "./expenses";
import { listServiceIncidents } from "./incidents";
import { buildServiceFilter, SERVICE_SORT_COLUMNS } from "./service-lists";
import { buildSearchCondition } from "./service-search";
import { vehicleOdometerKm } from "./vehicles";

type DriverServiceRow = ServiceRow & Pick<DriverService, "vehicle">;

function selectDriverServices(tx: Database) {
  return tx
    .select({
      ...getTableColumns(services),
      vehicle: { plate: vehicles.plate, model: vehicles.model, odometerKm: vehicleOdometerKm },
    })
    .from(services)
    .leftJoin(vehicles, joinByReference(services, services.vehicleId, vehicles));
}

const getByIdQuery = definePreparedQuery((tx) =>
  selectDriverServices(tx).where(
    whereInCompany(
      COMPANY_PLACEHOLDER,
      services,
      eq(services.id, sql.placeholder("id")),
      eq(services.driverId, sql.placeholder("driverId")),
    ),
  ),
);

/** A driver sees only their own expenses and incidents, also after a hand-over. */
async function toDriverServices(context: UserContext, rows: DriverServiceRow[]): Promise<DriverService[]> {
  const groupOwnRecords = <Item extends { serviceId: string; driverId: string }>(records: Item[]) =>
    groupBy(
      records.filter(({ driverId }) => driverId === context.actor.driverId),
      ({ serviceId }) => serviceId,
    );
  const serviceIds = rows.map(({ id }) => id);
  const expensesByService = groupOwnRecords(await listServiceExpenses(context, serviceIds));
  const incidentsByService = groupOwnRecords(await listServiceIncidents(context, serviceIds));
  return rows.map((service) => ({
    ...service,
    amountToCollect: getAmountToCollect(service),
    routeSheet: buildRouteSheet(service),
    expenses: expensesByService.get(service.id) ?? [],
    incidents: incidentsByService.get(service.id) ?? [],
  }));
}

/** The calling driver's services, in the driver's view. */
export async function listDriverServices(context: UserContext, query: ServiceQuery): Promise<Page<DriverService>> {
  const where = and(
    buildServiceFilter(context, query),
    await buildSearchCondition(context, query.search),
    sql`${services.driverId} = ${context.actor.driverId}`,
  );
  const pageOptions = { ...query, where, sortColumns: SERVICE_SORT_COLUMNS };
  const page = await selectPage(selectDriverServices(context.tx), pageOptions);
  return { ...page, items: await toDriverServices(context, page.items) };
}

export async function getDriverService(context: UserContext, id: string): Promise<DriverService> {
  const { tx, companyId, actor } = context;
  const rows = await getByIdQuery(tx).execute({ companyId, id, driverId: actor.driverId });
  const [service] = await toDriverServices(context, rows);
  if (!service) throw createNotFoundError("services", id);
  return service;
}
