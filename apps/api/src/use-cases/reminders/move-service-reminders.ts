import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { publishEntityChange } from "../../realtime/publish-events";
import { syncServiceReminders } from "../../repositories/reminder-sync";
import type { AppliedServiceChange } from "../services/service-change";

function getReminderKey(service: ServiceRow | null): string | null {
  return service?.state === "assigned" || service?.state === "confirmed"
    ? `${service.driverId} ${service.start}`
    : null;
}

/** Runs in the service's own transaction, so that a device never fetches a service together with its old reminder. */
export async function moveServiceReminders(
  context: TenantContext,
  changes: readonly AppliedServiceChange[],
): Promise<void> {
  const serviceIds = changes
    .filter(({ previous, next }) => getReminderKey(previous) !== getReminderKey(next))
    .map(({ next }) => next.id);
  if (serviceIds.length === 0) return;
  for (const userId of await syncServiceReminders(context, serviceIds))
    publishEntityChange(context, { userId }, "reminders");
}
