import { MINUTE_MS } from "../time/clock";
import type { Interval } from "./travel";

/** Minutes from first start to last end of the run of work around `interval` that has no rest of `minRestMinutes`. */
export function getDutyMinutes(
  interval: Interval,
  otherIntervals: readonly Interval[],
  minRestMinutes: number,
): number {
  const intervals = [...otherIntervals, interval].sort((left, right) => left.startMs - right.startMs);
  let dutyStartMs = -Infinity;
  let dutyEndMs = -Infinity;
  for (const { startMs, endMs } of intervals) {
    if (startMs - dutyEndMs >= minRestMinutes * MINUTE_MS) {
      if (startMs > interval.startMs) break;
      dutyStartMs = startMs;
    }
    dutyEndMs = Math.max(dutyEndMs, endMs);
  }
  return (dutyEndMs - dutyStartMs) / MINUTE_MS;
}
