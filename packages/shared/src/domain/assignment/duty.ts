import type { DispatchSettings } from "../../contract/company";
import { MINUTE_MS } from "../time/clock";
import type { Interval } from "./travel";

/** From the end of the earlier interval to the start of the later one; negative if they overlap. */
export function getGapMs(left: Interval, right: Interval): number {
  return Math.max(left.startMs - right.endMs, right.startMs - left.endMs);
}

export function isRest(gapMs: number, minRestMinutes: number): boolean {
  return gapMs >= minRestMinutes * MINUTE_MS;
}

/** Whether the run of work around `interval` that has no rest is longer than `maxDutyMinutes`. */
export function exceedsDuty(
  interval: Interval,
  otherIntervals: readonly Interval[],
  { minRestMinutes, maxDutyMinutes }: DispatchSettings,
): boolean {
  let { startMs, endMs } = interval;
  for (let previousDutyMs = 0; endMs - startMs > previousDutyMs;) {
    previousDutyMs = endMs - startMs;
    if (previousDutyMs > maxDutyMinutes * MINUTE_MS) return true;
    for (const other of otherIntervals) {
      if (other.startMs < startMs && !isRest(startMs - other.endMs, minRestMinutes)) startMs = other.startMs;
      if (other.endMs > endMs && !isRest(other.startMs - endMs, minRestMinutes)) endMs = other.endMs;
    }
  }
  return false;
}
