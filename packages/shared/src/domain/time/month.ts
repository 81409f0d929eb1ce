import { toCalendarDate } from "./local-time";

/** Calendar dates, both inclusive. */
export type Period = { from: string; to: string };

/** The month (`YYYY-MM`) that lies `monthCount` months after a date or month. */
export function addMonths(dateOrMonth: string, monthCount: number): string {
  return toCalendarDate(dateOrMonth).plus({ months: monthCount }).toISODate()!.slice(0, 7);
}

export function getMonthPeriod(dateOrMonth: string): Period {
  const date = toCalendarDate(dateOrMonth);
  return { from: date.startOf("month").toISODate()!, to: date.endOf("month").toISODate()! };
}
