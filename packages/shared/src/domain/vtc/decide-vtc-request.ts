import { findCurrentRegistration, findManualFailure } from "./derive-vtc-fields";
import { isRegistrationStep, planVtcStep, type VtcStep } from "./plan-vtc-step";
import { buildVtcData, listMissingVtcFields, type VtcService } from "./vtc-data";
import type { VtcFailure } from "./vtc-failures";
import type { VtcRequest, VtcState } from "./vtc-state";
import { getStartDueTime, getVtcDelay, getVtcDueTime, hasTripBegun, type VtcTimingContext } from "./vtc-timing";

/** The user who asks for a communication, and what they accept. */
export type VtcRequester = { userId: string; allowDelay: boolean; allowDuplicate: boolean };

function buildRequest(service: VtcService, { registration }: VtcState, step: VtcStep, now: string): VtcRequest {
  const data = buildVtcData(service)!;
  if (step === "register") return { operation: step, data, delay: getVtcDelay(service, now) };
  const { reference, data: registeredData } = registration!;
  if (step === "modify")
    return { operation: step, reference, data, isPlateChanged: data.plate !== registeredData.plate };
  return { operation: step === "replace" ? "cancel" : step, reference };
}

function findBlockingFailure(
  service: VtcService,
  state: VtcState,
  step: VtcStep | null,
  requester: VtcRequester,
  now: string,
): VtcFailure | null {
  if (!step) {
    if (service.state === "cancelled" || findCurrentRegistration(service, state)) return null;
    if (listMissingVtcFields(service).length > 0) return "incomplete";
    return service.isVtcRequired ? "not_assigned" : null;
  }
  if (state.registration?.isManual || !isRegistrationStep(step)) return findManualFailure(state, step);
  if (state.hasUnknownOutcome && !requester.allowDuplicate) return "unknown_outcome";
  if (hasTripBegun(service)) return "trip_begun";
  return getVtcDelay(service, now) && !requester.allowDelay ? "start_in_past" : null;
}

/** The request to send now, or the reason for which `requester` gets none. A null `requester` is the background job. */
export function decideVtcRequest(
  service: VtcService,
  state: VtcState,
  requester: VtcRequester | null,
  context: VtcTimingContext,
): { request?: VtcRequest; failure?: VtcFailure } {
  const { now } = context;
  const step = planVtcStep(service, state.registration);
  const failure = requester && findBlockingFailure(service, state, step, requester, now);
  if (failure) return { failure };

  const requestedTime = step === "start" ? getStartDueTime(service, state, context) : now;
  const dueTime = requester ? requestedTime : getVtcDueTime(service, state, step, context);
  return step && dueTime && dueTime <= now ? { request: buildRequest(service, state, step, now) } : {};
}
