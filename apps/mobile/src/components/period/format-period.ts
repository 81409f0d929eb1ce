import { getMonthPeriod, type Period } from "@traslia/shared/domain/time/month";
import { capitalizeText, type Formatter } from "@traslia/shared/domain/formatter";

/** The name of a whole calendar month, else both dates. */
export function formatPeriod({ from, to }: Period, { formatDate }: Formatter): string {
  const month = getMonthPeriod(from);
  return month.from === from && month.to === to
    ? capitalizeText(formatDate(from, "month"))
    : `${formatDate(from)} – ${formatDate(to)}`;
}
