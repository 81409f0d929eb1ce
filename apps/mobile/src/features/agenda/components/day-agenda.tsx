import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { QueryBoundary } from "@/components/feedback";
import { Button, DeferredContent, EmptyState, Row, SegmentedControl } from "@/components/ui";
import { DragArea, useDayPlan, type DayPlan } from "@/features/assignment";
import { NewServiceButton } from "@/features/services";
import { useScreenFrame } from "@/theme/screen-frame";
import { spacing } from "@/theme/tokens";
import { DayBoard } from "./day-board";
import type { SelectionProps } from "./period-controls";
import { ResourceTray } from "./resource-tray";
import { StateCounts } from "./state-counts";

export function DayAgenda({ selection: { date, view, filter }, onChange }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenFrame();
  const [isTrayOpen, setTrayOpen] = useState(false);
  const viewOptions = (["driver", "vehicle", "table"] as const).map((value) => ({
    value,
    label: t(`agenda.views.${value}`),
  }));

  function renderPlan(plan: DayPlan): ReactNode {
    if (plan.services.length === 0) {
      return (
        <EmptyState
          icon="calendar-outline"
          title={t("agenda.emptyTitle")}
          message={t("agenda.emptyMessage")}
          action={<NewServiceButton date={date} />}
        />
      );
    }
    return (
      <DragArea context={plan.context}>
        <Row style={styles.toolbar}>
          <StateCounts
            services={plan.services}
            filter={filter}
            onChange={(nextFilter) => onChange({ filter: nextFilter })}
          />
          {isWide && (
            <SegmentedControl
              label={t("agenda.view")}
              options={viewOptions}
              value={view}
              onChange={(nextView) => onChange({ view: nextView })}
            />
          )}
          <Button
            variant={isTrayOpen ? "primary" : "secondary"}
            icon="move-outline"
            isIconOnly={!isWide}
            label={t("agenda.dragToAssign")}
            onPress={() => setTrayOpen(!isTrayOpen)}
          />
        </Row>
        {isTrayOpen && <ResourceTray context={plan.context} />}
        <DeferredContent>
          <DayBoard plan={plan} view={view} filter={filter} />
        </DeferredContent>
      </DragArea>
    );
  }

  return <QueryBoundary query={useDayPlan(date)}>{renderPlan}</QueryBoundary>;
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -spacing.xs },
});
