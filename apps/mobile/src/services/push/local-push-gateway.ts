import { getSessionUserId } from "../session/session-state";
import { observeReminders } from "./observe-reminders";
import type { PushGateway } from "./push-gateway";
import { clearNotifications, syncNotifications } from "./sync-notifications";
import { systemNotifications } from "./system-notifications";

/** Schedules the server's reminders as local notifications. A failure leaves them in the alerts until the next fetch. */
export const localPushGateway: PushGateway = {
  register(userId) {
    const stopObserving = observeReminders((reminders) => syncNotifications(userId, reminders).catch(() => undefined));
    return () => {
      stopObserving();
      // Android also unmounts the app when the user closes it, and the reminders must still ring then.
      if (getSessionUserId() !== userId) clearNotifications().catch(() => undefined);
    };
  },
  onMessage: systemNotifications.onMessage,
};
