import { getEndOfDay } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import { DayList } from "../components/day-list";
import { ScheduleBoundary } from "../components/schedule-boundary";
import { useOwnServices } from "../hooks/use-own-services";
import { needsConfirmation } from "../service-predicates";

export function UpcomingScreen(): ReactNode {
  const { t } = useTranslation();
  const endOfToday = getEndOfDay(useToday(), useFormatter().timeZone);
  const services = (useOwnServices().data ?? []).filter(({ start }) => start >= endOfToday);
  const unconfirmedCount = services.filter(needsConfirmation).length;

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
