import { DateTime } from "luxon";
import { DAY_MS } from "../time/clock";
import { addDays, getLocalDate, getLocalTime, toCalendarDate } from "../time/local-time";

export const MAX_SERIES_DAY_COUNT = 366;

/** `weekdays` count from 1 for Monday, and `until` is inclusive. */
type Recurrence = { weekdays: readonly number[]; until: string };

/** A time that the spring clock change skips moves one hour later; one that occurs twice takes its first occurrence. */
function toInstant(date: string, time: string, timeZone: string): string {
  const occurrences = DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).getPossibleOffsets();
  return new Date(Math.min(...occurrences.map(Number))).toISOString();
}

/** The starts of the occurrences after `start`, each at the same local time. */
export function listOccurrenceStarts(start: string, { weekdays, until }: Recurrence, timeZone: string): string[] {
  const time = getLocalTime(start, timeZone);
  const starts: string[] = [];
  for (let date = addDays(getLocalDate(start, timeZone), 1); date <= until; date = addDays(date, 1)) {
    if (weekdays.includes(toCalendarDate(date).weekday)) starts.push(toInstant(date, time, timeZone));
  }
  return starts;
}

/** Moves `start` as another occurrence moved: by the same number of days, to the same local time. */
export function moveOccurrenceStart(start: string, move: { from: string; to: string }, timeZone: string): string {
  const dayCount =
    (Date.parse(getLocalDate(move.to, timeZone)) - Date.parse(getLocalDate(move.from, timeZone))) / DAY_MS;
  return toInstant(addDays(getLocalDate(start, timeZone), dayCount), getLocalTime(move.to, timeZone), timeZone);
}
