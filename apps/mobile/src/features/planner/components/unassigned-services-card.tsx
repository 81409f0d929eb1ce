import type { Proposal } from "@traslia/shared/contract/plans";
import type { Service } from "@traslia/shared/contract/services";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, joinParts, ListRow, Notice, Text } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";

const PAGE_SIZE = 8;

type Props = { plan: Proposal; services: readonly Service[] };

/** The drafts that remain among `services`, each with the reason for which `plan` leaves it out. */
export function UnassignedServicesCard({ plan, services }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeTrip, describeParty } = useServiceLabels();
  const openScreen = useOpenScreen();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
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
      {drafts.slice(0, visibleCount).map((service) => (
        <ListRow
          key={service.id}
          title={describeTrip(service)}
          subtitle={joinParts(
            describeParty({ ...service, flightNumber: null }),
            t(`planner.reasons.${reasonsById.get(service.id) ?? "NOT_IN_PLAN"}`),
          )}
          onPress={() => openScreen("Service", { id: service.id })}
        />
      ))}
      {drafts.length > visibleCount && (
        <Button variant="plain" label={t("planner.showMore")} onPress={() => setVisibleCount(visibleCount * 4)} />
      )}
    </Card>
  );
}
