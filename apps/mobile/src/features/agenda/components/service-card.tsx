import type { Service } from "@traslia/shared/contract/services";
import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import { memo, type ReactNode } from "react";
import { Card, ListRow } from "@/components/ui";
import { describeAssignment, DragItemView } from "@/features/assignment";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useScreenFrame } from "@/theme/screen-frame";
import { ServiceBadges } from "./service-badges";

type Props = {
  service: Service;
  context: AssignmentContext;
  /** Without it, a press opens the service. */
  onExpand?: (serviceId: string) => void;
};

export const ServiceCard = memo(function ServiceCard({ service, context, onExpand }: Props): ReactNode {
  const { describeTrip, describeParty } = useServiceLabels();
  const { isWide } = useScreenFrame();
  const openScreen = useOpenScreen();
  return (
    <DragItemView isTarget isSource={isWide} item={{ service }}>
      <Card isFlush>
        <ListRow
          title={describeTrip(service)}
          subtitle={describeAssignment(service, context) || describeParty(service)}
          accessory={
            (!isWide || service.declineReason !== null) && <ServiceBadges service={service} context={context} />
          }
          onPress={() => (onExpand ? onExpand(service.id) : openScreen("Service", { id: service.id }))}
        />
      </Card>
    </DragItemView>
  );
});
