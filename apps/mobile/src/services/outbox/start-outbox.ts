import { focusManager, onlineManager, QueryObserver } from "@tanstack/react-query";
import { useSessionStore } from "@/store/session-store";
import { queryClient } from "../api/query-client";
import { useOutboxStore } from "./outbox-store";
import { deleteStoredSchedule } from "./schedule-cache";
import { getScheduleQueryOptions } from "./schedule-query";
import { cancelOutboxRetry, sendOutbox } from "./send-outbox";

const FAILED_FETCH_RETRY_MS = 30_000;

/** Keeps the driver's schedule stored and the outbox sending, whichever screen is open. Returns a function that stops it. */
export function startOutbox(userId: string): () => void {
  const scheduleObserver = new QueryObserver(queryClient, {
    ...getScheduleQueryOptions(),
    refetchOnMount: "always",
    refetchInterval: ({ state }) => state.status === "error" && FAILED_FETCH_RETRY_MS,
  });
  const sendWhenActive = (isActive: boolean): void => void (isActive && sendOutbox());

  const stopFunctions = [
    scheduleObserver.subscribe(() => undefined),
    onlineManager.subscribe(sendWhenActive),
    focusManager.subscribe(sendWhenActive),
    useSessionStore.subscribe(({ user }) => {
      if (user?.id === userId) return;
      // Passenger data leaves the device with the session. The entries stay until the same user signs in again.
      useOutboxStore.setState(useOutboxStore.getInitialState());
      void deleteStoredSchedule(userId);
    }),
    cancelOutboxRetry,
  ];
  void sendOutbox();
  return () => stopFunctions.forEach((stop) => stop());
}
