import type { Service } from "@traslia/shared/contract/services";
import type { ReactNode } from "react";
import { Card, joinParts, ListRow, ServiceStateBadge, Touchable } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";

type Props = { service: Service; assignee: string; isSelected: boolean; onToggle: (serviceId: string) => void };

export function SelectableService({ service, assignee, isSelected, onToggle }: Props): ReactNode {
  const { describeTrip } = useServiceLabels();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onToggle(service.id)}>
      <Card isFlush>
        <ListRow
          icon={isSelected ? "checkbox" : "square-outline"}
          title={describeTrip(service)}
          subtitle={joinParts(service.passengers[0]?.name, assignee)}
          accessory={<ServiceStateBadge state={service.state} outcome={service.outcome} />}
        />
      </Card>
    </Touchable>
  );
}
