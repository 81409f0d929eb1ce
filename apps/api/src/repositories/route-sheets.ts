import { indexById } from "@traslia/shared/domain/collections";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import { eq, sql, type SQL } from "drizzle-orm";
import { unionAll, type PgColumn } from "drizzle-orm/pg-core";
import { definePreparedQuery } from "../db/prepared-query";
import { agencies, clients } from "../db/schema/customers";
import { drivers } from "../db/schema/drivers";
import { services, type ServiceRow } from "../db/schema/services";
import { vehicles } from "../db/schema/vehicles";
import type { TenantContext } from "../db/tenant-context";
import { isOneOf, type TenantTable } from "../db/tenant-table";
import { COMPANY_PLACEHOLDER, isAnyId, whereInCompany } from "./core/tenant-filter";
import { vehicleAuthorization } from "./documents";

export const PARTY_FIELDS = ["driverId", "vehicleId", "clientId", "agencyId"] as const;

export type PartyField = (typeof PARTY_FIELDS)[number];
export type PartyReferences = Pick<ServiceRow, PartyField>;

/** `identifier` is a client's tax id or a vehicle's authorisation number. */
type Party = { id: string; name: string; identifier: string | null };
export type PartyLookup = (service: PartyReferences, field: PartyField) => Party | undefined;

const getPartiesQuery = definePreparedQuery((tx) => {
  const selectParties = (
    field: PartyField,
    table: TenantTable,
    name: PgColumn,
    identifier: PgColumn | SQL = sql`null`,
  ) =>
    tx
      .select({
        id: sql<string>`${field}::text || ${table.id}`,
        name: sql<string>`${name}`,
        identifier: sql<string | null>`${identifier}::text`,
      })
      .from(table)
      .where(whereInCompany(COMPANY_PLACEHOLDER, table, isAnyId(table.id, sql.placeholder(field))));
  return unionAll(
    selectParties("driverId", drivers, drivers.name),
    selectParties("vehicleId", vehicles, vehicles.plate, sql`(${vehicleAuthorization} ->> 'number')`),
    selectParties("clientId", clients, clients.name, clients.taxId),
    selectParties("agencyId", agencies, agencies.name),
  );
});

/** Loads every record to which `references` point in one query. */
export async function loadParties(
  { tx, companyId }: TenantContext,
  references: readonly PartyReferences[],
): Promise<PartyLookup> {
  const idEntries = PARTY_FIELDS.map((field) => [field, [...new Set(references.map((service) => service[field]))]]);
  const partiesByKey = indexById(
    references.length > 0 ? await getPartiesQuery(tx).execute({ companyId, ...Object.fromEntries(idEntries) }) : [],
  );
  return (service, field) => partiesByKey.get(field + service[field]);
}

export function listOpenRouteSheets(
  context: TenantContext,
  party?: { field: PartyField; id: string },
): Promise<Pick<ServiceRow, "id" | "routeSheetParties" | PartyField>[]> {
  const { id, routeSheetParties, driverId, vehicleId, clientId, agencyId, state } = services;
  return context.tx
    .select({ id, routeSheetParties, driverId, vehicleId, clientId, agencyId })
    .from(services)
    .where(
      whereInCompany(context, services, isOneOf(state, OPEN_STATES), party && eq(services[party.field], party.id)),
    );
}
