import { checkAssignment, type AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeResource, DragItemView, getIssueLabel } from "@/features/assignment";
import { useFormatter } from "@/services/i18n/use-formatter";
import { colors } from "@/theme/tokens";
import { ServiceBlock } from "../components/service-block";
import type { TimelineRow } from "./timeline-layout";

type Props = {
  row: TimelineRow;
  context: AssignmentContext;
  proposedIds?: ReadonlySet<string>;
  isVisible: (left: number, width: number) => boolean;
};

export const TimelineTrack = memo(function TimelineTrack({
  row: { resource, top, height, blocks },
  context,
  proposedIds,
  isVisible,
}: Props): ReactNode {
  const formatter = useFormatter();
  return (
    <DragItemView isTarget item={{ resource }} style={[styles.track, { top, height }]}>
      <View role="group" aria-label={describeResource(resource, context)} style={StyleSheet.absoluteFill}>
        {blocks
          .filter(({ left, width }) => isVisible(left, width))
          .map(({ service, ...position }) => {
            const [issue] = checkAssignment(service, context);
            return (
              <DragItemView key={service.id} isSource isTarget item={{ service }} style={[styles.block, position]}>
                <ServiceBlock
                  service={service}
                  isProposed={proposedIds?.has(service.id)}
                  warningLabel={issue && getIssueLabel(issue, formatter)}
                />
              </DragItemView>
            );
          })}
      </View>
    </DragItemView>
  );
});

const styles = StyleSheet.create({
  track: { position: "absolute", left: 0, right: 0, borderBottomWidth: 1, borderColor: colors.border },
  block: { position: "absolute", paddingRight: 2 },
});
