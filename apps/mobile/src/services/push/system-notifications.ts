import * as Notifications from "expo-notifications";
import { t } from "i18next";
import type { SystemNotifications } from "./push-gateway";

const channelId = "reminders";

// While the app is open, its own banner replaces the system's.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. On iOS this does nothing. */
function createChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(channelId, {
    name: t("alerts.notifications.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const systemNotifications: SystemNotifications = {
  // iOS keeps only an app's 64 earliest pending notifications.
  maxPendingCount: 60,
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? "undetermined" : "denied";
    return (await Notifications.getExactAlarmPermissionsAsync()).granted ? "granted" : "inexact";
  },
  async requestPermission() {
    await createChannel();
    if ((await Notifications.requestPermissionsAsync()).granted)
      await Notifications.requestExactAlarmPermissionsAsync();
  },
  async listPendingIds() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },
  async scheduleNotification({ id, title, body, path, notifyAtMs }, delayMs) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path }, sound: true },
      trigger:
        delayMs > 0
          ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: notifyAtMs, channelId }
          : { channelId },
    });
  },
  cancelNotification: Notifications.cancelScheduledNotificationAsync,
  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onMessage(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler({ type: "opened", path: String(response.notification.request.content.data?.path) });
    }
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addNotificationReceivedListener(({ request: { content } }) =>
        handler({
          type: "received",
          title: content.title ?? "",
          body: content.body ?? "",
          path: String(content.data?.path),
        }),
      ),
    ];
    // The tap that launched the app precedes the listener.
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
