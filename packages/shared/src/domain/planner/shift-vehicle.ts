import type { AssignmentContext } from "../assignment/check-assignment";
import { getGapMs, isRest } from "../assignment/duty";
import type { ScheduleEntry } from "../assignment/schedule";
import type { Interval } from "../assignment/travel";
import { getEndOfDay, getStartOfDay } from "../time/local-time";

export function getDayInterval(date: string, timeZone: string): Interval {
  return { startMs: Date.parse(getStartOfDay(date, timeZone)), endMs: Date.parse(getEndOfDay(date, timeZone)) };
}

/** The vehicle of the driver's nearest entry that starts within `day`, or that no rest separates from `interval`. */
export function findShiftVehicleId(
  interval: Interval,
  driverEntries: readonly ScheduleEntry[],
  day: Interval,
  { settings }: AssignmentContext,
): string | null {
  let vehicleId: string | null = null;
  let minGapMs = Infinity;
  for (const entry of driverEntries) {
    const gapMs = getGapMs(entry, interval);
    const isSameDay = entry.startMs >= day.startMs && entry.startMs < day.endMs;
    if (gapMs < minGapMs && entry.service.vehicleId && (isSameDay || !isRest(gapMs, settings.minRestMinutes))) {
      vehicleId = entry.service.vehicleId;
      minGapMs = gapMs;
    }
  }
  return vehicleId;
}
