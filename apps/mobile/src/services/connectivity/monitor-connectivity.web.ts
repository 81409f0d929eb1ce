import { onlineManager } from "@tanstack/react-query";

/** TanStack Query follows the browser's events by itself, but assumes that it starts online. */
export function monitorConnectivity(): () => void {
  onlineManager.setOnline(navigator.onLine);
  return () => undefined;
}
