import { dequal } from "dequal";
import type { VtcServiceFields } from "../../contract/vtc-data";
import { addMilliseconds } from "../time/clock";
import { planVtcStep, type VtcStep } from "./plan-vtc-step";
import { buildVtcData, isVtcRequired, listMissingVtcFields, type VtcService } from "./vtc-data";
import type { VtcFailure } from "./vtc-failures";
import { clearVtcFailure, type VtcRegistration, type VtcState } from "./vtc-state";
import { getVtcDueTime, type VtcTimingContext } from "./vtc-timing";

/** Longer than the app offers to undo an assignment. */
export const VTC_UNDO_PERIOD_MS = 10_000;

/** The registration, if the register certainly holds the service's current data. */
export function findCurrentRegistration(service: VtcService, { registration, call }: VtcState): VtcRegistration | null {
  const isChanging = call?.request.operation === "modify" || call?.request.operation === "cancel";
  if (!registration || registration.isUncertain || isChanging) return null;
  return dequal(registration.data, buildVtcData(service)) ? registration : null;
}

export function findManualFailure({ registration }: VtcState, step: VtcStep | null): VtcFailure | null {
  if (!step || !registration?.isManual) return null;
  return step === "cancel" ? "manual_cancellation" : "manual_update";
}

function getCommunicatedValues(service: VtcService): unknown[] {
  return [isVtcRequired(service), service.state === "draft", service.state === "cancelled", buildVtcData(service)];
}

/** A change of what must be communicated clears the last failure and starts the undo period. */
export function applyVtcEdit(previous: VtcService | null, next: VtcService, state: VtcState, now: string): VtcState {
  if (previous && dequal(getCommunicatedValues(previous), getCommunicatedValues(next))) return state;
  return { ...clearVtcFailure(state), notBefore: addMilliseconds(now, VTC_UNDO_PERIOD_MS) };
}

/** The only source of a service's VTC columns. */
export function deriveVtcFields(
  service: VtcService,
  state: VtcState,
  context: VtcTimingContext,
): VtcServiceFields & { vtcState: VtcState; vtcDueAt: string | null } {
  const registration = findCurrentRegistration(service, state);
  const step = planVtcStep(service, state.registration);
  const unsentStatus = state.failure ? "failed" : "none";
  return {
    isVtcRequired: isVtcRequired(service),
    vtcStatus: registration ? "sent" : unsentStatus,
    vtcRef: registration?.reference ?? null,
    vtcDelayedStart: registration?.delay?.start ?? null,
    vtcFailure: state.failure ?? findManualFailure(state, step),
    vtcMissingFields: listMissingVtcFields(service),
    vtcState: state,
    vtcDueAt: getVtcDueTime(service, state, step, context),
  };
}
