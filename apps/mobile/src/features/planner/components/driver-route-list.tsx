import { groupBy } from "@traslia/shared/domain/collections";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, joinParts, ListRow, ServiceStateBadge, StatusBadge } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { describeAssignment } from "@/features/assignment";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import type { PlanPreview } from "../build-preview";

type Props = { preview: PlanPreview; children: ReactNode };

/** Below `children`, the whole day of each driver to whom the plan gives a service. */
export function DriverRouteList({ preview: { services, context, proposedIds }, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeTrip, describeParty } = useServiceLabels();
  const openScreen = useOpenScreen();
  const routes = useMemo(() => {
    const servicesByDriverId = groupBy(services, ({ driverId }) => driverId);
    return [...context.driversById.values()]
      .map(({ id, name }) => ({ id, name, services: servicesByDriverId.get(id) ?? [] }))
      .filter((route) => route.services.some(({ id }) => proposedIds.has(id)));
  }, [services, context, proposedIds]);

  return (
    <CardList
      items={routes}
      header={children}
      renderCard={(route) => (
        <Card isFlush title={route.name} icon="person-outline">
          {route.services.map((service) => (
            <ListRow
              key={service.id}
              title={describeTrip(service)}
              subtitle={joinParts(
                describeAssignment({ vehicleId: service.vehicleId }, context),
                describeParty(service),
              )}
              accessory={
                proposedIds.has(service.id) ? (
                  <StatusBadge tone="proposed" icon="flash" label={t("planner.proposed")} />
                ) : (
                  <ServiceStateBadge state={service.state} />
                )
              }
              onPress={() => openScreen("Service", { id: service.id })}
            />
          ))}
        </Card>
      )}
    />
  );
}
