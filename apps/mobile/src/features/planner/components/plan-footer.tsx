import { planEndpoints, type PlanDetail } from "@traslia/shared/contract/plans";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Notice, Row, Text } from "@/components/ui";
import { runReportingFailure, useAction } from "@/hooks/use-action";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { mutateApi } from "@/services/api/call-api";
import { showToast } from "@/store/feedback-store";
import { useScreenFrame } from "@/theme/screen-frame";
import { undoPlan } from "../undo-plan";

type Props = { plan: PlanDetail; onReplan: () => void };

export function PlanFooter({ plan: { id, date, assignments, isOutdated }, onReplan }: Props): ReactNode {
  const { t } = useTranslation();
  const { name: screenName, isSidePanel } = useScreenFrame();
  const openScreen = useOpenScreen();
  const apply = useAction(async () => {
    await mutateApi(planEndpoints.apply, { params: { id } });
    openScreen("Agenda", { date });
    showToast(t("planner.applied", { count: assignments.length }), {
      label: t("common.undo"),
      onPress: () => void runReportingFailure(screenName, () => undoPlan(id)),
    });
  });
  const canApply = !isOutdated && assignments.length > 0;

  return (
    <>
      {isOutdated && <Notice tone="warning" message={t("planner.outdated")} />}
      <Row>
        {isSidePanel && (
          <Text variant="detail" style={styles.flexible}>
            {t("planner.reviewHint")}
          </Text>
        )}
        <Button
          variant={canApply ? "secondary" : "primary"}
          icon="refresh"
          isIconOnly={canApply && !isSidePanel}
          label={t("planner.replan")}
          onPress={onReplan}
          style={!canApply && !isSidePanel && styles.flexible}
        />
        {canApply && (
          <Button
            variant="primary"
            icon="checkmark"
            label={t("planner.apply")}
            isLoading={apply.isPending}
            onPress={apply.run}
            style={!isSidePanel && styles.flexible}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
