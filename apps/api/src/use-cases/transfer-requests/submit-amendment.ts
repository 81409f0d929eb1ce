import type { RequestChanges } from "@traslia/shared/contract/transfer-request-endpoints";
import type { Amendment, RequestFields, TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { pickChangedFields } from "@traslia/shared/domain/changed-fields";
import { DomainError } from "@traslia/shared/domain/errors";
import { assertAmendable, assertHasAmendment } from "@traslia/shared/domain/transfer-requests/request-states";
import type { UserContext } from "../../db/tenant-context";
import { requestRepository } from "../../repositories/transfer-requests";
import { runRequestAction, type RequestAction } from "./run-request-action";

/** Replaces an amendment that is still pending. */
async function saveAmendment(context: UserContext, request: TransferRequest, amendment: Amendment): Promise<void> {
  assertAmendable(request);
  await requestRepository.update(context, request.id, { amendment, amendedById: context.actor.id });
}

export function requestChange(
  context: UserContext,
  transferRequestId: string,
  { id, version, ...fields }: RequestChanges & RequestAction,
): Promise<TransferRequest> {
  return runRequestAction(context, transferRequestId, { id, version }, (request) => {
    const changes = pickChangedFields<RequestFields>(request, fields);
    if (Object.keys(changes).length === 0)
      throw new DomainError("NOTHING_TO_CHANGE", `No field differs from transfer request ${request.id}`);
    return saveAmendment(context, request, { kind: "change", changes, reason: null });
  });
}

export function requestCancellation(
  context: UserContext,
  id: string,
  { reason = null, ...action }: RequestAction & { reason?: string | null },
): Promise<TransferRequest> {
  return runRequestAction(context, id, action, (request) =>
    saveAmendment(context, request, { kind: "cancellation", changes: {}, reason }),
  );
}

export function withdrawAmendment(context: UserContext, id: string, action: RequestAction): Promise<TransferRequest> {
  return runRequestAction(context, id, action, async (request) => {
    assertHasAmendment(request);
    await requestRepository.update(context, id, { amendment: null });
  });
}
