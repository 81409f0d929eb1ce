import type { PlanDetail } from "@traslia/shared/contract/plans";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QueryBoundary } from "@/components/feedback";
import { EmptyState } from "@/components/ui";
import { Timeline } from "@/features/agenda";
import { useDayPlan } from "@/features/assignment";
import { useScreenFrame } from "@/theme/screen-frame";
import { spacing } from "@/theme/tokens";
import { buildPreview, type PlanPreview } from "../build-preview";
import { DriverRouteList } from "./driver-route-list";
import { PlanMetrics } from "./plan-metrics";
import { UnassignedServicesCard } from "./unassigned-services-card";

type Props = { plan: PlanDetail };

/** The proposal on the timeline of a desktop, or as a list per driver on a phone. */
export function PlanReview({ plan }: Props): ReactNode {
  const { t } = useTranslation();
  const { isSidePanel } = useScreenFrame();
  const dayQuery = useDayPlan(plan.date);
  const data = useMemo(() => dayQuery.data && buildPreview(dayQuery.data, plan), [dayQuery.data, plan]);

  if (plan.assignments.length + plan.unassignedServices.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t("planner.emptyTitle")}
        message={t(plan.replanUnconfirmed ? "planner.emptyReplanMessage" : "planner.emptyMessage")}
      />
    );
  }

  function renderPreview(preview: PlanPreview): ReactNode {
    const routeList = (
      <DriverRouteList preview={preview}>
        <PlanMetrics plan={plan} />
        <UnassignedServicesCard plan={plan} services={preview.services} />
      </DriverRouteList>
    );
    if (!isSidePanel) return routeList;
    return (
      <View style={styles.board}>
        <Timeline plan={preview} resourceType="driver" proposedIds={preview.proposedIds} />
        <View style={styles.sidebar}>{routeList}</View>
      </View>
    );
  }

  return <QueryBoundary query={{ ...dayQuery, data }}>{renderPreview}</QueryBoundary>;
}

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: "row", gap: spacing.lg, paddingBottom: spacing.lg },
  sidebar: { width: 360 },
});
