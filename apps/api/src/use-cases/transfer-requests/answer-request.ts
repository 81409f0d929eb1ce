import type { RequestAcceptance, RequestRefusal } from "@traslia/shared/contract/transfer-request-endpoints";
import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { buildPassengers } from "@traslia/shared/domain/transfer-requests/request-fields";
import { assertPending } from "@traslia/shared/domain/transfer-requests/request-states";
import type { TenantContext } from "../../db/tenant-context";
import { createServices } from "../services/create-services";
import { recordAnswer } from "./notify-partners";
import { runRequestAction } from "./run-request-action";

/** Accepting an accepted request changes nothing, so a request never has two services. */
export function acceptRequest(
  context: TenantContext,
  transferRequestId: string,
  { id, version, kind = "transfer", ...terms }: RequestAcceptance,
): Promise<TransferRequest> {
  return runRequestAction(context, transferRequestId, { id, version }, async (request) => {
    if (request.state === "accepted") return;
    assertPending(request);

    const { start, pickup, dropoff, flightNumber, externalReference, luggageCount, childSeatCount, notes } = request;
    const trip = { start, pickup, dropoff, flightNumber, externalReference, luggageCount, childSeatCount, notes };
    await createServices(context, [
      { ...trip, ...terms, kind, passengers: buildPassengers(request), agencyId: request.agencyId, transferRequestId },
    ]);
    await recordAnswer(context, transferRequestId, { state: "accepted", answerKind: "accepted" });
  });
}

export function declineRequest(context: TenantContext, id: string, refusal: RequestRefusal): Promise<TransferRequest> {
  return runRequestAction(context, id, refusal, async (request) => {
    assertPending(request);
    await recordAnswer(context, id, { state: "declined", answerKind: "declined", answerReason: refusal.reason });
  });
}
