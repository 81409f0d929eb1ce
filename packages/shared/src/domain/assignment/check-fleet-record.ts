import type { AssignmentIssue } from "../../contract/assignment-issues";
import type { Driver } from "../../contract/drivers";
import type { Service } from "../../contract/services";
import type { Vehicle } from "../../contract/vehicles";
import { findUnavailabilityCause } from "../fleet/availability";
import { findExpiredDocument, type AuthorizationKind } from "../fleet/documents";
import { getLocalDate } from "../time/local-time";
import type { Interval } from "./travel";

const SERVICE_KINDS_BY_AUTHORIZATION: Record<AuthorizationKind, readonly Service["kind"][]> = {
  vtc: ["vtc", "transfer"],
  taxi: ["taxi", "transfer"],
  vd: ["transfer"],
};

/** A vehicle without a recorded authorisation may take any service. */
export function isVehicleAuthorized({ authorization }: Vehicle, serviceKind: Service["kind"]): boolean {
  return !authorization || SERVICE_KINDS_BY_AUTHORIZATION[authorization.kind].includes(serviceKind);
}

/** The issues that follow from the record of a driver or vehicle, whatever its other services. Blocks come first. */
export function checkFleetRecord(
  resource: Driver | Vehicle,
  interval: Interval,
  { timeZone, today }: { timeZone: string; today: string },
): AssignmentIssue[] {
  const document = findExpiredDocument(resource.documentExpiries, getLocalDate(interval.startMs, timeZone), today);
  const cause = findUnavailabilityCause(resource, interval, timeZone);

  const issues: AssignmentIssue[] = [];
  if (!resource.active) issues.push({ code: "RESOURCE_ARCHIVED" });
  if (document) issues.push({ code: "DOCUMENT_EXPIRED", document });
  if (cause) issues.push({ code: cause === "maintenance" ? "VEHICLE_UNAVAILABLE" : "DRIVER_UNAVAILABLE", cause });
  return issues;
}
