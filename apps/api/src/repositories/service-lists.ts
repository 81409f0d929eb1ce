import type { Page } from "@traslia/shared/contract/core/page";
import type { ServiceQuery } from "@traslia/shared/contract/service-endpoints";
import type { DriverService } from "@traslia/shared/contract/services";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { normalizeSearchText } from "@traslia/shared/domain/input/normalize-text";
import { getAmountToCollect } from "@traslia/shared/domain/money/amount-to-collect";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import { getEndOfDay, getStartOfDay } from "@traslia/shared/domain/time/local-time";
import { and, eq, getTableColumns, gte, lt, or, sql, type SQL } from "drizzle-orm";
import { services, type ServiceRow } from "../db/schema/services";
import { vehicles } from "../db/schema/vehicles";
import type { TenantContext, UserContext } from "../db/tenant-context";
import { isOneOf } from "../db/tenant-table";
import { selectPage } from "./core/select-page";
import { joinByReference, whereInCompany } from "./core/tenant-filter";
import { vehicleOdometerKm } from "./vehicles";

const sortColumns = [services.start, services.id];

function buildFilter(context: TenantContext, query: ServiceQuery): SQL | undefined {
  const { from, to, includeOpen, state, driverId, vehicleId, search } = query;
  const { timeZone } = context.company;
  const isOpen = includeOpen ? isOneOf(services.state, OPEN_STATES) : undefined;
  return whereInCompany(
    context,
    services,
    from ? or(gte(services.start, getStartOfDay(from, timeZone)), isOpen) : undefined,
    to ? lt(services.start, getEndOfDay(to, timeZone)) : undefined,
    state ? eq(services.state, state) : undefined,
    driverId ? eq(services.driverId, driverId) : undefined,
    vehicleId ? eq(services.vehicleId, vehicleId) : undefined,
    search ? sql`strpos(${services.searchText}, ${normalizeSearchText(search)}) > 0` : undefined,
  );
}

export function listServices(context: TenantContext, query: ServiceQuery): Promise<Page<ServiceRow>> {
  return selectPage(context.tx.select().from(services), { ...query, where: buildFilter(context, query), sortColumns });
}

/** The calling driver's services, in the driver's view. */
export async function listDriverServices(
  context: UserContext,
  query: ServiceQuery,
  condition?: SQL,
): Promise<Page<DriverService>> {
  const rows = context.tx
    .select({
      ...getTableColumns(services),
      vehicle: { plate: vehicles.plate, model: vehicles.model, odometerKm: vehicleOdometerKm },
    })
    .from(services)
    .leftJoin(vehicles, joinByReference(services, services.vehicleId, vehicles));
  const where = and(buildFilter(context, query), sql`${services.driverId} = ${context.actor.driverId}`, condition);
  const page = await selectPage(rows, { ...query, where, sortColumns });
  return {
    ...page,
    items: page.items.map((service) => ({ ...service, amountToCollect: getAmountToCollect(service) })),
  };
}

export async function getDriverService(context: UserContext, id: string): Promise<DriverService> {
  const { items } = await listDriverServices(context, { limit: 1 }, eq(services.id, id));
  if (!items[0]) throw createNotFoundError("services", id);
  return items[0];
}
