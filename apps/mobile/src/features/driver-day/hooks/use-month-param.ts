import { getMonthPeriod, type Period } from "@traslia/shared/domain/time/month";
import { useDateParam } from "@/hooks/use-date-param";
import { useSetParams } from "@/navigation/use-set-params";

/** The period of the URL's `month`, or of the current month, and a function that changes the URL. */
export function useMonthParam(month: string | undefined): [period: Period, setMonth: (month: string) => void] {
  const setParams = useSetParams<{ month: string }>();
  const period = getMonthPeriod(useDateParam(`${month}-01`));
  return [period, (nextMonth) => setParams({ month: nextMonth })];
}
