import type { Amendment, TransferRequest } from "../../contract/transfer-requests";
import { DomainError } from "../errors";
import { isFinalStage } from "../services/trip-stage";

export const REQUEST_STATES = ["pending", "accepted", "declined", "withdrawn"] as const;

/** What a partner can ask for once a request is accepted. */
export const AMENDMENT_KINDS = ["change", "cancellation"] as const;

/** The office's decisions of which the partner is notified. */
export const ANSWER_KINDS = [
  "accepted",
  "declined",
  "change_accepted",
  "change_declined",
  "cancellation_accepted",
  "cancellation_declined",
  "rescheduled",
  "cancelled",
] as const;
export type AnswerKind = (typeof ANSWER_KINDS)[number];

export function isAmendable({ service }: Pick<TransferRequest, "service">): boolean {
  return service !== null && !isFinalStage(service.stage);
}

export function assertPending({ id, state }: Pick<TransferRequest, "id" | "state">): void {
  if (state !== "pending")
    throw new DomainError("INVALID_TRANSITION", `Transfer request ${id} is ${state}, expected pending`);
}

export function assertAmendable(request: Pick<TransferRequest, "id" | "service">): void {
  if (!isAmendable(request))
    throw new DomainError("INVALID_TRANSITION", `Transfer request ${request.id} has no unfinished service`);
}

export function assertHasAmendment(
  request: TransferRequest,
): asserts request is TransferRequest & { amendment: Amendment; serviceId: string } {
  if (!request.amendment || !request.serviceId)
    throw new DomainError("INVALID_TRANSITION", `Transfer request ${request.id} has no pending amendment`);
}
