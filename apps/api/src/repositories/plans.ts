import type { AssignedService } from "@traslia/shared/domain/assignment/check-assignment";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { and, desc, eq, lt, ne } from "drizzle-orm";
import { plans, type PlanRow } from "../db/schema/plans";
import { services } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { whereInCompany } from "./core/tenant-filter";
import { buildServiceFilter, SERVICE_SORT_COLUMNS } from "./service-filter";
import { SCHEDULE_COLUMNS } from "./services";

export async function insertPlan(
  { tx, companyId, now }: TenantContext,
  values: Omit<typeof plans.$inferInsert, "companyId" | "updatedAt">,
): Promise<PlanRow> {
  const [plan] = await tx
    .insert(plans)
    .values({ ...values, companyId, updatedAt: now })
    .returning();
  return plan!;
}

export async function getPlan(context: TenantContext, id: string): Promise<PlanRow> {
  const [plan] = await context.tx
    .select()
    .from(plans)
    .where(whereInCompany(context, plans, eq(plans.id, id)));
  if (!plan) throw createNotFoundError("plans", id);
  return plan;
}

export async function updatePlanState(
  context: TenantContext,
  plan: PlanRow,
  state: PlanRow["state"],
): Promise<PlanRow> {
  const changes = { state, updatedAt: context.now };
  await context.tx
    .update(plans)
    .set(changes)
    .where(whereInCompany(context, plans, eq(plans.id, plan.id)));
  return { ...plan, ...changes };
}

export async function findLastAppliedPlanId(context: TenantContext, date: string): Promise<string | null> {
  const [plan] = await context.tx
    .select({ id: plans.id })
    .from(plans)
    .where(whereInCompany(context, plans, eq(plans.date, date), eq(plans.state, "applied")))
    .orderBy(desc(plans.updatedAt))
    .limit(1);
  return plan?.id ?? null;
}

export async function deletePlansBefore(context: TenantContext, instant: string): Promise<void> {
  await context.tx.delete(plans).where(whereInCompany(context, plans, lt(plans.updatedAt, instant)));
}

/** The first `limit` services of `date` that are not cancelled, with the columns that the planner reads. */
export function listPlannerServices(
  context: TenantContext,
  date: string,
  limit: number,
): Promise<(AssignedService & { version: number })[]> {
  const { version, kind, passengers, state } = services;
  return context.tx
    .select({ ...SCHEDULE_COLUMNS, version, kind, passengers })
    .from(services)
    .where(and(buildServiceFilter(context, { from: date, to: date }), ne(state, "cancelled")))
    .orderBy(...SERVICE_SORT_COLUMNS)
    .limit(limit);
}
