import type { Service, ServiceFields } from "../../contract/services";
import { pickChangedFields } from "../changed-fields";
import { createValidationError, DomainError } from "../errors";
import { assertTransition, isFinishedState, type ServiceState } from "./service-states";

type EditedService = ServiceFields & Pick<Service, "id" | "state">;
type OfficeEditResult = Partial<
  ServiceFields & Pick<Service, "state" | "declineReason" | "startKm" | "startedAt" | "arrivedAt" | "boardedAt">
>;

const FIELDS_REQUIRING_CONFIRMATION = ["start", "pickup", "dropoff"] as const;
const CANCELLED_SERVICE_FIELDS = ["officeNotes", "clientId", "agencyId", "externalReference"] as const;
const EDITABLE_FIELDS_BY_STATE: Partial<Record<ServiceState, readonly (keyof ServiceFields)[]>> = {
  closed: [...CANCELLED_SERVICE_FIELDS, "price", "vatRate", "paymentMethod"],
  cancelled: CANCELLED_SERVICE_FIELDS,
};

export function isFieldEditable(state: ServiceState, field: keyof ServiceFields): boolean {
  return EDITABLE_FIELDS_BY_STATE[state]?.includes(field) ?? true;
}

function getStateAfterEdit(service: EditedService, changes: Partial<ServiceFields>): ServiceState {
  if (isFinishedState(service.state)) return service.state;

  const { driverId, vehicleId } = { ...service, ...changes };
  if (!driverId || !vehicleId) return "draft";
  if (service.state === "draft" || "driverId" in changes || "vehicleId" in changes) return "assigned";

  const needsConfirmation = FIELDS_REQUIRING_CONFIRMATION.some((field) => field in changes);
  return service.state === "confirmed" && needsConfirmation ? "assigned" : service.state;
}

/** Coordinates and municipality describe an address, so a new address that brings none of its own clears them. */
function clearStaleCoordinates(service: EditedService, changes: Partial<ServiceFields>): Partial<ServiceFields> {
  const { pickup = service.pickup, dropoff = service.dropoff } = changes;
  return {
    ...(pickup !== service.pickup && { pickupLat: null, pickupLng: null, pickupMunicipalityCode: null }),
    ...(dropoff !== service.dropoff && { dropoffLat: null, dropoffLng: null, dropoffMunicipalityCode: null }),
    ...changes,
  };
}

/** The fields that an office edit really changes, with the state change that follows from them. */
export function resolveOfficeEdit(
  service: EditedService,
  requestedChanges: Partial<ServiceFields>,
  reason?: string | null,
): OfficeEditResult {
  const changes = pickChangedFields<ServiceFields>(service, clearStaleCoordinates(service, requestedChanges));
  const lockedField = Object.keys(changes).find(
    (field) => !isFieldEditable(service.state, field as keyof ServiceFields),
  );
  if (lockedField) {
    throw new DomainError("SERVICE_FINISHED", `${lockedField} cannot change on ${service.state} service ${service.id}`);
  }

  const state = getStateAfterEdit(service, changes);
  if (state === service.state) return changes;

  assertTransition(service.state, state);
  if (service.state !== "started") return { ...changes, state, declineReason: null };

  if (!reason) {
    throw createValidationError({
      field: "reason",
      code: "REQUIRED",
      message: "Required to reassign a started service",
    });
  }
  return { ...changes, state, startKm: null, startedAt: null, arrivedAt: null, boardedAt: null };
}
