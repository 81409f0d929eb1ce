import { randomUUID } from "node:crypto";
import type { RequestChanges } from "@traslia/shared/contract/transfer-request-endpoints";
import type { NewTransferRequest, TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { DomainError } from "@traslia/shared/domain/errors";
import { assertPending } from "@traslia/shared/domain/transfer-requests/request-states";
import type { UserContext } from "../../db/tenant-context";
import { agencyRepository } from "../../repositories/customers";
import { getRequest, requestRepository } from "../../repositories/transfer-requests";
import { runRequestAction, type RequestAction } from "./run-request-action";

export async function createRequest(
  context: UserContext,
  { id: requestedId, returnTrip, ...fields }: NewTransferRequest,
): Promise<TransferRequest> {
  const agency = await agencyRepository.get(context, context.actor.agencyId!);
  if (!agency.active) throw new DomainError("AGENCY_ARCHIVED", `Agency ${agency.id} is archived`);

  const values = { ...fields, agencyId: agency.id, requestedById: context.actor.id, requestedAt: context.now };
  const returnRequestId = returnTrip ? randomUUID() : undefined;
  const outbound = await requestRepository.create(context, { ...values, id: requestedId, returnRequestId });
  // A repeat returns the stored request, whose return trip already exists under another id.
  if (returnTrip && outbound.returnRequestId === returnRequestId) {
    await requestRepository.create(context, {
      ...values,
      id: returnRequestId,
      outboundRequestId: outbound.id,
      start: returnTrip.start,
      flightNumber: returnTrip.flightNumber,
      pickup: fields.dropoff,
      dropoff: fields.pickup,
    });
  }
  return getRequest(context, outbound.id);
}

export function updateRequest(context: UserContext, id: string, changes: RequestChanges): Promise<TransferRequest> {
  return runRequestAction(context, id, changes, async (request) => {
    assertPending(request);
    await requestRepository.update(context, id, changes);
  });
}

export function withdrawRequest(context: UserContext, id: string, action: RequestAction): Promise<TransferRequest> {
  return runRequestAction(context, id, action, async (request) => {
    if (request.state === "withdrawn") return;
    assertPending(request);
    await requestRepository.update(context, id, { state: "withdrawn" });
  });
}
