import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import { useSyncExternalStore } from "react";
import { getDependencies } from "@/services/dependencies";
import { useFormatter } from "@/services/i18n/use-formatter";

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Epoch milliseconds, rounded down to a multiple of `resolutionMs`. */
export function useNowMs(resolutionMs: number = MINUTE_MS): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(getDependencies().clock.now().getTime() / resolutionMs) * resolutionMs,
  );
}

/** The current date in the company's time zone. */
export function useToday(): string {
  const { timeZone } = useFormatter();
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(getDependencies().clock.now(), timeZone));
}
