import type { TenantContext } from "@traslia/api/db/tenant-context";
import { savePlan } from "@traslia/api/use-cases/plans/create-plan";
import { loadPlannerInput } from "@traslia/api/use-cases/plans/load-planner-input";
import { planDay } from "@traslia/shared/domain/planner/plan-day";

/** A proposal for `date` that has not been applied. */
export async function loadDemoPlan(context: TenantContext, date: string): Promise<void> {
  const request = { date, seed: 1, replanUnconfirmed: false };
  const { input, baseline } = await loadPlannerInput(context, request);
  await savePlan(context, request, baseline, planDay(input));
}
