// Shows the app's notifications, which mobile browsers allow only through a service worker. It controls no page.

async function openPath(path) {
  const clients = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  const client = clients.find(({ frameType }) => frameType !== "nested");
  if (!client) return self.clients.openWindow(path);
  client.postMessage({ openedNotificationPath: path });
  return client.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openPath(event.notification.data.path));
});
