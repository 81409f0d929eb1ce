import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, ListRow } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useUnconfirmedUpcomingCount, useUpcomingServices } from "../hooks/use-upcoming-services";
import { isOpenService } from "../service-predicates";

/** Tells a driver who has nothing left today when their work resumes. */
export function NextDayCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const openScreen = useOpenScreen();
  const count = useUnconfirmedUpcomingCount();
  const start = useUpcomingServices().find(isOpenService)?.start;
  if (!start) return null;

  return (
    <Card isFlush>
      <ListRow
        icon="calendar-outline"
        title={t("driverDay.nextService", { date: formatDate(start, "short"), time: formatTime(start) })}
        subtitle={count > 0 ? t("driverDay.unconfirmed", { count }) : undefined}
        onPress={() => openScreen("Upcoming")}
      />
    </Card>
  );
}
