import { isDeepStrictEqual } from "node:util";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import type { TenantContext } from "../../db/tenant-context";
import type { RecordRepository } from "../../repositories/core/record-repository";
import { listOpenRouteSheets, loadParties, type PartyField } from "../../repositories/route-sheets";
import { lockServices } from "../../repositories/services";
import { applyServiceChanges } from "../services/apply-service-changes";
import { buildParties } from "./derive-route-sheets";

/** Regenerates the outdated sheets of the open services of `party`, or of the whole company. */
export async function refreshRouteSheets(
  context: TenantContext,
  party?: { field: PartyField; id: string },
): Promise<void> {
  const openServices = await listOpenRouteSheets(context, party);
  const findParty = await loadParties(context, openServices);
  const outdatedIds = openServices
    .filter(
      (service) => !isDeepStrictEqual(service.routeSheetParties, buildParties(context.company, service, findParty)),
    )
    .map(({ id }) => id);

  // A service can finish before its lock is granted.
  const services = (await lockServices(context, outdatedIds)).filter(({ state }) => OPEN_STATES.includes(state));
  await applyServiceChanges(
    context,
    // `deriveRouteSheets` reloads parties that are null.
    services.map((service) => ({ service, changes: { routeSheetParties: null }, action: "refresh_route_sheet" })),
  );
}

/** `repository` with an `update` that also regenerates the sheets on which the record appears. */
export function withRouteSheetRefresh<Item, Values>(
  field: PartyField,
  repository: RecordRepository<Item, Values>,
): RecordRepository<Item, Values> {
  return {
    ...repository,
    async update(context, id, changes) {
      const record = await repository.update(context, id, changes);
      await refreshRouteSheets(context, { field, id });
      return record;
    },
  };
}
