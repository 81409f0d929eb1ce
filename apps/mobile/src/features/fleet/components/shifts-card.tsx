import type { Driver } from "@traslia/shared/contract/drivers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, DetailRow, ListRow } from "@/components/ui";
import { useWeekdays } from "@/hooks/use-weekdays";
import { useOpenScreen } from "@/navigation/use-open-screen";

type Props = { driver: Driver };

export function ShiftsCard({ driver: { id, shifts } }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const weekdays = useWeekdays();
  const describeDay = (weekday: number): string =>
    shifts
      .filter((shift) => shift.weekday === weekday)
      .map(({ startTime, endTime }) => `${startTime} – ${endTime}`)
      .sort()
      .join(", ");

  return (
    <Card isFlush title={t("availability.shifts")} icon="time-outline">
      {shifts.length > 0 &&
        weekdays.map(({ weekday, name }) => (
          <DetailRow key={weekday} label={name} value={describeDay(weekday) || t("availability.restDay")} />
        ))}
      <ListRow
        title={t("availability.editShifts")}
        subtitle={shifts.length === 0 ? t("availability.noShifts") : null}
        onPress={() => openScreen("Shifts", { id })}
      />
    </Card>
  );
}
