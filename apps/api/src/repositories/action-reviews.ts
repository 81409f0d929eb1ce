import type { ActionReview, ActionReviewQuery } from "@traslia/shared/contract/action-reviews";
import type { Page } from "@traslia/shared/contract/core/page";
import type { DriverSchedule } from "@traslia/shared/contract/driver-day";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { definePreparedQuery } from "../db/prepared-query";
import { actionReviews, type ActionReviewRow } from "../db/schema/action-reviews";
import { services } from "../db/schema/services";
import type { TenantContext, UserContext } from "../db/tenant-context";
import { isOneOf } from "../db/tenant-table";
import { selectPage } from "./core/select-page";
import { COMPANY_PLACEHOLDER, isAnyId, joinByReference, whereInCompany } from "./core/tenant-filter";

const serviceJoin = joinByReference(actionReviews, actionReviews.serviceId, services);

export async function insertActionReview(
  { tx, companyId, now }: TenantContext,
  review: Omit<typeof actionReviews.$inferInsert, "companyId" | "receivedAt">,
): Promise<void> {
  await tx.insert(actionReviews).values({ ...review, companyId, receivedAt: now });
}

export function listActionReviews(context: TenantContext, query: ActionReviewQuery): Promise<Page<ActionReview>> {
  const { start, pickup, dropoff, state, driverId, vehicleId, startedAt } = services;
  const service = { start, pickup, dropoff, state, driverId, vehicleId, startedAt };
  const rows = context.tx
    .select({ ...getTableColumns(actionReviews), service })
    .from(actionReviews)
    .innerJoin(services, serviceJoin);
  const isOfService = query.serviceId ? eq(actionReviews.serviceId, query.serviceId) : undefined;
  const where = whereInCompany(context, actionReviews, eq(actionReviews.state, query.state), isOfService);
  return selectPage(rows, { ...query, where, sortColumns: [actionReviews.sequenceNumber] });
}

export function listActionReviewsByIds(context: TenantContext, ids: readonly string[]): Promise<ActionReviewRow[]> {
  return context.tx
    .select()
    .from(actionReviews)
    .where(whereInCompany(context, actionReviews, isAnyId(actionReviews.id, ids)))
    .orderBy(actionReviews.sequenceNumber);
}

const getOwnPendingQuery = definePreparedQuery((tx) =>
  tx
    .selectDistinct({ serviceId: services.id, contractNumber: services.contractNumber })
    .from(actionReviews)
    .innerJoin(services, serviceJoin)
    .where(
      whereInCompany(
        COMPANY_PLACEHOLDER,
        actionReviews,
        isOneOf(actionReviews.state, ["pending"]),
        eq(actionReviews.driverId, sql.placeholder("driverId")),
      ),
    ),
);

export function listOwnPendingReviews({ tx, companyId, actor }: UserContext): Promise<DriverSchedule["reviews"]> {
  return getOwnPendingQuery(tx).execute({ companyId, driverId: actor.driverId });
}

export async function markActionReviews(
  context: UserContext,
  ids: readonly string[],
  state: ActionReview["state"],
): Promise<void> {
  await context.tx
    .update(actionReviews)
    .set({ state, resolverId: context.actor.id, resolvedAt: context.now })
    .where(whereInCompany(context, actionReviews, isAnyId(actionReviews.id, ids)));
}

/** A start that has succeeded settles the earlier ones that were refused only because of the VTC register. */
export async function dismissBlockedStarts(context: UserContext, serviceId: string, driverId: string): Promise<void> {
  await context.tx
    .update(actionReviews)
    .set({ state: "dismissed", resolverId: context.actor.id, resolvedAt: context.now })
    .where(
      whereInCompany(
        context,
        actionReviews,
        eq(actionReviews.serviceId, serviceId),
        eq(actionReviews.driverId, driverId),
        eq(actionReviews.state, "pending"),
        eq(actionReviews.errorCode, "VTC_NOT_SENT"),
      ),
    );
}
