import { addMonths } from "@traslia/shared/domain/time/month";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import { useFormatter } from "@/services/i18n/use-formatter";
import { Stepper, Text } from "../ui";

type Props = {
  /** `YYYY-MM`, or any date of the month. */
  month: string;
  /** Replaces the month's name. */
  label?: string;
  onChange: (month: string) => void;
};

export function MonthStepper({ month, label, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Stepper
      isFlexible
      previousLabel={t("period.previousMonth")}
      nextLabel={t("period.nextMonth")}
      onStep={(direction) => onChange(addMonths(month, direction))}
    >
      <Text aria-live="polite" variant="strong">
        {label ?? capitalizeText(formatDate(month, "month"))}
      </Text>
    </Stepper>
  );
}
