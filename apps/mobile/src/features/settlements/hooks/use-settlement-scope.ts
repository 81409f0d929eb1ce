import { periodSchema } from "@traslia/shared/contract/core/period";
import type { PartyType } from "@traslia/shared/contract/settlements";
import { toCalendarDate } from "@traslia/shared/domain/time/local-time";
import { addMonths, getMonthPeriod, type Period } from "@traslia/shared/domain/time/month";
import { useToday } from "@/hooks/use-now";

const MID_MONTH_DAY = 15;

export type ScopeParams = Partial<Period> & { partyType?: string };

/** Reads the URL parameters. The default is the drivers, over the month whose end is nearest. */
export function useSettlementScope(params: ScopeParams): Period & { partyType: PartyType } {
  const today = useToday();
  const defaultMonth = addMonths(today, toCalendarDate(today).day > MID_MONTH_DAY ? 0 : -1);
  const period = periodSchema.catch(getMonthPeriod(defaultMonth)).parse(params);
  return { ...period, partyType: params.partyType === "agency" ? "agency" : "driver" };
}
