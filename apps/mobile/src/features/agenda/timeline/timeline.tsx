import type { ResourceType } from "@traslia/shared/domain/assignment/rank-candidates";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import { useEffect, useEffectEvent, useMemo, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { Card } from "@/components/ui";
import { DropRegion, type DayPlan } from "@/features/assignment";
import { TimelineGrid } from "./timeline-grid";
import { TimelineHeader } from "./timeline-header";
import { TimelineLabel } from "./timeline-label";
import { getOffsetX, HOUR_WIDTH, LABEL_WIDTH, layOutTimeline } from "./timeline-layout";
import { TimelineNotice } from "./timeline-notice";
import { TimelineTrack } from "./timeline-track";
import { useVisibleRange } from "./use-visible-range";

type Props = {
  plan: DayPlan;
  resourceType: ResourceType;
  /** Marks these services as a proposal, and disables dragging. */
  proposedIds?: ReadonlySet<string>;
};

export function Timeline({ plan, resourceType, proposedIds }: Props): ReactNode {
  const layout = useMemo(() => layOutTimeline(plan, resourceType), [plan, resourceType]);
  const scrollX = useSharedValue(0);
  const horizontalRange = useVisibleRange("x", (offset) => scrollX.set(offset));
  const verticalRange = useVisibleRange("y");
  const rows = layout.rows.filter(({ top, height }) => verticalRange.isVisible(top, height));

  const scrollToFirstOpenService = useEffectEvent(() => {
    const service =
      plan.services.find(({ id, state }) => proposedIds?.has(id) ?? !isFinishedState(state)) ?? plan.services[0];
    if (service) horizontalRange.scrollTo(getOffsetX(Date.parse(service.start), layout.startMs) - HOUR_WIDTH);
  });
  useEffect(() => scrollToFirstOpenService(), [plan.date]);

  return (
    <Card isFlush style={styles.timeline}>
      <TimelineHeader
        startMs={layout.startMs}
        hourCount={layout.hourCount}
        resourceType={resourceType}
        scrollX={scrollX}
        onScrollBy={horizontalRange.scrollBy}
      />
      <DropRegion isDisabled={proposedIds !== undefined} scrollBy={verticalRange.scrollBy}>
        <ScrollView
          {...verticalRange.scrollViewProps}
          contentContainerStyle={[styles.body, { minHeight: layout.height }]}
        >
          <View style={styles.labels}>
            {rows.map((row) => (
              <TimelineLabel key={row.resource.id} row={row} context={plan.context} />
            ))}
          </View>
          <ScrollView {...horizontalRange.scrollViewProps} tabIndex={0} contentContainerStyle={{ width: layout.width }}>
            <TimelineGrid startMs={layout.startMs} hourCount={layout.hourCount} />
            {rows.map((row) => (
              <TimelineTrack
                key={row.resource.id}
                row={row}
                context={plan.context}
                proposedIds={proposedIds}
                isVisible={horizontalRange.isVisible}
              />
            ))}
          </ScrollView>
          {rows.map(({ resource, notice }) => notice && <TimelineNotice key={resource.id} {...notice} />)}
        </ScrollView>
      </DropRegion>
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  body: { flexDirection: "row", flexGrow: 1 },
  labels: { width: LABEL_WIDTH },
});
