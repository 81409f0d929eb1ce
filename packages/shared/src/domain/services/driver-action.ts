import type { DriverAction } from "../../contract/driver-actions";
import type { Service } from "../../contract/services";
import { createValidationError } from "../errors";
import { assertTransition } from "./service-states";

type DriverActionResult = Partial<
  Pick<Service, "state" | "driverId" | "vehicleId" | "declineReason" | "startKm" | "endKm" | "startedAt" | "closedAt">
>;

function assertKmOrder(startKm: number, endKm: number): void {
  if (endKm < startKm) {
    throw createValidationError({
      field: "endKm",
      code: "END_KM_BELOW_START_KM",
      message: `endKm ${endKm} is below startKm ${startKm}`,
      params: { startKm },
    });
  }
}

/** The changes that `action` makes to `service`. Throws if the action does not fit the service's state. */
export function resolveDriverAction(
  service: Pick<Service, "state" | "startKm">,
  action: DriverAction,
): DriverActionResult {
  switch (action.type) {
    case "confirm":
      assertTransition(service.state, "confirmed");
      return { state: "confirmed" };
    case "decline":
      assertTransition(service.state, "draft");
      return { state: "draft", driverId: null, vehicleId: null, declineReason: action.reason };
    case "start":
      assertTransition(service.state, "started");
      return { state: "started", startKm: action.startKm, startedAt: action.occurredAt };
    case "close":
      assertTransition(service.state, "closed");
      assertKmOrder(service.startKm ?? 0, action.endKm);
      return { state: "closed", endKm: action.endKm, closedAt: action.occurredAt };
  }
}
