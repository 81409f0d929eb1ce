import type { ServiceResult } from "../../contract/service-results";
import type { Service } from "../../contract/services";
import { pickChangedFields } from "../changed-fields";
import { createValidationError, DomainError } from "../errors";
import { MINUTE_MS } from "../time/clock";

type RecordedResult = Pick<Service, keyof ServiceResult>;

export function assertKmOrder(startKm: number | null, endKm: number | null | undefined, field = "endKm"): void {
  if (startKm === null || (endKm ?? startKm) >= startKm) return;
  throw createValidationError({
    field,
    code: "END_KM_BELOW_START_KM",
    message: `${field} ${endKm} is below startKm ${startKm}`,
    params: { startKm },
  });
}

/** The office corrects any result of a closed service, and `startKm` of a started one. */
export function resolveCorrection(
  service: RecordedResult & Pick<Service, "state">,
  correction: Partial<ServiceResult>,
): Partial<RecordedResult> {
  const changes = pickChangedFields<RecordedResult>(service, correction);
  for (const field of Object.keys(changes)) {
    if (service.state === "closed" || (service.state === "started" && field === "startKm")) continue;
    throw new DomainError("INVALID_TRANSITION", `${field} cannot be corrected in state ${service.state}`);
  }
  const { startKm, endKm } = { ...service, ...changes };
  assertKmOrder(startKm, endKm);
  return changes;
}

/** From the driver's arrival until boarding, a no-show, or `nowMs`. Null if the marks do not tell. */
export function getWaitingMinutes(
  {
    state,
    outcome,
    arrivedAt,
    boardedAt,
    closedAt,
  }: Pick<Service, "state" | "outcome" | "arrivedAt" | "boardedAt" | "closedAt">,
  nowMs: number,
): number | null {
  const endedAt = boardedAt ?? (outcome === "no_show" ? closedAt : null);
  if (!arrivedAt || (!endedAt && state !== "started")) return null;
  return Math.max(0, Math.round(((endedAt ? Date.parse(endedAt) : nowMs) - Date.parse(arrivedAt)) / MINUTE_MS));
}

/** Null until both odometer readings exist. */
export function getDrivenKm({ startKm, endKm }: { startKm: number | null; endKm: number | null }): number | null {
  return startKm === null || endKm === null ? null : endKm - startKm;
}
