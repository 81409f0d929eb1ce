import { getWeekDates } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateStepper } from "@/components/period";
import { SegmentedControl } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";
import type { AgendaParams, AgendaSelection } from "../agenda-params";

export type SelectionProps = { selection: AgendaSelection; onChange: (changes: AgendaParams) => void };

export function PeriodControls({ selection: { date, range }, onChange }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isWide } = useScreenFrame();
  const today = useToday();

  function describePeriod(): string | undefined {
    if (range === "day")
      return date === today && isWide ? `${t("common.today")}, ${formatDate(date, "short")}` : undefined;
    const weekDates = getWeekDates(date);
    const [firstDate, lastDate] = [weekDates[0]!, weekDates[6]!];
    const isOneMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
    const firstText = isOneMonth ? Number(firstDate.slice(-2)) : formatDate(firstDate, "dayMonth");
    return `${firstText} – ${formatDate(lastDate, "dayMonth")}`;
  }

  return (
    <>
      <DateStepper
        date={date}
        unit={range}
        label={describePeriod()}
        onChange={(nextDate) => onChange({ date: nextDate })}
      />
      <SegmentedControl
        label={t("agenda.range")}
        value={range}
        onChange={(nextRange) => onChange({ range: nextRange })}
        options={(["day", "week"] as const).map((value) => ({ value, label: t(`agenda.ranges.${value}`) }))}
      />
    </>
  );
}
