import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import { evaluateCandidate } from "@traslia/shared/domain/assignment/rank-candidates";
import { useLayoutEffect, useRef, useState, type ComponentRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Row, Text } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { colors, radii, shadows, spacing } from "@/theme/tokens";
import { CandidateBadge } from "../components/candidate-badge";
import { IssueNotices } from "../components/issue-notices";
import { describeResource } from "../describe-assignment";
import { pairDragItems, useDragStore, type DragItem } from "./drag-store";
import type { Point } from "./drop-targets";

const PREVIEW_WIDTH = 260;
const POINTER_CLEARANCE = 24;

type Props = { item: DragItem; pointer: SharedValue<Point>; context: AssignmentContext };

/** Follows above the pointer and shows what a drop on the hovered target would cause. */
export function DragPreview({ item, pointer, context }: Props): ReactNode {
  const { describeTrip } = useServiceLabels();
  const hoveredTarget = useDragStore((state) => state.hoveredTarget);
  const overlayRef = useRef<ComponentRef<typeof View>>(null);
  const [overlay, setOverlay] = useState({ left: 0, bottom: 0, width: 0 });

  useLayoutEffect(
    () =>
      overlayRef.current?.measure((_x, _y, width, height, left, top) =>
        setOverlay({ left, bottom: top + height, width }),
      ),
    [],
  );

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    const translateX = Math.min(Math.max(x - overlay.left - PREVIEW_WIDTH / 2, 0), overlay.width - PREVIEW_WIDTH);
    return {
      opacity: overlay.width > 0 ? 1 : 0,
      transform: [{ translateX }, { translateY: y - overlay.bottom - POINTER_CLEARANCE }],
    };
  });

  const pair = hoveredTarget && pairDragItems(item, hoveredTarget.item);
  const candidate = pair?.resource && evaluateCandidate(pair.service, pair.resource, context);
  return (
    <View ref={overlayRef} collapsable={false} style={styles.overlay}>
      <Animated.View style={[styles.preview, positionStyle]}>
        <Row isWrapping>
          <Text variant="strong">
            {item.service ? describeTrip(item.service) : item.resource && describeResource(item.resource, context)}
          </Text>
          {candidate?.issues.length === 0 && <CandidateBadge candidate={candidate} />}
        </Row>
        {candidate && <IssueNotices issues={candidate.issues} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
  preview: {
    position: "absolute",
    bottom: 0,
    gap: spacing.xs,
    width: PREVIEW_WIDTH,
    padding: spacing.md,
    backgroundColor: colors.card,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.md,
    boxShadow: shadows.overlay,
  },
});
