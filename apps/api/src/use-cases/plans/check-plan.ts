import type { PlanDetail } from "@traslia/shared/contract/plans";
import { applyProposal } from "@traslia/shared/domain/planner/apply-assignments";
import { listInfeasibleServices } from "@traslia/shared/domain/planner/list-infeasible-services";
import type { PlanRow } from "../../db/schema/plans";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { findLastAppliedPlanId, getPlan } from "../../repositories/plans";
import { getServices } from "../../repositories/services";
import { loadAssignmentContext } from "../services/load-assignment-context";

export function listPlanServiceIds({ baseline }: PlanRow): string[] {
  return baseline.map(({ serviceId }) => serviceId);
}

/** One of the plan's `services` that has changed since the proposal, or whose proposed assignment now breaks a rule. */
export async function findOutdatedService(
  context: TenantContext,
  plan: PlanRow,
  services: readonly ServiceRow[],
): Promise<{ id: string } | undefined> {
  const versionsById = new Map(plan.baseline.map(({ serviceId, version }) => [serviceId, version]));
  const changedService = services.find(({ id, version }) => version !== versionsById.get(id));
  if (changedService) return changedService;

  const plannedServices = applyProposal(services, plan);
  return listInfeasibleServices(plannedServices, plan.date, await loadAssignmentContext(context, plannedServices))[0];
}

export async function getPlanDetail(context: TenantContext, id: string): Promise<PlanDetail> {
  const plan = await getPlan(context, id);
  const services = plan.state === "proposed" ? await getServices(context, listPlanServiceIds(plan)) : [];
  return {
    ...plan,
    isOutdated: (await findOutdatedService(context, plan, services)) !== undefined,
    lastAppliedPlanId: await findLastAppliedPlanId(context, plan.date),
  };
}
