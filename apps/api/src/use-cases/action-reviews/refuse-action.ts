import type { DriverAction } from "@traslia/shared/contract/driver-actions";
import type { DomainError } from "@traslia/shared/domain/errors";
import type { ActionReviewRow } from "../../db/schema/action-reviews";
import type { TenantContext } from "../../db/tenant-context";
import { CommittedRefusal } from "../../db/tenant-transaction";
import { publishEntityChange } from "../../realtime/publish-events";
import { insertActionReview } from "../../repositories/action-reviews";
import type { ActionOrigin } from "../driver-actions/add-driver-record";

/** `reviewState` tells the outbox that the server has stored the action. */
export function createRefusal(
  { id, errorCode, state }: Pick<ActionReviewRow, "id" | "errorCode" | "state">,
  message = `Action ${id} was refused when it first arrived`,
): DomainError {
  return new CommittedRefusal(errorCode, message, { params: { reviewState: state } });
}

/** Stores `action` for the office and throws `cause` as a refusal that commits. */
export async function refuseAction(
  context: TenantContext,
  origin: ActionOrigin,
  action: DriverAction,
  cause: DomainError,
): Promise<never> {
  // The driver resolves a stale confirmation by confirming again.
  const isStaleConfirmation = action.type === "confirm" && cause.code === "ROUTE_SHEET_CHANGED";
  const state = isStaleConfirmation ? "dismissed" : "pending";
  const review = { ...origin, action, errorCode: cause.code, state } as const;
  await insertActionReview(context, review);
  publishEntityChange(context, "office", "services", [origin.serviceId]);
  throw createRefusal(review, cause.message);
}
