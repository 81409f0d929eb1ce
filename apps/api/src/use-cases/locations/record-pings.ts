import type { Position } from "@traslia/shared/contract/locations";
import { isPlausiblePing } from "@traslia/shared/domain/locations/pings";
import type { TenantContext } from "../../db/tenant-context";
import { insertPings, listDriverIdsOnService } from "../../repositories/location-pings";

/** Stores and publishes the pings of any number of drivers. Returns the drivers who should stop sending. */
export async function recordPings(context: TenantContext, pings: readonly Position[]): Promise<Set<string>> {
  const nowMs = Date.parse(context.now);
  const plausiblePings = pings
    .filter((ping) => isPlausiblePing(ping, nowMs))
    .map((ping) => ({ ...ping, at: new Date(ping.at).toISOString() }));

  const idleDriverIds = new Set(pings.map((ping) => ping.driverId));
  for (const position of await insertPings(context, plausiblePings)) {
    context.pendingEvents.addEvent("office", { target: "positionUpdated", argument: position });
    idleDriverIds.delete(position.driverId);
  }
  if (idleDriverIds.size > 0) {
    for (const driverId of await listDriverIdsOnService(context, [...idleDriverIds])) idleDriverIds.delete(driverId);
  }
  return idleDriverIds;
}
