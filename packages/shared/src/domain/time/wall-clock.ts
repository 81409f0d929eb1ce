import { IANAZone } from "luxon";
import { DAY_MS, MINUTE_MS } from "./clock";

/** Offset in minutes by time zone and UTC day number; null for a day on which the offset changes. */
const offsetsByTimeZone = new Map<string, Map<number, number | null>>();

export function getOffsetMinutes(instantMs: number, timeZone: string): number {
  const offsets = offsetsByTimeZone.get(timeZone) ?? offsetsByTimeZone.set(timeZone, new Map()).get(timeZone)!;
  const dayNumber = Math.floor(instantMs / DAY_MS);
  if (!offsets.has(dayNumber)) {
    const [firstOffset, lastOffset] = [dayNumber, dayNumber + 1].map((day) =>
      IANAZone.create(timeZone).offset(day * DAY_MS),
    );
    offsets.set(dayNumber, firstOffset === lastOffset ? firstOffset! : null);
  }
  return offsets.get(dayNumber) ?? IANAZone.create(timeZone).offset(instantMs);
}

/** `instantMs` shifted so that its UTC fields read as the clocks in `timeZone` do. Cached, for use in inner loops. */
export function toWallClockMs(instantMs: number, timeZone: string): number {
  return instantMs + getOffsetMinutes(instantMs, timeZone) * MINUTE_MS;
}
