import type { AmendmentAcceptance, RequestRefusal } from "@traslia/shared/contract/transfer-request-endpoints";
import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { toServiceChanges } from "@traslia/shared/domain/transfer-requests/request-fields";
import { assertHasAmendment } from "@traslia/shared/domain/transfer-requests/request-states";
import type { TenantContext } from "../../db/tenant-context";
import { lockService } from "../../repositories/services";
import { cancelService } from "../services/cancel-service";
import { editServices } from "../services/edit-services";
import { recordAnswer } from "./notify-partners";
import { runRequestAction } from "./run-request-action";

export function acceptAmendment(
  context: TenantContext,
  id: string,
  { price, cancellationFee, ...action }: AmendmentAcceptance,
): Promise<TransferRequest> {
  return runRequestAction(context, id, action, async (request) => {
    assertHasAmendment(request);
    const { amendment, serviceId, agencyName } = request;
    const reason = [agencyName, amendment.reason].filter(Boolean).join(": ");
    if (amendment.kind === "cancellation") {
      // `syncTransferRequests` records the answer, as it does when the office cancels from the agenda.
      await cancelService(context, serviceId, { reason, cancellationFee });
      return;
    }

    // The request changes first, so that `syncTransferRequests` finds no new start to announce.
    await recordAnswer(context, id, { ...amendment.changes, answerKind: "change_accepted" });
    const service = await lockService(context, serviceId);
    const changes = { ...toServiceChanges(request, amendment.changes, service), price };
    await editServices(context, [{ service, changes, action: "update", reason }]);
  });
}

export function declineAmendment(
  context: TenantContext,
  id: string,
  refusal: RequestRefusal,
): Promise<TransferRequest> {
  return runRequestAction(context, id, refusal, async (request) => {
    assertHasAmendment(request);
    await recordAnswer(context, id, { answerKind: `${request.amendment.kind}_declined`, answerReason: refusal.reason });
  });
}
