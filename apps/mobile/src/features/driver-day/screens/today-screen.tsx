import type { DriverService } from "@traslia/shared/contract/services";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import { getLocalDate, getLocalTime } from "@traslia/shared/domain/time/local-time";
import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Button, EmptyState, joinParts, Screen, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useSessionUser } from "@/store/session-store";
import { DriverServiceCard } from "../components/driver-service-card";
import { DriverServiceRow } from "../components/driver-service-row";
import { useOwnServices } from "../hooks/use-own-services";

/** Tomorrow's services that start before this time belong to tonight's work. */
const NIGHT_END_TIME = "06:00";

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { timeZone, formatDate } = useFormatter();
  const user = useSessionUser();
  const today = useToday();
  const query = useOwnServices();
  const [selectedId, setSelectedId] = useState<string>();

  function renderServices(ownServices: DriverService[]): ReactNode {
    const isTomorrow = ({ start }: DriverService): boolean => getLocalDate(start, timeZone) > today;
    const services = ownServices.filter(
      (service) => !isTomorrow(service) || getLocalTime(service.start, timeZone) < NIGHT_END_TIME,
    );
    if (services.length === 0)
      return <EmptyState icon="cafe-outline" title={t("driverDay.emptyTitle")} message={t("driverDay.emptyMessage")} />;

    const firstOfTomorrow = services.find(isTomorrow);
    const expandedService =
      services.find(({ id }) => id === selectedId) ??
      services.find(({ state }) => state === "started") ??
      services.find(({ state }) => OPEN_STATES.includes(state));
    return services.map((service) => (
      <Fragment key={service.id}>
        {service === firstOfTomorrow && <Text variant="heading">{t("common.tomorrow")}</Text>}
        {service === expandedService ? (
          <DriverServiceCard service={service} />
        ) : (
          <DriverServiceRow service={service} onPress={() => setSelectedId(service.id)} />
        )}
      </Fragment>
    ));
  }

  return (
    <Screen
      title={t("common.today")}
      subtitle={joinParts(user.name, formatDate(today, "long"))}
      actions={<Button isIconOnly icon="refresh" label={t("common.refresh")} onPress={() => void query.refetch()} />}
    >
      <QueryBoundary query={query}>{renderServices}</QueryBoundary>
    </Screen>
  );
}
