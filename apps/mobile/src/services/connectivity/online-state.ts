import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const RETRY_INTERVAL_MS = 30_000;

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Runs `task` now, on each reconnection and periodically. A failed run waits for the next. Returns a function that stops it. */
export function runWhenOnline(task: () => Promise<void>): () => void {
  const runTask = (): void => {
    if (onlineManager.isOnline()) task().catch(() => undefined);
  };
  const intervalId = setInterval(runTask, RETRY_INTERVAL_MS);
  const unsubscribe = onlineManager.subscribe(runTask);
  runTask();
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}
