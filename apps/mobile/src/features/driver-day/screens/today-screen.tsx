import { capitalizeText } from "@traslia/shared/domain/formatter";
import { addDays, getLocalDate } from "@traslia/shared/domain/time/local-time";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, joinParts, Screen, Text } from "@/components/ui";
import { NotificationPrompt } from "@/features/alerts";
import { SharingNotice } from "@/features/location-sharing";
import { useAction } from "@/hooks/use-action";
import { useNowMs, useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { OwnService } from "@/services/outbox/apply-entries";
import { sendOutbox } from "@/services/outbox/send-outbox";
import { useSessionUser } from "@/store/session-store";
import { DriverServiceCard } from "../components/driver-service-card";
import { DriverServiceRow } from "../components/driver-service-row";
import { NextDayCard } from "../components/next-day-card";
import { OwnRecordsCard } from "../components/own-records-card";
import { ScheduleBoundary } from "../components/schedule-boundary";
import { UnlistedReviews } from "../components/unlisted-reviews";
import { useOwnServices } from "../hooks/use-own-services";
import { findCurrentService, listTodayServices } from "../select-services";
import { isOpenService } from "../service-predicates";

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { timeZone, formatDate } = useFormatter();
  const user = useSessionUser();
  const today = useToday();
  const nowMs = useNowMs();
  const { refetch } = useOwnServices();
  const refresh = useAction(() => Promise.all([sendOutbox(), refetch()]));

  function describeDate(date: string): string {
    if (date === today) return t("common.today");
    return date === addDays(today, 1) ? t("common.tomorrow") : capitalizeText(formatDate(date, "long"));
  }

  function renderServices(ownServices: OwnService[]): ReactNode {
    const services = listTodayServices(ownServices, today, timeZone);
    const dates = services.map(({ start }) => getLocalDate(start, timeZone));
    const currentService = findCurrentService(services, nowMs);
    return (
      <>
        <UnlistedReviews listedServices={services} />
        {services.length === 0 && (
          <EmptyState icon="cafe-outline" title={t("driverDay.emptyTitle")} message={t("driverDay.emptyMessage")} />
        )}
        {services.map((service, index) => (
          <Fragment key={service.id}>
            {dates[index] !== (dates[index - 1] ?? today) && (
              <Text variant="heading">{describeDate(dates[index]!)}</Text>
            )}
            {service === currentService ? (
              <DriverServiceCard service={service} />
            ) : (
              <DriverServiceRow service={service} />
            )}
            {service === currentService && service.state === "started" && <OwnRecordsCard service={service} />}
          </Fragment>
        ))}
        {!services.some(isOpenService) && <NextDayCard />}
      </>
    );
  }

  return (
    <Screen
      title={t("common.today")}
      subtitle={joinParts(user.name, formatDate(today, "long"))}
      actions={
        <Button
          isIconOnly
          icon="refresh"
          label={t("common.refresh")}
          isLoading={refresh.isPending}
          onPress={refresh.run}
        />
      }
    >
      <SharingNotice />
      <ScheduleBoundary>{renderServices}</ScheduleBoundary>
      <NotificationPrompt />
    </Screen>
  );
}
