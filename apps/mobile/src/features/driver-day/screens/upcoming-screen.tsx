import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";
import { DayList } from "../components/day-list";
import { ScheduleBoundary } from "../components/schedule-boundary";
import { useUnconfirmedUpcomingCount, useUpcomingServices } from "../hooks/use-upcoming-services";

export function UpcomingScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useUpcomingServices();
  const unconfirmedCount = useUnconfirmedUpcomingCount();

  return (
    <Screen
      hasOwnScroll
      title={t("driverDay.upcoming")}
      subtitle={unconfirmedCount > 0 ? t("driverDay.unconfirmed", { count: unconfirmedCount }) : undefined}
    >
      <ScheduleBoundary>
        {() =>
          services.length > 0 ? (
            <DayList services={services} />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t("driverDay.noUpcoming")}
              message={t("driverDay.emptyMessage")}
            />
          )
        }
      </ScheduleBoundary>
    </Screen>
  );
}
