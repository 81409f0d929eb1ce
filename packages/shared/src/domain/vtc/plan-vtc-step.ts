import type { VtcData } from "../../contract/vtc-data";
import { pickChangedFields } from "../changed-fields";
import { buildVtcData, isVtcRequired, type VtcService } from "./vtc-data";
import type { VtcOperation } from "./vtc-failures";
import type { VtcRegistration } from "./vtc-state";

/** `replace` is a cancellation that a new registration follows. */
export type VtcStep = VtcOperation | "replace";

const MODIFIABLE_FIELDS: readonly string[] = [
  "dropoff",
  "dropoffMunicipalityCode",
  "farthestAddress",
  "farthestMunicipalityCode",
] satisfies (keyof VtcData)[];

/** The next step that brings the register in line with `service`, or null if there is none. */
export function planVtcStep(service: VtcService, registration: VtcRegistration | null): VtcStep | null {
  const data = buildVtcData(service);
  // A draft keeps its registration, because its next vehicle needs only a modification.
  const isObsolete = service.state === "cancelled" || (service.state !== "draft" && !isVtcRequired(service));
  if (!registration) return data && !isObsolete ? "register" : null;

  const { isStarted, isManual, isModifiable, isUncertain, refusedOperation } = registration;
  if (isUncertain || refusedOperation) return "query";
  if (isObsolete) return isStarted ? null : "cancel";
  if (!data) return null;

  const changedFields = Object.keys(pickChangedFields(registration.data, data));
  if (changedFields.length === 0) {
    return service.startedAt && service.outcome !== "no_show" && !isStarted && !isManual ? "start" : null;
  }
  const canModify = changedFields.every((field) =>
    field === "plate" ? !isStarted : MODIFIABLE_FIELDS.includes(field),
  );
  if (isModifiable && canModify) return "modify";
  return isStarted ? "register" : "replace";
}

export function isRegistrationStep(step: VtcStep): boolean {
  return step === "register" || step === "replace";
}
