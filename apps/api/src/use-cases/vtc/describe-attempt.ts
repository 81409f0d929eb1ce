import { getResponseFailure } from "@traslia/shared/domain/vtc/apply-vtc-response";
import type { VtcRequest, VtcResponse } from "@traslia/shared/domain/vtc/vtc-state";
import type { VtcAttemptRow } from "../../db/schema/vtc-attempts";

type AttemptFields = Omit<VtcAttemptRow, "id" | "companyId" | "serviceId" | "userId" | "at">;

/** Without `response`, the attempt is pending. */
export function describeAttempt(request: VtcRequest, response?: VtcResponse): AttemptFields {
  const { operation } = request;
  const refusal = response?.type === "refused" ? response : null;
  const receivedReference = response?.type === "accepted" ? response.reference : null;
  return {
    operation,
    data: "data" in request ? { ...request.data, ...(operation === "register" && request.delay) } : null,
    reference: operation === "register" ? receivedReference : request.reference,
    isPending: !response,
    failure: response ? getResponseFailure(operation, response) : null,
    resultCode: refusal?.resultCode ?? null,
    errorId: refusal?.errorId ?? null,
  };
}
