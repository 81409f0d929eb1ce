import { listResources, type ResourceType } from "@traslia/shared/domain/assignment/rank-candidates";
import { groupBy } from "@traslia/shared/domain/collections";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, joinParts, ListRow } from "@/components/ui";
import { describeResource } from "@/features/assignment";
import { ResourceStatusBadge } from "@/features/fleet";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { DayOverview } from "../hooks/use-day-overview";

const MAX_ROW_COUNT = 15;

const VIEW_BY_TYPE = {
  driver: { icon: "people-outline", recordScreen: "Driver", listScreen: "Drivers" },
  vehicle: { icon: "car-outline", recordScreen: "Vehicle", listScreen: "Vehicles" },
} as const;

type Props = { type: ResourceType; overview: DayOverview };

export function ResourceStatusCard({ type, overview: { services, fleet } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { describeRoute } = useServiceLabels();
  const openScreen = useOpenScreen();
  const { icon, recordScreen, listScreen } = VIEW_BY_TYPE[type];
  const resources = listResources(type, fleet).filter((resource) => resource.active);
  const openServicesById = groupBy(
    services.filter(({ state }) => OPEN_STATES.includes(state)),
    (service) => service[`${type}Id`],
  );

  function describeActivity(resourceId: string): string {
    const openServices = openServicesById.get(resourceId) ?? [];
    const startedService = openServices.find(({ state }) => state === "started");
    if (startedService) return describeRoute(startedService);
    return openServices[0]
      ? t("dashboard.nextAt", { time: formatTime(openServices[0].start) })
      : t("dashboard.noOpenServices");
  }

  if (resources.length === 0) return null;
  return (
    <Card isFlush title={t(`fleet.${type}s.title`)} icon={icon}>
      {resources.slice(0, MAX_ROW_COUNT).map((resource) => (
        <ListRow
          key={resource.id}
          title={describeResource({ type, id: resource.id }, fleet)}
          subtitle={joinParts("model" in resource && resource.model, describeActivity(resource.id))}
          accessory={<ResourceStatusBadge resource={resource} />}
          onPress={() => openScreen(recordScreen, { id: resource.id })}
        />
      ))}
      {resources.length > MAX_ROW_COUNT && (
        <ListRow title={t("dashboard.showAll", { total: resources.length })} onPress={() => openScreen(listScreen)} />
      )}
    </Card>
  );
}
