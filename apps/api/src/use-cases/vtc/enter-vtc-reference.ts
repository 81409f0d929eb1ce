import type { Service } from "@traslia/shared/contract/services";
import type { VtcReferenceEntry } from "@traslia/shared/contract/vtc";
import type { VtcData } from "@traslia/shared/contract/vtc-data";
import { assertCurrentVersion, createValidationError, DomainError } from "@traslia/shared/domain/errors";
import { matchVtcRecord } from "@traslia/shared/domain/vtc/match-vtc-record";
import { buildVtcData } from "@traslia/shared/domain/vtc/vtc-data";
import { getResultFailure } from "@traslia/shared/domain/vtc/vtc-failures";
import { setVtcRegistration, type VtcRegistration, type VtcResponse } from "@traslia/shared/domain/vtc/vtc-state";
import { getVtcDelay } from "@traslia/shared/domain/vtc/vtc-timing";
import type { UserContext, UserSession } from "../../db/tenant-context";
import { insertAuditEntries } from "../../repositories/audit-entries";
import { getService, lockService } from "../../repositories/services";
import { insertVtcAttempt } from "../../repositories/vtc-attempts";
import { describeAttempt } from "./describe-attempt";
import { loadRegisterSender } from "./load-register-sender";
import { saveVtcStates } from "./save-vtc-states";

/** Throws if the register contradicts the reference. Without an answer, the reference is stored as `isManual`. */
function verifyReference(response: VtcResponse | undefined, data: VtcData, isLate: boolean): Partial<VtcRegistration> {
  if (response?.type === "refused" && getResultFailure(response.resultCode) === "unknown_reference") {
    const message = "The register has no service with this id";
    throw createValidationError({ field: "vtcRef", code: "UNKNOWN_VTC_REFERENCE", message });
  }
  const fields = response?.type === "found" ? matchVtcRecord(response.record, data, isLate) : { isManual: true };
  if (fields) return fields;
  const message = "The register's entry is cancelled, or has another plate, start or municipality";
  throw createValidationError({ field: "vtcRef", code: "VTC_REFERENCE_MISMATCH", message });
}

async function saveRegistration(
  context: UserContext,
  serviceId: string,
  fields: Parameters<typeof setVtcRegistration>[1],
): Promise<Service> {
  const service = await lockService(context, serviceId);
  const { call, registration, hasUnknownOutcome } = service.vtcState!;
  if (call) throw new DomainError("VTC_CALL_IN_PROGRESS", `Attempt ${call.attemptId} is in flight`);

  const isSuperseding = registration && !registration.isManual && !registration.isStarted;
  const mayLeaveEntry = isSuperseding
    ? registration.reference !== fields.reference
    : hasUnknownOutcome && fields.isManual;
  const state = setVtcRegistration({ ...service.vtcState!, ...(mayLeaveEntry && { mayHaveDuplicate: true }) }, fields);
  await insertAuditEntries(context, [
    { entity: "services", entityId: serviceId, action: "enter_vtc_reference", reason: fields.reference, changes: {} },
  ]);
  const [savedService] = await saveVtcStates(context, [{ service, state }]);
  return savedService!;
}

export async function enterVtcReference(
  session: UserSession,
  serviceId: string,
  { vtcRef: reference, version }: VtcReferenceEntry,
): Promise<Service> {
  const { data, isLate, sendRequest } = await session.runInTransaction(async (context) => {
    const service = await getService(context, serviceId);
    assertCurrentVersion(service, version);
    const isLate = getVtcDelay(service, context.now) !== null;
    return { data: buildVtcData(service), isLate, ...(await loadRegisterSender(context)) };
  });
  if (!data) throw new DomainError("VTC_DATA_INCOMPLETE", `Service ${serviceId} is exempt, unassigned or incomplete`);

  const request = { operation: "query", reference } as const;
  const response = await sendRequest?.(request);
  if (response) {
    await session.runInTransaction((context) =>
      insertVtcAttempt(context, { serviceId, userId: context.actor.id, ...describeAttempt(request, response) }),
    );
  }
  const fields = { reference, data, ...verifyReference(response, data, isLate) };
  return session.runInTransaction((context) => saveRegistration(context, serviceId, fields));
}
