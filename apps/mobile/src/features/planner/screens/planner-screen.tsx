import { planEndpoints } from "@traslia/shared/contract/plans";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { OperationProgress } from "@/components/operation-progress";
import { Button, EmptyState, Screen, SegmentedControl } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-now";
import { useOperation } from "@/hooks/use-operation";
import { useSetParams } from "@/navigation/use-set-params";
import { useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";
import { AppliedPlanNotice } from "../components/applied-plan-notice";
import { PlanFooter } from "../components/plan-footer";
import { PlanReview } from "../components/plan-review";
import { plannerParamsSchema, type PlannerParams } from "../planner-params";

export function PlannerScreen(params: PlannerParams): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { title, isSidePanel } = useScreenFrame();
  const setParams = useSetParams<PlannerParams>();
  const today = useToday();
  const { date: requestedDate = today, planId = "" } = plannerParamsSchema.parse(params);
  const query = useApiQuery(planEndpoints.get, { params: { id: planId } }, { enabled: planId !== "" });
  const date = query.data?.date ?? requestedDate;

  const operation = useOperation(planEndpoints.create);
  const planning = useAction(async (replanUnconfirmed: boolean) => {
    const result = await operation.run({ body: { id: randomUUID(), date, replanUnconfirmed } });
    if (result) setParams({ planId: result.id });
  });
  const plan = planning.isPending ? undefined : query.data;
  const requestPlan = (): void => planning.run(plan?.replanUnconfirmed ?? false);

  const startPlanning = useEffectEvent(() => {
    if (!planId) requestPlan();
    return operation.cancel;
  });
  useEffect(() => startPlanning(), []);

  const scopeControl = plan?.state === "proposed" && (
    <SegmentedControl
      label={t("planner.scope")}
      options={[
        { value: false, label: t("planner.unassignedOnly") },
        { value: true, label: t("planner.unconfirmedToo") },
      ]}
      value={plan.replanUnconfirmed}
      onChange={planning.run}
    />
  );
  const introduction = (
    <EmptyState
      icon="flash-outline"
      title={t(planning.isPending ? "planner.searching" : "planner.introductionTitle")}
      message={t("planner.introduction")}
      action={!planning.isPending && <Button variant="primary" label={t("planner.propose")} onPress={requestPlan} />}
    />
  );

  function renderFooter(): ReactNode {
    if (planning.isPending) return <OperationProgress operation={operation} label={t("planner.progress")} />;
    const hasContent = plan?.state === "proposed" && plan.assignments.length + plan.unassignedServices.length > 0;
    return hasContent && <PlanFooter plan={plan} onReplan={requestPlan} />;
  }

  return (
    <Screen
      hasOwnScroll
      title={title}
      subtitle={capitalizeText(formatDate(date, "long"))}
      actions={isSidePanel && scopeControl}
      footer={renderFooter()}
    >
      {!isSidePanel && scopeControl}
      {plan?.lastAppliedPlanId && (
        <AppliedPlanNotice planId={plan.lastAppliedPlanId} onUndone={() => setParams({ date, planId: undefined })} />
      )}
      {planning.isPending || !planId ? (
        introduction
      ) : (
        <QueryBoundary query={query}>
          {(data) => (data.state === "proposed" ? <PlanReview plan={data} /> : introduction)}
        </QueryBoundary>
      )}
    </Screen>
  );
}
