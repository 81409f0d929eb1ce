import { MAX_DURATION_MINUTES } from "@traslia/shared/contract/services";
import type { ScheduledService } from "@traslia/shared/domain/assignment/schedule";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { and, between, or, sql } from "drizzle-orm";
import { upsertRows } from "../db/bulk-write";
import { getColumnDefaults } from "../db/column-defaults";
import { definePreparedQuery } from "../db/prepared-query";
import { services, type ServiceRow } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { COMPANY_PLACEHOLDER, isAnyPlaceholderId, whereInCompany } from "./core/tenant-filter";

export const SERVICE_DEFAULTS = getColumnDefaults(services);

const getByIdsQuery = definePreparedQuery(
  (tx, { isLocking, hasManyIds }: Record<"isLocking" | "hasManyIds", boolean>) => {
    const query = tx
      .select()
      .from(services)
      .where(whereInCompany(COMPANY_PLACEHOLDER, services, isAnyPlaceholderId(services.id, "ids", hasManyIds)))
      .orderBy(services.id);
    return isLocking ? query.for("update") : query;
  },
);

export const SCHEDULE_COLUMNS = {
  id: services.id,
  state: services.state,
  driverId: services.driverId,
  vehicleId: services.vehicleId,
  start: services.start,
  durationMinutes: services.durationMinutes,
  pickupLat: services.pickupLat,
  pickupLng: services.pickupLng,
  dropoffLat: services.dropoffLat,
  dropoffLng: services.dropoffLng,
};

const getScheduleQuery = definePreparedQuery((tx, hasManyIds: boolean) => {
  const { driverId, vehicleId, start, durationMinutes } = services;
  const isInRange = between(start, sql.placeholder("earliestStart"), sql.placeholder("to"));
  return tx
    .select(SCHEDULE_COLUMNS)
    .from(services)
    .where(
      whereInCompany(
        COMPANY_PLACEHOLDER,
        services,
        or(
          and(isAnyPlaceholderId(driverId, "driverIds", hasManyIds), isInRange),
          and(isAnyPlaceholderId(vehicleId, "vehicleIds", hasManyIds), isInRange),
        ),
        sql`${start} + make_interval(mins => coalesce(${durationMinutes}, 0)) >= ${sql.placeholder("from")}`,
      ),
    );
});

async function selectServices(
  context: TenantContext,
  ids: readonly string[],
  isLocking: boolean,
): Promise<ServiceRow[]> {
  const rows = await getByIdsQuery(context.tx, { isLocking, hasManyIds: ids.length > 1 }).execute({
    companyId: context.companyId,
    ids,
  });
  const foundIds = new Set(rows.map((row) => row.id));
  const missingId = ids.find((id) => !foundIds.has(id));
  if (missingId) throw createNotFoundError("services", missingId);
  return rows;
}

export async function hasService({ tx, companyId }: TenantContext, id: string): Promise<boolean> {
  return (
    (await getByIdsQuery(tx, { isLocking: false, hasManyIds: false }).execute({ companyId, ids: [id] })).length > 0
  );
}

/** Throws `NOT_FOUND` if any id is unknown. */
export function getServices(context: TenantContext, ids: readonly string[]): Promise<ServiceRow[]> {
  return selectServices(context, ids, false);
}

export async function getService(context: TenantContext, id: string): Promise<ServiceRow> {
  const [service] = await selectServices(context, [id], false);
  return service!;
}

/** Locks in order of id, so that concurrent batches cannot deadlock. Throws `NOT_FOUND` if any id is unknown. */
export function lockServices(context: TenantContext, ids: readonly string[]): Promise<ServiceRow[]> {
  return selectServices(context, ids, true);
}

export async function lockService(context: TenantContext, id: string): Promise<ServiceRow> {
  const [service] = await lockServices(context, [id]);
  return service!;
}

/** Only `applyServiceChanges` and `saveVtcStates` call this. */
export function saveServices({ tx }: TenantContext, rows: readonly ServiceRow[]): Promise<void> {
  return upsertRows(tx, services, rows);
}

/** Services of the given drivers or vehicles that run between the instants `from` and `to`. */
export function listScheduledServices(
  { tx, companyId }: TenantContext,
  filter: { driverIds: readonly string[]; vehicleIds: readonly string[]; from: string; to: string },
): Promise<ScheduledService[]> {
  const earliestStart = addMilliseconds(filter.from, -MAX_DURATION_MINUTES * MINUTE_MS);
  const hasManyIds = filter.driverIds.length > 1 || filter.vehicleIds.length > 1;
  return getScheduleQuery(tx, hasManyIds).execute({ ...filter, companyId, earliestStart });
}
