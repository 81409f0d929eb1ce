import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Reminder } from "@traslia/shared/contract/reminders";
import { useSessionStore } from "@/store/session-store";
import { getDependencies } from "../dependencies";
import { runExclusively } from "../run-exclusively";
import { buildNotifications, getNotifyAtMs } from "./build-notifications";
import { systemNotifications } from "./system-notifications";

function getReminderKey({ id, dueAt }: Reminder): string {
  return `${id} ${dueAt}`;
}

async function reconcileNotifications(userId: string, allReminders: readonly Reminder[]): Promise<void> {
  const { user } = useSessionStore.getState();
  if (user?.id !== userId) return;
  const storageKey = `traslia:scheduled-reminders:${userId}`;
  const storedKeys = await AsyncStorage.getItem(storageKey);
  const knownKeys = new Set<string>(JSON.parse(storedKeys ?? "[]"));
  const pendingIds = await systemNotifications.listPendingIds();
  const nowMs = getDependencies().clock.now().getTime();

  const reminders = allReminders.filter(({ service }) => !service || Date.parse(service.start) > nowMs);
  // Android fixes an alarm's exactness when it is set, and deletes exact alarms when their permission is revoked.
  // The suffix makes either change of that permission replace the pending notifications.
  const idSuffix = (await systemNotifications.getPermission()) === "inexact" ? "|inexact" : "";
  const notifications = buildNotifications(reminders, user).map(({ id, ...fields }) => ({
    ...fields,
    id: id + idSuffix,
  }));
  const upcoming = notifications
    .filter(({ notifyAtMs }) => notifyAtMs > nowMs)
    .slice(0, systemNotifications.maxPendingCount);
  // On a device's first sync, what is already due shows in the alerts without a notification.
  const missedReminders = reminders.filter(
    (reminder) =>
      storedKeys !== null && !knownKeys.has(getReminderKey(reminder)) && getNotifyAtMs(reminder, user) <= nowMs,
  );

  // A pending notification whose time has passed stays, because the system may be delivering it late.
  const validIds = new Set(
    [...notifications.filter(({ notifyAtMs }) => notifyAtMs <= nowMs), ...upcoming].map(({ id }) => id),
  );
  for (const id of pendingIds) if (!validIds.has(id)) await systemNotifications.cancelNotification(id);
  for (const notification of [...buildNotifications(missedReminders, user, nowMs), ...upcoming]) {
    if (!pendingIds.includes(notification.id))
      await systemNotifications.scheduleNotification(notification, notification.notifyAtMs - nowMs);
  }

  const horizonMs = upcoming.at(-1)?.notifyAtMs ?? nowMs;
  const scheduledKeys = reminders.filter((reminder) => getNotifyAtMs(reminder, user) <= horizonMs).map(getReminderKey);
  await AsyncStorage.setItem(storageKey, JSON.stringify(scheduledKeys));
}

/** Makes the pending notifications match `reminders`. One that is overdue and was never scheduled is shown at once. */
export function syncNotifications(userId: string, reminders: readonly Reminder[]): Promise<void> {
  return runExclusively("notifications", () => reconcileNotifications(userId, reminders));
}

export function clearNotifications(): Promise<void> {
  return runExclusively("notifications", systemNotifications.clearNotifications);
}
