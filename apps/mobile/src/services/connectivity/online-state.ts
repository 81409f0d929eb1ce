import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const RETRY_INTERVAL_MS = 30_000;
/** A device reports a connection shortly before requests succeed. */
const RECONNECTION_RETRY_DELAY_MS = 2000;

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Runs `task` now, periodically, and on each reconnection with one retry. Returns a function that stops it. */
export function runWhenOnline(task: () => Promise<void>): () => void {
  let isStopped = false;
  const runTask = (onFailure?: () => void): void => {
    if (!isStopped && onlineManager.isOnline()) task().catch(() => onFailure?.());
  };
  const intervalId = setInterval(runTask, RETRY_INTERVAL_MS);
  const unsubscribe = onlineManager.subscribe(() => runTask(() => setTimeout(runTask, RECONNECTION_RETRY_DELAY_MS)));
  runTask();
  return () => {
    isStopped = true;
    clearInterval(intervalId);
    unsubscribe();
  };
}
