import { reminderEndpoints } from "@traslia/shared/contract/reminders";
import { indexById } from "@traslia/shared/domain/collections";
import { getFormatter } from "@traslia/shared/domain/formatter";
import { listDriverChanges } from "@traslia/shared/domain/services/driver-changes";
import i18next, { t } from "i18next";
import { useSessionStore } from "@/store/session-store";
import { callApi } from "../api/call-api";
import { getDependencies } from "../dependencies";
import type { LocalService } from "../outbox/local-schedule";
import { useOutboxStore } from "../outbox/outbox-store";
import { runExclusively } from "../run-exclusively";
import type { PushContent } from "./push-gateway";
import { systemNotifications } from "./system-notifications";

const LOCK_NAME = "schedule-acknowledgement";

function describeChanges(
  previousServices: readonly LocalService[],
  services: readonly LocalService[],
  timeZone: string,
): PushContent[] {
  const { formatDate, formatTime } = getFormatter(i18next.language)(timeZone);
  const previousById = indexById(previousServices.filter(({ isWithdrawn }) => !isWithdrawn));
  const currentById = indexById(services);
  const declinedIds = useOutboxStore
    .getState()
    .entries.filter(({ action }) => action.type === "decline")
    .map(({ serviceId }) => serviceId);
  const removedServices = [...previousById.values()]
    .filter(({ id }) => !currentById.has(id) && !declinedIds.includes(id))
    .map((service) => ({ ...service, driverId: null }));

  return [...services, ...removedServices].flatMap((service) =>
    listDriverChanges(previousById.get(service.id) ?? null, service).map(({ change }) => ({
      title: t(`alerts.notifications.changes.${change}`),
      body: `${formatDate(service.start, "short")} ${formatTime(service.start)} · ${service.pickup}`,
      path: service.driverId ? `/services/${service.id}` : "/today",
    })),
  );
}

async function notifyAndReport(
  previousServices: readonly LocalService[] | undefined,
  services: readonly LocalService[],
): Promise<void> {
  const { user } = useSessionStore.getState();
  if (!user) return;
  const [change, ...otherChanges] = previousServices
    ? describeChanges(previousServices, services, user.company.timeZone)
    : [];
  if (change) {
    const content =
      otherChanges.length > 0
        ? {
            title: t("alerts.notifications.changesTitle", { total: otherChanges.length + 1 }),
            body: `${change.title}: ${change.body}`,
            path: "/today",
          }
        : change;
    const notifyAtMs = getDependencies().clock.now().getTime();
    await systemNotifications.scheduleNotification(
      { ...content, notifyAtMs, id: `${content.title}|${content.body}` },
      0,
    );
  }
  await callApi(reminderEndpoints.reportDelivery, {
    body: { services: services.map(({ id, version }) => ({ id, version })) },
  });
}

/**
 * Notifies the driver of what a fetch changed, then reports the held versions, which clears the office's alert.
 * `previousServices` is undefined on a device's first fetch.
 */
export const acknowledgeSchedule: typeof notifyAndReport = (previousServices, services) =>
  runExclusively(LOCK_NAME, () => notifyAndReport(previousServices, services));

export function waitForAcknowledgements(): Promise<void> {
  return runExclusively(LOCK_NAME, async () => undefined);
}
