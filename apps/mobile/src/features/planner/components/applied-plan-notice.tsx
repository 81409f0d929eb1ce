import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { requestConfirmation } from "@/store/feedback-store";
import { undoPlan } from "../undo-plan";

type Props = { planId: string; onUndone: () => void };

export function AppliedPlanNotice({ planId, onUndone }: Props): ReactNode {
  const { t } = useTranslation();
  const undo = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("planner.undoTitle"),
      message: t("planner.undoMessage"),
      confirmLabel: t("planner.undoConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoPlan(planId);
    onUndone();
  });
  return (
    <Notice
      tone="success"
      message={t("planner.hasAppliedPlan")}
      action={<Button label={t("planner.undo")} isLoading={undo.isPending} onPress={undo.run} />}
    />
  );
}
