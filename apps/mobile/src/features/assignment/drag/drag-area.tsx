import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import { evaluateCandidate } from "@traslia/shared/domain/assignment/rank-candidates";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { DeferredContent } from "@/components/ui";
import { spacing } from "@/theme/tokens";
import { assignService } from "../assign-service";
import { DragPreview } from "./drag-preview";
import { pairDragItems, useDragStore } from "./drag-store";
import { useDragGesture } from "./use-drag-gesture";

type Props = { context: AssignmentContext; children: ReactNode };

/** Within it, dropping a driver or vehicle on a service, or a service on either, assigns them. */
export function DragArea({ context, children }: Props): ReactNode {
  const pointer = useSharedValue({ x: 0, y: 0 });
  const draggedItem = useDragStore((state) => state.draggedItem);
  const gesture = useDragGesture(pointer, (source, target) => {
    const { service, resource } = pairDragItems(source, target) ?? {};
    if (service)
      assignService(
        service,
        resource ? evaluateCandidate(service, resource, context) : { driverId: null, vehicleId: null },
        context,
      );
  });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture} touchAction="auto">
        <View collapsable={false} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
      {draggedItem && (
        <DeferredContent>
          <DragPreview item={draggedItem} pointer={pointer} context={context} />
        </DeferredContent>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: spacing.md },
});
