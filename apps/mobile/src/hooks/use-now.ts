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

/** The start of the current minute, in epoch milliseconds. */
export function useNowMs(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(getDependencies().clock.now().getTime() / MINUTE_MS) * MINUTE_MS,
  );
}

/** The current date in the company's time zone. */
export function useToday(): string {
  const { timeZone } = useFormatter();
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(getDependencies().clock.now(), timeZone));
}
