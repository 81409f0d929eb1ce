import { getToday, type TenantContext } from "@traslia/api/db/tenant-context";
import { insertPings } from "@traslia/api/repositories/location-pings";
import { listServices } from "@traslia/api/repositories/service-lists";
import { MAX_PAGE_SIZE } from "@traslia/shared/contract/core/page";
import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { addDays } from "@traslia/shared/domain/time/local-time";
import { getScriptedPing } from "./scripted-route";

const SAMPLE_INTERVAL_MS = 3 * MINUTE_MS;

/** Tracks for the services driven since yesterday. Pings that are already stored are skipped. */
export async function loadDemoPings(context: TenantContext): Promise<void> {
  const today = getToday(context);
  const { items: services } = await listServices(context, {
    from: addDays(today, -1),
    to: today,
    limit: MAX_PAGE_SIZE,
  });
  const pings = services.flatMap((service) => {
    const { driverId, startedAt, closedAt } = service;
    if (!driverId || !startedAt) return [];
    const elapsedMs = Date.parse(closedAt ?? context.now) - Date.parse(startedAt);
    return Array.from({ length: 1 + elapsedMs / SAMPLE_INTERVAL_MS }, (_, index) => ({
      ...getScriptedPing(service, addMilliseconds(startedAt, index * SAMPLE_INTERVAL_MS)),
      driverId,
    }));
  });
  await insertPings(context, pings);
}
