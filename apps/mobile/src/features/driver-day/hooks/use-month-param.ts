import { useNavigation } from "@react-navigation/native";
import { dateField } from "@traslia/shared/contract/core/fields";
import { getMonthPeriod, type Period } from "@traslia/shared/domain/time/month";
import { useToday } from "@/hooks/use-now";

/** The period of the URL's `month`, or of the current month, and a function that changes the URL. */
export function useMonthParam(month: string | undefined): [period: Period, setMonth: (month: string) => void] {
  const navigation = useNavigation();
  const period = getMonthPeriod(dateField.catch(useToday()).parse(`${month}-01`));
  return [period, (nextMonth) => navigation.setParams({ month: nextMonth } as never)];
}
