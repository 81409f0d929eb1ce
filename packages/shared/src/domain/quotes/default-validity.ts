import { addDays } from "../time/local-time";

const DEFAULT_VALIDITY_DAY_COUNT = 15;

/** The default `validUntil`, which is never after the date of a coming trip. */
export function getDefaultValidity(today: string, tripDate?: string): string {
  const lastDate = addDays(today, DEFAULT_VALIDITY_DAY_COUNT);
  return tripDate && tripDate >= today && tripDate < lastDate ? tripDate : lastDate;
}
