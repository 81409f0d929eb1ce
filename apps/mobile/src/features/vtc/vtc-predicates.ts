import type { Service } from "@traslia/shared/contract/services";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import type { VtcFailure } from "@traslia/shared/domain/vtc/vtc-failures";

const FAILURES_WITHOUT_RETRY: readonly (VtcFailure | null)[] = ["manual_update", "manual_cancellation", "trip_begun"];

export function hasVtcCommunication({ isVtcRequired, vtcFailure }: Service): boolean {
  return isVtcRequired || vtcFailure !== null;
}

export function isVtcPending({ state, isVtcRequired, vtcRef }: Service): boolean {
  return isVtcRequired && vtcRef === null && OPEN_STATES.includes(state);
}

export function canSendToRegister(service: Service): boolean {
  const { vtcFailure, vtcMissingFields } = service;
  if (vtcMissingFields.length > 0 || FAILURES_WITHOUT_RETRY.includes(vtcFailure)) return false;
  return isVtcPending(service) || vtcFailure !== null;
}
