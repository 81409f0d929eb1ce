import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import type { Position } from "@traslia/shared/contract/locations";
import { MAX_DURATION_MINUTES } from "@traslia/shared/contract/services";
import { between, desc, eq, inArray, lt, sql } from "drizzle-orm";
import { definePreparedQuery } from "../db/prepared-query";
import { drivers } from "../db/schema/drivers";
import { locationPings } from "../db/schema/location-pings";
import { services } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { isOneOf } from "../db/tenant-table";
import { selectPage } from "./core/select-page";
import { isAnyId, joinByReference, whereInCompany } from "./core/tenant-filter";

type TenantScope = Pick<TenantContext, "tx" | "companyId">;

const { driverId, lat, lng, at } = locationPings;
const positionColumns = { driverId, lat, lng, at };

const getInsertQuery = definePreparedQuery((tx) => {
  const companyId = sql`${sql.placeholder("companyId")}::uuid`;
  const maxDuration = sql`make_interval(mins => ${MAX_DURATION_MINUTES})`;
  const ownServices = sql`select from ${services} where company_id = ${companyId} and driver_id = ping."driverId"`;
  const inserted = tx.$with("inserted", positionColumns).as(sql`
    insert into ${locationPings} (company_id, driver_id, lat, lng, at)
    select ${companyId}, ping.*
    from json_to_recordset(${sql.placeholder("pings")})
      as ping ("driverId" uuid, lat float8, lng float8, at timestamptz(3))
    where exists (${ownServices} and state = 'started' and started_at <= ping.at)
      or exists (${ownServices} and ping.at between started_at and closed_at
        and start between ping.at - ${maxDuration} and ping.at + ${maxDuration})
    on conflict do nothing
    returning driver_id, lat, lng, at`);
  // The subquery sees the table as it was before this statement.
  const previousAt = sql`select max(at) from ${locationPings} where company_id = ${companyId} and driver_id = inserted.driver_id`;
  return tx
    .with(inserted)
    .select()
    .from(inserted)
    .where(sql`${inserted.at} > coalesce((${previousAt}), '-infinity')`)
    .orderBy(inserted.at);
});

/** Stores the pings taken during a service of their driver. Returns those that are newer than the driver's last one. */
export function insertPings({ tx, companyId }: TenantScope, pings: readonly Position[]): Promise<Position[]> {
  return getInsertQuery(tx).execute({ companyId, pings: JSON.stringify(pings) });
}

export async function listDriverIdsOnService(scope: TenantScope, driverIds: string[]): Promise<string[]> {
  const rows = await scope.tx
    .select({ driverId: services.driverId })
    .from(services)
    .where(
      whereInCompany(scope, services, isOneOf(services.state, ["started"]), isAnyId(services.driverId, driverIds)),
    );
  return rows.map((row) => row.driverId!);
}

/** One index lookup per driver, whatever the number of stored pings. */
export function listLastPositions(context: TenantContext, query: PageQuery): Promise<Page<Position>> {
  const lastPing = context.tx
    .select(positionColumns)
    .from(locationPings)
    .where(joinByReference(locationPings, driverId, drivers))
    .orderBy(desc(at))
    .limit(1)
    .as("last_ping");
  const rows = context.tx
    .select({ id: drivers.id, driverId: lastPing.driverId, lat: lastPing.lat, lng: lastPing.lng, at: lastPing.at })
    .from(drivers)
    .crossJoinLateral(lastPing);
  const where = whereInCompany(context, drivers, eq(drivers.active, true));
  return selectPage(rows, { ...query, where, sortColumns: [drivers.id] });
}

export function listDriverPings(
  context: TenantContext,
  query: PageQuery & { driverId: string; from: string; to: string },
): Promise<Page<Position>> {
  const where = whereInCompany(context, locationPings, eq(driverId, query.driverId), between(at, query.from, query.to));
  return selectPage(context.tx.select(positionColumns).from(locationPings), { ...query, where, sortColumns: [at] });
}

export async function deletePingsBefore(context: TenantContext, instant: string): Promise<void> {
  // Naming the drivers lets PostgreSQL read only the expired range of each in the (driver_id, at) index.
  const driverIds = context.tx.select({ id: drivers.id }).from(drivers).where(whereInCompany(context, drivers));
  await context.tx
    .delete(locationPings)
    .where(whereInCompany(context, locationPings, inArray(driverId, driverIds), lt(at, instant)));
}
