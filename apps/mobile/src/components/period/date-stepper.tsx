import { capitalizeText } from "@traslia/shared/domain/formatter";
import { addDays } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";
import { PickerButton } from "../form";
import { Stepper } from "../ui";

const DAY_COUNT_BY_UNIT = { day: 1, week: 7 };

type Props = {
  date: string;
  unit?: keyof typeof DAY_COUNT_BY_UNIT;
  /** Replaces the formatted `date`. */
  label?: string;
  onChange: (date: string) => void;
};

export function DateStepper({ date, unit = "day", label, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isWide } = useScreenFrame();

  return (
    <Stepper
      isFlexible={!isWide}
      previousLabel={t(`agenda.previous.${unit}`)}
      nextLabel={t(`agenda.next.${unit}`)}
      onStep={(direction) => onChange(addDays(date, direction * DAY_COUNT_BY_UNIT[unit]))}
    >
      <PickerButton
        mode="date"
        label={label ?? capitalizeText(formatDate(date, "short"))}
        value={date}
        onPick={onChange}
      />
    </Stepper>
  );
}
