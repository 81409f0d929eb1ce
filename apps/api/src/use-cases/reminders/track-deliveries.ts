import type { ServiceVersion } from "@traslia/shared/contract/reminders";
import { listDriverChanges } from "@traslia/shared/domain/services/driver-changes";
import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import type { TenantContext, UserContext } from "../../db/tenant-context";
import { publishEntityChange } from "../../realtime/publish-events";
import { DELIVERY_GRACE_MINUTES } from "../../repositories/alerts/service-undelivered";
import { deleteDeliveredChanges, savePendingDeliveries } from "../../repositories/pending-deliveries";
import type { AppliedServiceChange } from "../services/service-change";

/** Records what each driver has yet to learn. A driver knows of their own actions. */
export function trackPendingDeliveries(
  context: TenantContext,
  changes: readonly AppliedServiceChange[],
): Promise<void> {
  const deliveries = changes.flatMap(({ previous, next }) =>
    listDriverChanges(previous, next)
      .filter(({ driverId }) => driverId !== context.actor?.driverId)
      .map((change) => ({ ...change, serviceId: next.id, serviceVersion: next.version })),
  );
  return savePendingDeliveries(context, deliveries);
}

export async function recordDeliveryReceipt(
  context: UserContext,
  heldServices: readonly ServiceVersion[],
): Promise<null> {
  const pendingSince = await deleteDeliveredChanges(context, heldServices);
  const mayHaveAlerted =
    pendingSince && Date.parse(context.now) - Date.parse(pendingSince) >= DELIVERY_GRACE_MINUTES * MINUTE_MS;
  if (mayHaveAlerted) publishEntityChange(context, "office", "alerts");
  return null;
}
