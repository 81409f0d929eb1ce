import { addDays, getLocalDate } from "@traslia/shared/domain/time/local-time";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";

const DEFAULT_VALIDITY_DAY_COUNT = 15;

/** The default `validUntil`, which is never after the day of a coming trip. `start` may be empty or unreadable. */
export function useDefaultValidity(start: unknown): string {
  const today = useToday();
  const { timeZone } = useFormatter();
  const lastDate = addDays(today, DEFAULT_VALIDITY_DAY_COUNT);
  const tripDate = typeof start === "string" ? getLocalDate(start, timeZone) : lastDate;
  return tripDate >= today && tripDate < lastDate ? tripDate : lastDate;
}
