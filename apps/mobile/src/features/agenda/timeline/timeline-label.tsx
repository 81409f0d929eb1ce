import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import { evaluateCandidate } from "@traslia/shared/domain/assignment/rank-candidates";
import { memo, useDeferredValue, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text, Touchable } from "@/components/ui";
import {
  CandidateBadge,
  describeAssignment,
  describeResource,
  DragItemView,
  useDragStore,
} from "@/features/assignment";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { colors, spacing } from "@/theme/tokens";
import type { TimelineRow } from "./timeline-layout";

type Props = { row: TimelineRow; context: AssignmentContext };

/** A row's driver or vehicle. While a service is dragged, it shows whether the service fits. */
export const TimelineLabel = memo(function TimelineLabel({
  row: { resource, top, height, blocks },
  context,
}: Props): ReactNode {
  const openScreen = useOpenScreen();
  const draggedService = useDeferredValue(useDragStore((state) => state.draggedItem?.service));
  const driver = context.driversById.get(resource.id);

  return (
    <DragItemView isSource isTarget item={{ resource }} style={[styles.label, { top, height }]}>
      <Touchable onPress={() => openScreen(driver ? "Driver" : "Vehicle", { id: resource.id })} style={styles.content}>
        <Text variant="strong" numberOfLines={1} style={styles.text}>
          {describeResource(resource, context)}
        </Text>
        {draggedService ? (
          <CandidateBadge candidate={evaluateCandidate(draggedService, resource, context)} />
        ) : (
          <Text variant="detail" numberOfLines={1} style={styles.text}>
            {driver
              ? describeAssignment({ vehicleId: blocks.at(-1)?.service.vehicleId ?? driver.defaultVehicleId }, context)
              : context.vehiclesById.get(resource.id)?.model}
          </Text>
        )}
      </Touchable>
    </DragItemView>
  );
});

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  content: {
    flex: 1,
    alignItems: "flex-start",
    justifyContent: "center",
    paddingLeft: spacing.lg,
    backgroundColor: colors.card,
  },
  text: { maxWidth: "100%" },
});
