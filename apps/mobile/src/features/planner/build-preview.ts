import type { PlanDetail } from "@traslia/shared/contract/plans";
import { buildSchedule, listScheduledServices } from "@traslia/shared/domain/assignment/schedule";
import { applyProposal } from "@traslia/shared/domain/planner/apply-assignments";
import type { DayPlan } from "@/features/assignment";

export type PlanPreview = DayPlan & { proposedIds: ReadonlySet<string> };

/** The day as it would be with `plan` applied. */
export function buildPreview({ date, services, context }: DayPlan, plan: PlanDetail): PlanPreview {
  const scheduledServices = listScheduledServices(context.schedule);
  const activeServices = services.filter(({ state }) => state !== "cancelled");
  return {
    date,
    services: applyProposal(activeServices, plan),
    context: { ...context, schedule: buildSchedule(applyProposal(scheduledServices, plan)) },
    proposedIds: new Set(plan.assignments.map(({ serviceId }) => serviceId)),
  };
}
