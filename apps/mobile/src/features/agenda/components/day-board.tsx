import { memo, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DayPlan } from "@/features/assignment";
import { useScreenFrame } from "@/theme/screen-frame";
import { spacing } from "@/theme/tokens";
import type { AgendaSelection } from "../agenda-params";
import { Timeline } from "../timeline/timeline";
import { ServiceCardList } from "./service-card-list";
import { ServiceTable } from "./service-table";
import { UnassignedPanel } from "./unassigned-panel";

type Props = Pick<AgendaSelection, "view" | "filter"> & { plan: DayPlan };

export const DayBoard = memo(function DayBoard({ plan, view, filter }: Props): ReactNode {
  const { isWide } = useScreenFrame();
  const filteredPlan = useMemo(
    () => (filter ? { ...plan, services: plan.services.filter(({ state }) => state === filter) } : plan),
    [plan, filter],
  );

  if (!isWide) return <ServiceCardList key={`${plan.date} ${filter}`} plan={filteredPlan} />;
  // The timeline does not show cancelled services.
  if (view === "table" || filter === "cancelled") return <ServiceTable plan={filteredPlan} />;
  return (
    <View style={styles.board}>
      <Timeline plan={filteredPlan} resourceType={view} />
      <UnassignedPanel plan={plan} />
    </View>
  );
});

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: "row", gap: spacing.lg, paddingBottom: spacing.xxl },
});
