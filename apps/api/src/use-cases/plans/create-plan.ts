import { planEndpoints, type PlanRequest, type Proposal } from "@traslia/shared/contract/plans";
import { addMilliseconds, DAY_MS } from "@traslia/shared/domain/time/clock";
import type { PlanRow } from "../../db/schema/plans";
import type { TenantContext } from "../../db/tenant-context";
import { deletePlansBefore, insertPlan } from "../../repositories/plans";
import { runInWorker } from "../../workers/run-in-worker";
import { defineOperation } from "../operations/define-operation";
import { loadPlannerInput } from "./load-planner-input";

const RETENTION_MS = 30 * DAY_MS;

export async function savePlan(
  context: TenantContext,
  request: PlanRequest,
  baseline: PlanRow["baseline"],
  proposal: Proposal,
): Promise<PlanRow> {
  await deletePlansBefore(context, addMilliseconds(context.now, -RETENTION_MS));
  const assignedIds = new Set(proposal.assignments.map(({ serviceId }) => serviceId));
  return insertPlan(context, {
    ...request,
    ...proposal,
    // A draft that is left out does not change.
    baseline: baseline.filter(
      ({ serviceId, driverId, vehicleId }) => assignedIds.has(serviceId) || (driverId && vehicleId),
    ),
  });
}

export const planOperation = defineOperation(planEndpoints.create, {
  async run({ companyId, runInTransaction, signal, reportProgress }, { body }) {
    const { input, baseline } = await runInTransaction((context) => loadPlannerInput(context, body));
    const proposal = await runInWorker(companyId, "planDay", input, signal, reportProgress);
    return runInTransaction((context) => savePlan(context, body, baseline, proposal));
  },
});
