import { addMilliseconds, DAY_MS } from "@traslia/shared/domain/time/clock";
import type { TenantContext } from "../../db/tenant-context";
import { deletePingsBefore } from "../../repositories/location-pings";

export function deleteExpiredPings(context: TenantContext): Promise<void> {
  return deletePingsBefore(context, addMilliseconds(context.now, -context.company.locationRetentionDays * DAY_MS));
}
