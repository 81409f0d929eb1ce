import type { SavedAddress } from "@traslia/shared/contract/addresses";
import { PLANNED_STATES } from "@traslia/shared/domain/services/service-states";
import { desc, eq, getTableColumns, gte, isNull, or, sql } from "drizzle-orm";
import { services, type ServiceRow } from "../db/schema/services";
import { savedAddresses } from "../db/schema/tariffs";
import type { TenantContext } from "../db/tenant-context";
import { isOneOf } from "../db/tenant-table";
import { findMunicipality } from "../gazetteer/gazetteer";
import { createRecordRepository } from "./core/record-repository";
import { whereInCompany } from "./core/tenant-filter";

const USAGE_SAMPLE_SIZE = 2000;

export const savedAddressRepository = createRecordRepository({
  table: savedAddresses,
  selection: getTableColumns(savedAddresses),
  sortColumn: savedAddresses.address,
  deriveFields: ({ municipalityCode }) => ({ municipalityName: findMunicipality(municipalityCode)?.name ?? null }),
});

export async function listSavedAddressesByKeys(
  context: TenantContext,
  lookupKeys: readonly string[],
): Promise<(SavedAddress & { lookupKeys: string[] })[]> {
  if (lookupKeys.length === 0) return [];
  // `&&` would compare every pair of keys, whereas `any` hashes the parameter.
  return savedAddressRepository.listAll(
    context,
    sql`exists (select from unnest(${savedAddresses.lookupKeys}) as key where key = any(${sql.param(lookupKeys)}::text[]))`,
  );
}

/** How often each address occurs in the latest services of the company or, if given, of one agency. */
export async function countAddressUses(
  context: TenantContext,
  agencyId: string | null,
): Promise<{ address: string; useCount: number }[]> {
  const latestServices = context.tx
    .select({ pickup: services.pickup, dropoff: services.dropoff })
    .from(services)
    .where(whereInCompany(context, services, agencyId ? eq(services.agencyId, agencyId) : undefined))
    .orderBy(desc(services.start))
    .limit(USAGE_SAMPLE_SIZE);
  const { rows } = await context.tx.execute<{ address: string; useCount: number }>(
    sql`select unnest(array[pickup, dropoff]) as address, count(*)::int as "useCount"
      from ${latestServices} as latest group by 1 order by 2 desc, 1`,
  );
  return rows;
}

/** Services yet to start, from the last 24 hours on, whose pickup or drop-off has no municipality. */
export function listUnlocatedServices(
  context: TenantContext,
): Promise<Pick<ServiceRow, "id" | "pickup" | "dropoff">[]> {
  const { id, pickup, dropoff, state, start, pickupMunicipalityCode, dropoffMunicipalityCode } = services;
  const where = whereInCompany(
    context,
    services,
    isOneOf(state, PLANNED_STATES),
    gte(start, sql`${context.now}::timestamptz - interval '24 hours'`),
    or(isNull(pickupMunicipalityCode), isNull(dropoffMunicipalityCode)),
  );
  return context.tx.select({ id, pickup, dropoff }).from(services).where(where);
}
