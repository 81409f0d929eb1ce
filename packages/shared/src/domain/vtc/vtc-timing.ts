import type { VtcSettings } from "../../contract/vtc-data";
import { MINUTE_MS } from "../time/clock";
import { isRegistrationStep, type VtcStep } from "./plan-vtc-step";
import { getVtcEndDate, type VtcService } from "./vtc-data";
import type { VtcDelay, VtcState } from "./vtc-state";

/** Covers the call's duration and the difference between the clocks. */
const MIN_LEAD_TIME_MS = 30_000;

export type VtcTimingContext = { company: VtcSettings; now: string };

export function hasTripBegun({ boardedAt, state }: VtcService): boolean {
  return boardedAt !== null || state === "closed";
}

/** The first whole minute that the register accepts at `now`, or null if it accepts the planned start. */
export function getVtcDelay(service: VtcService, now: string): VtcDelay | null {
  const earliestStartMs = Date.parse(now) + MIN_LEAD_TIME_MS;
  if (Date.parse(service.start) >= earliestStartMs) return null;
  const start = new Date(Math.ceil(earliestStartMs / MINUTE_MS) * MINUTE_MS).toISOString();
  return { start, endDate: getVtcEndDate({ ...service, start }) };
}

export function getStartDueTime(service: VtcService, state: VtcState, { company, now }: VtcTimingContext): string {
  if (hasTripBegun(service) || company.sendsVtcStartOnDeparture) return now;
  return state.registration?.delay?.start ?? service.start;
}

/** When the background job takes `step`, or null if only a user can. */
export function getVtcDueTime(
  service: VtcService,
  state: VtcState,
  step: VtcStep | null,
  context: VtcTimingContext,
): string | null {
  const { call, registration, failure, notBefore } = state;
  if (call) return call.expiresAt;
  if (!step || registration?.isManual || (failure && !notBefore)) return null;
  if (step === "start" && !failure) return getStartDueTime(service, state, context);

  const dueTime = notBefore && notBefore > context.now ? notBefore : context.now;
  if (!isRegistrationStep(step)) return dueTime;
  const isEnabled = (context.company.isVtcAutomatic || state.isRequested) && !state.hasUnknownOutcome;
  return isEnabled && !hasTripBegun(service) && !getVtcDelay(service, dueTime) ? dueTime : null;
}
