import type { TenantContext } from "../../db/tenant-context";
import { publishEntityChange } from "../../realtime/publish-events";
import type { AppliedServiceChange } from "./service-change";

/** Tells the office, and the driver and agency that each service has or had. */
export function publishServiceChanges(context: TenantContext, changes: readonly AppliedServiceChange[]): void {
  for (const { previous, next } of changes) {
    publishEntityChange(context, "office", "services", [next.id]);
    for (const { driverId, agencyId } of [previous ?? next, next]) {
      publishEntityChange(context, { driverId, agencyId }, "services", [next.id]);
    }
  }
}
