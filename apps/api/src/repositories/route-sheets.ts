import type { Vehicle } from "@traslia/shared/contract/vehicles";
import { indexById } from "@traslia/shared/domain/collections";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import type { VtcParties } from "@traslia/shared/domain/vtc/vtc-data";
import { eq, inArray, or, sql, type SQL } from "drizzle-orm";
import { unionAll, type PgColumn } from "drizzle-orm/pg-core";
import { definePreparedQuery } from "../db/prepared-query";
import { agencies, clients } from "../db/schema/customers";
import { drivers } from "../db/schema/drivers";
import { services, type ServiceRow } from "../db/schema/services";
import { vehicles } from "../db/schema/vehicles";
import { subqueryBuilder } from "../db/subquery-builder";
import type { TenantContext } from "../db/tenant-context";
import { isOneOf, type TenantTable } from "../db/tenant-table";
import { COMPANY_PLACEHOLDER, isAnyId, joinByReference, whereInCompany } from "./core/tenant-filter";
import { vehicleAuthorization } from "./documents";

export const PARTY_FIELDS = ["driverId", "vehicleId", "clientId", "agencyId"] as const;

export type PartyField = (typeof PARTY_FIELDS)[number];
export type PartyReferences = Pick<ServiceRow, PartyField>;

type DetailsByField = {
  driverId: null;
  vehicleId: Vehicle["authorization"];
  clientId: { taxId: string | null };
  agencyId: VtcParties["intermediary"];
};

type Party<Field extends PartyField> = { name: string; details: DetailsByField[Field] };
export type PartyLookup = <Field extends PartyField>(
  service: PartyReferences,
  field: Field,
) => Party<Field> | undefined;

const billingClient = sql`${subqueryBuilder
  .select({
    details: sql`json_build_object('name', ${clients.name}, 'countryCode', ${clients.countryCode},
      'taxId', case when ${clients.taxIdType} = 'nif' then ${clients.taxId} end)`,
  })
  .from(clients)
  .where(joinByReference(agencies, agencies.billingClientId, clients))}`;

const getPartiesQuery = definePreparedQuery((tx) => {
  const selectParties = (field: PartyField, table: TenantTable, name: PgColumn, details: SQL = sql`null`) =>
    tx
      .select({
        id: sql<string>`${field}::text || ${table.id}`,
        name: sql<string>`${name}`,
        details: sql`${details}::json`,
      })
      .from(table)
      .where(whereInCompany(COMPANY_PLACEHOLDER, table, isAnyId(table.id, sql.placeholder(field))));
  return unionAll(
    selectParties("driverId", drivers, drivers.name),
    selectParties("vehicleId", vehicles, vehicles.plate, vehicleAuthorization),
    selectParties("clientId", clients, clients.name, sql`json_build_object('taxId', ${clients.taxId})`),
    selectParties("agencyId", agencies, agencies.name, billingClient),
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
  return (service, field) => partiesByKey.get(`${field}${service[field]}`) as Party<typeof field> | undefined;
}

/** A client is also a party to the services of the agencies that it is billed for. */
function hasParty(context: TenantContext, { field, id }: { field: PartyField; id: string }): SQL | undefined {
  const billedAgencyIds = subqueryBuilder
    .select({ id: agencies.id })
    .from(agencies)
    .where(whereInCompany(context, agencies, eq(agencies.billingClientId, id)));
  return or(eq(services[field], id), field === "clientId" ? inArray(services.agencyId, billedAgencyIds) : undefined);
}

export function listOpenRouteSheets(
  context: TenantContext,
  party?: { field: PartyField; id: string },
): Promise<Pick<ServiceRow, "id" | "routeSheetParties" | PartyField>[]> {
  const { id, routeSheetParties, driverId, vehicleId, clientId, agencyId, state } = services;
  return context.tx
    .select({ id, routeSheetParties, driverId, vehicleId, clientId, agencyId })
    .from(services)
    .where(whereInCompany(context, services, isOneOf(state, OPEN_STATES), party && hasParty(context, party)));
}
