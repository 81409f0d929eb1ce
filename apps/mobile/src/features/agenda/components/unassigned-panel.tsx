import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, EmptyState, Text } from "@/components/ui";
import { DragItemView, DropRegion, type DayPlan } from "@/features/assignment";
import { spacing } from "@/theme/tokens";
import { ServiceCardList } from "./service-card-list";

const UNASSIGNED_ITEM = { resource: null };

type Props = { plan: DayPlan };

/** Dropping a service here removes its driver and vehicle. */
export function UnassignedPanel({ plan }: Props): ReactNode {
  const { t } = useTranslation();
  const draftPlan = useMemo(
    () => ({ ...plan, services: plan.services.filter(({ state }) => state === "draft") }),
    [plan],
  );
  const draftCount = draftPlan.services.length;

  return (
    <Card
      isFlush
      title={t("services.states.draft")}
      icon="time-outline"
      accessory={<Text variant="subheading">{draftCount}</Text>}
      style={styles.panel}
    >
      <DropRegion>
        <DragItemView isTarget item={UNASSIGNED_ITEM} style={styles.content}>
          {draftCount > 0 ? (
            <ServiceCardList key={plan.date} plan={draftPlan} />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t("agenda.allAssigned")}
              message={t("agenda.unassignHint")}
            />
          )}
        </DragItemView>
      </DropRegion>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { width: "31%", minWidth: 300, maxWidth: 400 },
  content: { flex: 1, paddingTop: spacing.md, paddingHorizontal: spacing.md },
});
