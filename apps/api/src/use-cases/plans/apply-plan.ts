import { indexById } from "@traslia/shared/domain/collections";
import { DomainError } from "@traslia/shared/domain/errors";
import { hasAssignment } from "@traslia/shared/domain/services/former-assignments";
import { isPlannedState } from "@traslia/shared/domain/services/service-states";
import type { PlanRow } from "../../db/schema/plans";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { acquireCompanyLock } from "../../repositories/core/company-lock";
import { getPlan, updatePlanState } from "../../repositories/plans";
import { lockServices } from "../../repositories/services";
import { editServices } from "../services/edit-services";
import { findOutdatedService, listPlanServiceIds } from "./check-plan";

type Assignment = Pick<ServiceRow, "driverId" | "vehicleId">;
type PlanItem = { service: ServiceRow; previous: Assignment; proposed: Assignment };

/** One plan at a time: plans of adjacent days share no service, but can conflict. */
async function lockPlan(context: TenantContext, id: string): Promise<PlanRow> {
  await acquireCompanyLock(context, "plans");
  return getPlan(context, id);
}

async function lockPlanItems(context: TenantContext, plan: PlanRow): Promise<PlanItem[]> {
  const servicesById = indexById(await lockServices(context, listPlanServiceIds(plan)));
  const proposedById = new Map(plan.assignments.map(({ serviceId, ...assignment }) => [serviceId, assignment]));
  return plan.baseline.map(({ serviceId, driverId, vehicleId }) => ({
    service: servicesById.get(serviceId)!,
    previous: { driverId, vehicleId },
    proposed: proposedById.get(serviceId) ?? { driverId: null, vehicleId: null },
  }));
}

/** A repeat changes nothing. */
export async function applyPlan(context: TenantContext, id: string): Promise<PlanRow> {
  const plan = await lockPlan(context, id);
  if (plan.state === "applied") return plan;

  const items = await lockPlanItems(context, plan);
  const services = items.map(({ service }) => service);
  const outdatedService = await findOutdatedService(context, plan, services);
  if (outdatedService) {
    throw new DomainError("PLAN_OUTDATED", `Plan ${id} predates a change that affects service ${outdatedService.id}`);
  }
  await editServices(
    context,
    items.map(({ service, proposed }) => ({ service, changes: proposed, action: "update" })),
  );
  return updatePlanState(context, plan, "applied");
}

/** Skips the services that were reassigned, started or cancelled after the plan was applied. */
export async function undoPlan(context: TenantContext, id: string): Promise<PlanRow & { skippedCount: number }> {
  const plan = await lockPlan(context, id);
  if (plan.state === "undone") return { ...plan, skippedCount: 0 };
  if (plan.state === "proposed") throw new DomainError("INVALID_TRANSITION", `Plan ${id} has not been applied`);

  const items = (await lockPlanItems(context, plan)).filter(
    ({ previous, proposed }) => !hasAssignment(previous, proposed),
  );
  const reversibleItems = items.filter(
    ({ service, proposed }) => isPlannedState(service.state) && hasAssignment(service, proposed),
  );
  await editServices(
    context,
    reversibleItems.map(({ service, previous }) => ({ service, changes: previous, action: "update" })),
  );
  return { ...(await updatePlanState(context, plan, "undone")), skippedCount: items.length - reversibleItems.length };
}
