import type { Proposal } from "@traslia/shared/contract/plans";
import type { Service } from "@traslia/shared/contract/services";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedRows } from "@/components/paged-rows";
import { Card, joinParts, ListRow, Notice, Text } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";

type Props = { plan: Proposal; services: readonly Service[] };

/** The drafts that remain among `services`, each with the reason for which `plan` omits it. */
export function UnassignedServicesCard({ plan, services }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeTrip, describeParty } = useServiceLabels();
  const openScreen = useOpenScreen();
  const drafts = services.filter(({ state }) => state === "draft");
  const reasonsById = new Map(plan.unassignedServices.map(({ serviceId, reason }) => [serviceId, reason]));

  if (drafts.length === 0) return <Notice tone="success" message={t("planner.allCovered")} />;
  return (
    <Card
      isFlush
      title={t("planner.leftOut")}
      icon="time-outline"
      accessory={<Text variant="subheading">{drafts.length}</Text>}
    >
      <PagedRows
        items={drafts}
        renderRow={(service) => (
          <ListRow
            key={service.id}
            title={describeTrip(service)}
            subtitle={joinParts(
              describeParty({ ...service, flightNumber: null }),
              t(`planner.reasons.${reasonsById.get(service.id) ?? "NOT_IN_PLAN"}`),
            )}
            onPress={() => openScreen("Service", { id: service.id })}
          />
        )}
      />
    </Card>
  );
}
