import { createHash } from "node:crypto";
import type { RouteSheetParties } from "@traslia/shared/contract/route-sheets";
import { buildRouteSheetContent, serializeRouteSheet } from "@traslia/shared/domain/route-sheets/route-sheet";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import type { VtcParties } from "@traslia/shared/domain/vtc/vtc-data";
import type { CompanyRow } from "../../db/schema/companies";
import type { TenantContext } from "../../db/tenant-context";
import { findCompanyMunicipality } from "../../gazetteer/resolve-address";
import { loadParties, PARTY_FIELDS, type PartyLookup, type PartyReferences } from "../../repositories/route-sheets";
import type { AppliedServiceChange } from "../services/service-change";

/** Null unless the service has a driver and a vehicle. */
export function buildParties(
  company: CompanyRow,
  service: PartyReferences,
  findParty: PartyLookup,
): (RouteSheetParties & VtcParties) | null {
  const driver = findParty(service, "driverId");
  const vehicle = findParty(service, "vehicleId");
  const client = findParty(service, "clientId");
  if (!driver || !vehicle) return null;
  const agency = findParty(service, "agencyId");
  const contractMunicipality = findCompanyMunicipality(company);
  return {
    companyName: company.name,
    companyTaxId: company.taxId,
    timeZone: company.timeZone,
    contractLocation: contractMunicipality?.name ?? company.address,
    clientName: client?.name ?? null,
    clientTaxId: client?.details.taxId ?? null,
    intermediaryName: agency?.name ?? null,
    driverName: driver.name,
    plate: vehicle.name,
    authorizationNumber: vehicle.details?.number ?? null,
    hasVtcAuthorization: vehicle.details?.kind === "vtc",
    contractMunicipalityCode: contractMunicipality?.code ?? null,
    intermediary: agency?.details ?? null,
  };
}

/** A finished service keeps the sheet that was on board. */
function needsParties({ previous, next }: AppliedServiceChange): boolean {
  if (!next.driverId || !next.vehicleId) return false;
  if (!previous || !next.routeSheetParties) return true;
  if (isFinishedState(previous.state)) return next.state !== previous.state;
  return PARTY_FIELDS.some((field) => previous[field] !== next[field]);
}

/** Costs one query if a party of some service has changed, and none otherwise. */
export async function deriveRouteSheets(
  context: TenantContext,
  changes: readonly AppliedServiceChange[],
): Promise<void> {
  const outdatedServices = changes.filter(needsParties).map(({ next }) => next);
  const findParty = await loadParties(context, outdatedServices);
  for (const service of outdatedServices) service.routeSheetParties = buildParties(context.company, service, findParty);

  for (const { next } of changes) {
    if (next.state === "draft") next.routeSheetParties = null;
    const content = next.routeSheetParties && buildRouteSheetContent(next, next.routeSheetParties);
    next.routeSheetHash = content && createHash("sha256").update(serializeRouteSheet(content)).digest("hex");
  }
}
