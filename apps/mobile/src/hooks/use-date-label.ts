import { capitalizeText } from "@traslia/shared/domain/formatter";
import { addDays, getLocalDate } from "@traslia/shared/domain/time/local-time";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useToday } from "./use-now";

/** Returns a function that names the day of `instant`: `Hoy`, `Mañana`, `Lun 9 ago`, or the full date in another year. */
export function useDateLabel(): (instant: string) => string {
  const { t } = useTranslation();
  const { timeZone, formatDate } = useFormatter();
  const today = useToday();

  return (instant) => {
    const date = getLocalDate(instant, timeZone);
    if (date === today) return t("common.today");
    if (date === addDays(today, 1)) return t("common.tomorrow");
    return capitalizeText(formatDate(date, date.startsWith(today.slice(0, 4)) ? "short" : "numeric"));
  };
}
