import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import type { Ping } from "@traslia/shared/contract/locations";
import type { TenantContext } from "../../db/tenant-context";
import { listDriverPings } from "../../repositories/location-pings";
import { getService } from "../../repositories/services";

export async function listServiceTrack(
  context: TenantContext,
  serviceId: string,
  query: PageQuery,
): Promise<Page<Ping>> {
  const { driverId, state, startedAt, closedAt } = await getService(context, serviceId);
  const to = state === "started" ? context.now : closedAt;
  if (!driverId || !startedAt || !to) return { items: [], nextCursor: null };
  return listDriverPings(context, { ...query, driverId, from: startedAt, to });
}
