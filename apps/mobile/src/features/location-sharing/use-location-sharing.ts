import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { runWhenOnline } from "@/services/connectivity/online-state";
import { sendPingBacklog } from "@/services/location/ping-backlog";
import type { OwnService } from "@/services/outbox/apply-entries";
import { useSessionStore } from "@/store/session-store";
import { setStartedService } from "./update-tracking";

/** Shares the location while one of `services` is started. Unmounting does not stop it, since the task outlives the screens. */
export function useLocationSharing(services: OwnService[] | undefined): void {
  const isLoaded = services !== undefined;
  const { id, startedAt } = services?.find(({ state, isWithdrawn }) => state === "started" && !isWithdrawn) ?? {};

  useEffect(() => {
    if (!isLoaded) return undefined;
    const service = id && startedAt ? { id, startedAt } : null;
    setStartedService(service);
    // The driver may have changed the permission in the system's settings.
    return focusManager.subscribe((isFocused) => isFocused && setStartedService(service));
  }, [isLoaded, id, startedAt]);

  useEffect(
    () => useSessionStore.subscribe(({ user }, previous) => user?.id !== previous.user?.id && setStartedService(null)),
    [],
  );
  useEffect(() => runWhenOnline(sendPingBacklog), []);
}
