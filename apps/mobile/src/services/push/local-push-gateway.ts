import type { Reminder } from "@traslia/shared/contract/reminders";
import { useSessionStore } from "@/store/session-store";
import { getDependencies } from "../dependencies";
import { getSessionUserId } from "../session/session-state";
import { getNotifyAtMs } from "./build-notifications";
import { observeReminders } from "./observe-reminders";
import type { PushGateway } from "./push-gateway";
import { clearNotifications, syncNotifications } from "./sync-notifications";
import { systemNotifications } from "./system-notifications";

const CLOCK_POLL_INTERVAL_MS = 10_000;

/** Schedules the server's reminders as local notifications. After a failure they still show in the alerts. */
export const localPushGateway: PushGateway = {
  register(userId) {
    const { clock } = getDependencies();
    let reminders: Reminder[] = [];
    let syncedAtMs = 0;

    function syncReminders(currentReminders: Reminder[]): void {
      reminders = currentReminders;
      syncedAtMs = clock.now().getTime();
      syncNotifications(userId, reminders).catch(() => undefined);
    }

    function isDueSinceSync(reminder: Reminder): boolean {
      const { user } = useSessionStore.getState();
      const notifyAtMs = user ? getNotifyAtMs(reminder, user) : 0;
      return notifyAtMs > syncedAtMs && notifyAtMs <= clock.now().getTime();
    }

    const stopObserving = observeReminders(syncReminders);
    // Shows the reminders beyond `maxPendingCount` when they are due, and schedules the next ones.
    const intervalId = setInterval(
      () => reminders.some(isDueSinceSync) && syncReminders(reminders),
      CLOCK_POLL_INTERVAL_MS,
    );
    return () => {
      stopObserving();
      clearInterval(intervalId);
      // Android also unmounts the app when the user closes it, and the notifications must stay scheduled then.
      if (getSessionUserId() !== userId) clearNotifications().catch(() => undefined);
    };
  },
  onMessage: systemNotifications.onMessage,
};
