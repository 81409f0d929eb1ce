import type { LocalNotification, PushMessageHandler, SystemNotifications } from "./push-gateway";

const handlers = new Set<PushMessageHandler>();

/** Safari on iOS has `Notification` only in a web app on the home screen. */
function getBrowserPermission(): NotificationPermission {
  return window.Notification?.permission ?? "denied";
}

async function getActiveRegistration(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register("/notification-worker.js", { scope: "/notifications/" });
  const worker = registration.installing ?? registration.waiting;
  while (worker && !registration.active)
    await new Promise((resolve) => worker.addEventListener("statechange", resolve, { once: true }));
  return registration;
}

async function showNotification({ id, title, body, path }: LocalNotification): Promise<void> {
  for (const handler of handlers) handler({ type: "received", title, body, path });
  if (getBrowserPermission() !== "granted") return;
  // The tag merges the copies of several tabs.
  await (await getActiveRegistration()).showNotification(title, { body, tag: id, data: { path } });
}

/** A browser cannot schedule a notification, so these appear only while a tab is open. */
export const systemNotifications: SystemNotifications = {
  async getPermission() {
    const permission = getBrowserPermission();
    return permission === "default" ? "undetermined" : permission;
  },
  requestPermission: () => Notification.requestPermission(),
  maxPendingCount: 0,
  listPendingIds: async () => [],
  cancelNotification: async () => undefined,
  // If the browser refuses, the banner and the alerts still show the reminder.
  scheduleNotification: (notification) => showNotification(notification).catch(() => undefined),
  async clearNotifications() {
    if (getBrowserPermission() !== "granted") return;
    for (const notification of await (await getActiveRegistration()).getNotifications()) notification.close();
  },
  onMessage(handler) {
    function handleWorkerMessage({ data }: MessageEvent<{ openedNotificationPath?: string }>): void {
      if (data.openedNotificationPath) handler({ type: "opened", path: data.openedNotificationPath });
    }
    handlers.add(handler);
    // Undefined outside a secure context.
    navigator.serviceWorker?.addEventListener("message", handleWorkerMessage);
    return () => {
      handlers.delete(handler);
      navigator.serviceWorker?.removeEventListener("message", handleWorkerMessage);
    };
  },
};
