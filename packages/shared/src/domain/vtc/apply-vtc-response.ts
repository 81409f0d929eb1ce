import { addMilliseconds, MINUTE_MS } from "../time/clock";
import { getResultFailure, type VtcFailure, type VtcOperation } from "./vtc-failures";
import {
  clearVtcFailure,
  setVtcRegistration,
  type VtcRecord,
  type VtcRegistration,
  type VtcRequest,
  type VtcResponse,
  type VtcState,
} from "./vtc-state";

const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** The limit for `unreachable` amounts to about a day. */
const RETRY_LIMITS: Partial<Record<VtcFailure, number>> = { unreachable: 300, register_error: 8 };
/** Each means "unknown reference, or not in a state for this operation". A query tells which. */
const AMBIGUOUS_RESULT_CODES = ["67", "68", "81"];

export function getResponseFailure(operation: VtcOperation, response: VtcResponse): VtcFailure | null {
  switch (response.type) {
    case "accepted":
    case "found":
      return null;
    case "refused":
      return getResultFailure(response.resultCode);
    case "fault":
      return "request_rejected";
    case "unreachable":
      return "unreachable";
    case "no_reply":
      return operation === "register" ? "unknown_outcome" : "unreachable";
  }
}

export function setVtcFailure(state: VtcState, failure: VtcFailure, now: string): VtcState {
  const { retryCount } = state;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return retryCount < (RETRY_LIMITS[failure] ?? 0)
    ? { ...state, failure, retryCount: retryCount + 1, notBefore: addMilliseconds(now, delayMs) }
    : { ...state, failure, notBefore: null };
}

function updateRegistration(state: VtcState, changes: Partial<VtcRegistration>): VtcState {
  return { ...state, registration: { ...state.registration!, ...changes } };
}

function applyAcceptance(state: VtcState, request: VtcRequest, reference: string): VtcState {
  if (request.operation === "register") {
    return setVtcRegistration(state, { reference, data: request.data, delay: request.delay });
  }
  if (request.operation === "cancel") return clearVtcFailure({ ...state, registration: null });
  return clearVtcFailure(
    updateRegistration(state, request.operation === "modify" ? { data: request.data } : { isStarted: true }),
  );
}

function applyRecord(state: VtcState, { isCancelled, isStarted, ...record }: VtcRecord): VtcState {
  if (isCancelled) return clearVtcFailure({ ...state, registration: null });
  const { data, refusedOperation } = state.registration!;
  const { plate, dropoff, dropoffMunicipalityCode, farthestAddress, farthestMunicipalityCode } = record;
  const isRefusalUnexplained = !isStarted && (refusedOperation === "start" || refusedOperation === "cancel");
  // `retryCount` stays, because the operation that failed is still to be repeated.
  return updateRegistration(
    { ...state, failure: isRefusalUnexplained ? "refused" : null, notBefore: null },
    {
      data: { ...data, plate, dropoff, dropoffMunicipalityCode, farthestAddress, farthestMunicipalityCode },
      isStarted,
      isUncertain: false,
      refusedOperation: null,
    },
  );
}

/** The state after the call in flight has ended with `response`. */
export function applyVtcResponse(callingState: VtcState, response: VtcResponse, now: string): VtcState {
  const { request } = callingState.call!;
  const { operation } = request;
  const state = { ...callingState, call: null };
  if (response.type === "accepted") return applyAcceptance(state, request, response.reference);
  if (response.type === "found") return applyRecord(state, response.record);

  const failure = getResponseFailure(operation, response)!;
  const failedState = setVtcFailure(state, failure, now);
  if (operation === "register") return { ...failedState, hasUnknownOutcome: failure === "unknown_outcome" };
  if (operation === "query")
    return failure === "unknown_reference" ? { ...failedState, registration: null } : failedState;

  if (response.type === "refused" && AMBIGUOUS_RESULT_CODES.includes(response.resultCode)) {
    const changes = { refusedOperation: operation, ...(operation === "modify" && { isModifiable: false }) };
    return updateRegistration({ ...state, failure: null, notBefore: null }, changes);
  }
  // The entry of a plate that is no longer the company's must not block the registration of its successor.
  if (operation === "cancel" && failure === "plate_not_allowed") {
    return clearVtcFailure({ ...state, registration: null, mayHaveDuplicate: true });
  }
  const isUncertain = response.type === "no_reply" && operation !== "start";
  return updateRegistration(failedState, { isUncertain });
}
