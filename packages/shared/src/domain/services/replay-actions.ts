import type { DriverAction } from "../../contract/driver-actions";
import type { Handover } from "../../contract/handovers";
import type { Service } from "../../contract/services";
import { DomainError } from "../errors";
import { getActionChanges } from "./driver-action";
import { hasAssignment, type Assignment } from "./former-assignments";
import { assertKmOrder } from "./service-result";
import { SERVICE_STATES } from "./service-states";

type AssignedService = Pick<Service, "driverId" | "vehicleId" | "startedAt">;

export function isStartedByOtherAssignment(service: AssignedService, assignment: Assignment): boolean {
  return service.startedAt !== null && !hasAssignment(service, assignment);
}

function restoreAssignment(service: Service, assignment: Assignment, handover?: Handover): Service {
  if (hasAssignment(service, assignment) && service.state !== "cancelled") return service;
  const { startKm, startedAt } = handover ?? service;
  return {
    ...service,
    driverId: assignment.driverId,
    vehicleId: assignment.vehicleId,
    startKm,
    startedAt,
    state: startedAt ? "started" : "assigned",
    declineReason: null,
    cancelReason: null,
    cancellationFee: null,
  };
}

/** Takes the action's values, but never moves a service back from a state that it has reached since. */
function replayAction(service: Service, action: DriverAction): Service {
  if (action.type === "decline") return service;
  const { state = service.state, ...changes } = getActionChanges(service, action);
  const isAdvance = SERVICE_STATES.indexOf(state) > SERVICE_STATES.indexOf(service.state);
  return { ...service, ...changes, ...(isAdvance && { state }) };
}

/** `service` with `assignment` restored and `actions` applied past the state checks. `handover` is the one being undone. */
export function replayActions(
  service: Service,
  assignment: Assignment,
  actions: readonly DriverAction[],
  handover?: Handover,
): Service {
  if (isStartedByOtherAssignment(service, assignment)) {
    throw new DomainError(
      "STARTED_BY_OTHER_DRIVER",
      `Service ${service.id} was started with another driver or vehicle`,
    );
  }
  const replayedService = actions.reduce(replayAction, restoreAssignment(service, assignment, handover));
  assertKmOrder(replayedService.startKm, replayedService.endKm);

  const lastAction = actions.at(-1);
  const isDeclined = lastAction?.type === "decline" && ["assigned", "confirmed"].includes(replayedService.state);
  return isDeclined ? { ...replayedService, ...getActionChanges(replayedService, lastAction) } : replayedService;
}
