import { addDays, getWeekDates } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PickerButton } from "@/components/form";
import { SegmentedControl, Stepper } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";
import type { AgendaParams, AgendaSelection } from "../agenda-params";

export type SelectionProps = { selection: AgendaSelection; onChange: (changes: AgendaParams) => void };

export function PeriodControls({ selection: { date, range }, onChange }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isWide } = useScreenFrame();
  const today = useToday();

  function describePeriod(): string {
    const weekDates = getWeekDates(date);
    if (range === "week") return `${Number(weekDates[0]!.slice(-2))} – ${formatDate(weekDates[6]!, "dayMonth")}`;
    return date === today && isWide
      ? `${t("common.today")}, ${formatDate(date, "short")}`
      : capitalizeText(formatDate(date, "short"));
  }

  return (
    <>
      <Stepper
        isFlexible={!isWide}
        previousLabel={t(`agenda.previous.${range}`)}
        nextLabel={t(`agenda.next.${range}`)}
        onStep={(direction) => onChange({ date: addDays(date, direction * (range === "week" ? 7 : 1)) })}
      >
        <PickerButton
          mode="date"
          label={describePeriod()}
          value={date}
          onPick={(pickedDate) => onChange({ date: pickedDate })}
        />
      </Stepper>
      <SegmentedControl
        label={t("agenda.range")}
        value={range}
        onChange={(nextRange) => onChange({ range: nextRange })}
        options={(["day", "week"] as const).map((value) => ({ value, label: t(`agenda.ranges.${value}`) }))}
      />
    </>
  );
}
