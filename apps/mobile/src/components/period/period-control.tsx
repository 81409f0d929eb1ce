import { getMonthPeriod, type Period } from "@traslia/shared/domain/time/month";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/services/i18n/use-formatter";
import { Button, Row } from "../ui";
import { formatPeriod } from "./format-period";
import { MonthStepper } from "./month-stepper";
import { PeriodDialog } from "./period-dialog";

type Props = { period: Period; onChange: (period: Period) => void };

/** Steps through calendar months, or opens a dialog for any other range of dates. */
export function PeriodControl({ period, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isChoosing, setChoosing] = useState(false);

  function selectPeriod(nextPeriod: Period): void {
    setChoosing(false);
    onChange(nextPeriod);
  }

  return (
    <Row isWrapping>
      <MonthStepper
        month={period.to}
        label={formatPeriod(period, formatter)}
        onChange={(month) => onChange(getMonthPeriod(month))}
      />
      <Button isIconOnly icon="calendar-outline" label={t("period.choose")} onPress={() => setChoosing(true)} />
      {isChoosing && <PeriodDialog period={period} onSelect={selectPeriod} onDismiss={() => setChoosing(false)} />}
    </Row>
  );
}
