import type { Service } from "@traslia/shared/contract/services";
import { createNotFoundError, createValidationError, DomainError } from "@traslia/shared/domain/errors";
import { getReviewGroupKey, hasAssignment } from "@traslia/shared/domain/services/former-assignments";
import { replayActions } from "@traslia/shared/domain/services/replay-actions";
import type { ActionReviewRow } from "../../db/schema/action-reviews";
import type { ServiceRow } from "../../db/schema/services";
import type { UserContext } from "../../db/tenant-context";
import { publishEntityChange } from "../../realtime/publish-events";
import { listActionReviewsByIds, markActionReviews } from "../../repositories/action-reviews";
import { driverRepository } from "../../repositories/drivers";
import { handoverRepository, listServiceHandovers } from "../../repositories/handovers";
import { lockService } from "../../repositories/services";
import { applyServiceChanges } from "../services/apply-service-changes";
import { logRecordChange } from "../services/log-record-change";

/** Returns the first review, after checking that all of `ids` exist and share its service, driver and vehicle. */
async function getFirstOfGroup(context: UserContext, ids: readonly string[]): Promise<ActionReviewRow> {
  const reviews = await listActionReviewsByIds(context, ids);
  const foundIds = new Set(reviews.map(({ id }) => id));
  const missingId = ids.find((id) => !foundIds.has(id));
  if (missingId) throw createNotFoundError("action_reviews", missingId);
  if (new Set(reviews.map(getReviewGroupKey)).size > 1) {
    const message = "Must share one service, driver and vehicle";
    throw createValidationError({ field: "actionReviewIds", code: "INVALID", message });
  }
  return reviews[0]!;
}

async function applyReviews(context: UserContext, service: ServiceRow, reviews: ActionReviewRow[]): Promise<Service> {
  if (service.invoiceId && service.cancellationFee && !service.needsRectification) {
    const details = { params: { contractNumber: service.contractNumber } };
    throw new DomainError("SERVICE_INVOICED", `cancellationFee of service ${service.id} is invoiced`, details);
  }
  const assignment = reviews[0]!;
  const isRestored = !hasAssignment(service, assignment);
  const handovers = isRestored ? await listServiceHandovers(context, service.id) : [];
  const handover = handovers.findLast((candidate) => hasAssignment(candidate, assignment));
  const actions = reviews.map(({ action }) => action);

  const changes = replayActions(service, assignment, actions, handover);
  if (handover) await handoverRepository.remove(context, handover.id);
  const { name: driverName } = await driverRepository.get(context, assignment.driverId);
  const [appliedService] = await applyServiceChanges(context, [
    { service, changes, action: "apply_review", reason: driverName },
  ]);
  return appliedService!;
}

/** A repeat changes nothing. Reviews that were resolved the other way are refused. */
export async function resolveActionReviews(
  context: UserContext,
  ids: readonly string[],
  resolution: "applied" | "dismissed",
): Promise<Service> {
  const firstReview = await getFirstOfGroup(context, ids);
  const service = await lockService(context, firstReview.serviceId);
  // Read again: the service's lock serialises concurrent resolutions.
  const reviews = (await listActionReviewsByIds(context, ids)).filter(({ state }) => state !== resolution);
  if (reviews.length === 0) return service;
  const resolvedReview = reviews.find(({ state }) => state !== "pending");
  if (resolvedReview) {
    throw new DomainError("INVALID_TRANSITION", `Review ${resolvedReview.id} is already ${resolvedReview.state}`);
  }

  await markActionReviews(
    context,
    reviews.map(({ id }) => id),
    resolution,
  );
  publishEntityChange(context, { driverId: firstReview.driverId }, "services", [service.id]);
  if (resolution === "applied") return applyReviews(context, service, reviews);
  await logRecordChange(context, firstReview, "dismiss_review", {});
  return service;
}
