import { DateTime, FixedOffsetZone } from "luxon";
import { DAY_MS, MINUTE_MS } from "./clock";
import { getOffsetMinutes, toWallClockMs } from "./wall-clock";

export const DEFAULT_TIME_ZONE = "Europe/Madrid";

export function toZonedDateTime(instant: string | Date, timeZone: string): DateTime {
  return DateTime.fromJSDate(new Date(instant), { zone: timeZone });
}

type Instant = string | number | Date;

function toWallClockText(instant: Instant, timeZone: string): string {
  return new Date(toWallClockMs(new Date(instant).getTime(), timeZone)).toISOString();
}

/** Calendar date (`YYYY-MM-DD`) of `instant` in `timeZone`. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return toWallClockText(instant, timeZone).slice(0, 10);
}

/** Wall-clock time (`HH:mm`) of `instant` in `timeZone`. */
export function getLocalTime(instant: Instant, timeZone: string): string {
  return toWallClockText(instant, timeZone).slice(11, 16);
}

/** ISO 8601 text of `instant` in whole seconds, with the offset that `timeZone` has then. */
export function formatZonedInstant(instant: string, timeZone: string): string {
  const instantMs = Date.parse(instant);
  const zone = FixedOffsetZone.instance(getOffsetMinutes(instantMs, timeZone));
  return toWallClockText(instantMs, timeZone).slice(0, 19) + zone.formatOffset(instantMs, "short");
}

export function formatClockTime(hour: number, minute: number): string {
  return `${String(hour).padStart(2, "0")}:${String(minute).padStart(2, "0")}`;
}

export function toCalendarDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: "utc" });
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(date).plus({ days: dayCount }).toISODate()!;
}

/** Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  const mondayOffset = 1 - toCalendarDate(date).weekday;
  return Array.from({ length: 7 }, (_, index) => addDays(date, mondayOffset + index));
}

export function getStartOfDay(date: string, timeZone: string): string {
  const midnightMs = Date.parse(date);
  // Where the clocks skip midnight, the day starts at the change: midnight by the previous day's offset.
  return (
    resolveLocalTime(date, "00:00", timeZone)[0] ??
    new Date(midnightMs - getOffsetMinutes(midnightMs - DAY_MS, timeZone) * MINUTE_MS).toISOString()
  );
}

/** Exclusive upper bound of `date`: the first instant of the next day. */
export function getEndOfDay(date: string, timeZone: string): string {
  return getStartOfDay(addDays(date, 1), timeZone);
}

/**
 * The instants, in ascending order, at which clocks in `timeZone` show `date` and `time`:
 * none in the spring gap, two in the autumn overlap, otherwise one.
 */
export function resolveLocalTime(date: string, time: string, timeZone: string): string[] {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  if (Number.isNaN(wallClockMs)) return [];
  // The offsets of the adjacent days are the only ones that can apply.
  const candidatesMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(
    (nearbyMs) => wallClockMs - (toWallClockMs(nearbyMs, timeZone) - nearbyMs),
  );
  return [...new Set(candidatesMs)]
    .filter((instantMs) => toWallClockText(instantMs, timeZone).startsWith(`${date}T${time}`))
    .map((instantMs) => new Date(instantMs).toISOString())
    .sort();
}
