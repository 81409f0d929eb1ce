import { capitalizeText } from "@traslia/shared/domain/formatter";
import { getWeekDates } from "@traslia/shared/domain/time/local-time";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useToday } from "./use-now";

/** Monday (1) to Sunday (7), named in the user's language. */
export function useWeekdays(): { weekday: number; name: string; initial: string }[] {
  const { formatDate } = useFormatter();
  return getWeekDates(useToday()).map((date, index) => ({
    weekday: index + 1,
    name: capitalizeText(formatDate(date, "weekday")),
    initial: formatDate(date, "weekdayInitial"),
  }));
}
