import type { Interval } from "../assignment/travel";
import { DAY_MS, MINUTE_MS } from "../time/clock";
import { toWallClockMs } from "../time/wall-clock";

const WEEK_MS = 7 * DAY_MS;
/** 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** `weekday` 1 is Monday. Times are `HH:mm`; an `endTime` that is not after `startTime` falls on the next day. */
export type Shift = { weekday: number; startTime: string; endTime: string };

function toDayOffsetMs(time: string): number {
  return (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE_MS;
}

/** Not positive if `wallClockMs` is outside `shift`. */
function getRemainingMs({ weekday, startTime, endTime }: Shift, wallClockMs: number): number {
  const startMs = toDayOffsetMs(startTime);
  const durationMs = (toDayOffsetMs(endTime) - startMs + DAY_MS) % DAY_MS || DAY_MS;
  return durationMs - ((wallClockMs + WEEK_MS - (weekday - EPOCH_WEEKDAY) * DAY_MS - startMs) % WEEK_MS);
}

/** Whether consecutive shifts cover the whole interval. No shifts means always available. */
export function isWithinShifts(shifts: readonly Shift[], { startMs, endMs }: Interval, timeZone: string): boolean {
  if (shifts.length === 0) return true;
  const wallClockEndMs = toWallClockMs(endMs, timeZone);
  let coveredUntilMs = toWallClockMs(startMs, timeZone);
  do {
    const shift = shifts.find((candidate) => getRemainingMs(candidate, coveredUntilMs) > 0);
    if (!shift) return false;
    coveredUntilMs += getRemainingMs(shift, coveredUntilMs);
  } while (coveredUntilMs < wallClockEndMs);
  return true;
}
