import type { Page } from "@traslia/shared/contract/core/page";
import type { ServiceQuery } from "@traslia/shared/contract/service-endpoints";
import { driverServiceSchema, type DriverService } from "@traslia/shared/contract/services";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { getAmountToCollect } from "@traslia/shared/domain/money/amount-to-collect";
import { buildRouteSheet } from "@traslia/shared/domain/route-sheets/route-sheet";
import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { definePreparedQuery } from "../db/prepared-query";
import { selectRowJson } from "../db/row-json";
import { expenses } from "../db/schema/expenses";
import { incidents } from "../db/schema/incidents";
import { services, type ServiceRow } from "../db/schema/services";
import { vehicles } from "../db/schema/vehicles";
import type { UserContext } from "../db/tenant-context";
import { COMPANY_PLACEHOLDER, joinByReference, whereInCompany } from "./core/tenant-filter";
import { expenseSelection } from "./expenses";
import { incidentSelection } from "./incidents";
import { defineServiceJsonList } from "./service-lists";
import { vehicleOdometerKm } from "./vehicles";

/** The inputs of the derived fields. The response schema drops them. */
const SOURCE_FIELDS = {
  price: true,
  vatRate: true,
  contractedAt: true,
  farthestAddress: true,
  routeSheetParties: true,
};
const DERIVED_FIELDS = { amountToCollect: true, routeSheet: true } as const;

type DriverServiceRow = Omit<DriverService, keyof typeof DERIVED_FIELDS> & Pick<ServiceRow, keyof typeof SOURCE_FIELDS>;

/** A driver sees only their own expenses and incidents, also after a hand-over. */
function selectOwnRecords(table: typeof expenses | typeof incidents, recordJson: SQL): SQL {
  return sql`(
    select coalesce(json_agg(${recordJson} order by ${table.receivedAt}, ${table.id}), '[]') from ${table}
    where ${joinByReference(table, table.serviceId, services)} and ${eq(table.driverId, services.driverId)})`;
}

const vehicleJson = selectRowJson({ plate: vehicles.plate, model: vehicles.model, odometerKm: vehicleOdometerKm });

const rowJson: SQL<DriverServiceRow> = selectRowJson(
  {
    ...getTableColumns(services),
    vehicle: sql`(select ${vehicleJson} from ${vehicles} where ${joinByReference(services, services.vehicleId, vehicles)})`,
    expenses: selectOwnRecords(expenses, selectRowJson(expenseSelection)),
    incidents: selectOwnRecords(incidents, selectRowJson(incidentSelection)),
  },
  { ...driverServiceSchema.omit(DERIVED_FIELDS).shape, ...SOURCE_FIELDS },
);

const listRowsAsJson = defineServiceJsonList(rowJson);

const getByIdQuery = definePreparedQuery((tx) =>
  tx
    .select({ row: rowJson })
    .from(services)
    .where(
      whereInCompany(
        COMPANY_PLACEHOLDER,
        services,
        eq(services.id, sql.placeholder("id")),
        eq(services.driverId, sql.placeholder("driverId")),
      ),
    ),
);

function toDriverService(row: DriverServiceRow): DriverService {
  return Object.assign(row, { amountToCollect: getAmountToCollect(row), routeSheet: buildRouteSheet(row) });
}

/** The calling driver's services, in the driver's view. */
export async function listDriverServices(context: UserContext, query: ServiceQuery): Promise<Page<DriverService>> {
  const { driverId } = context.actor;
  if (!driverId || (query.driverId ?? driverId) !== driverId) return { items: [], nextCursor: null };
  const { items, nextCursor } = await listRowsAsJson(context, { ...query, driverId });
  return { items: items.map((text) => toDriverService(JSON.parse(text))), nextCursor };
}

export async function getDriverService({ tx, companyId, actor }: UserContext, id: string): Promise<DriverService> {
  const [result] = await getByIdQuery(tx).execute({ companyId, id, driverId: actor.driverId });
  if (!result) throw createNotFoundError("services", id);
  return toDriverService(result.row);
}
