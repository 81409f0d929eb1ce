import type { DriverAction } from "../../contract/driver-actions";
import type { Service } from "../../contract/services";
import { DomainError } from "../errors";
import { assertKmOrder } from "./service-result";
import { assertTransition } from "./service-states";

type DrivenService = Pick<
  Service,
  "state" | "startKm" | "routeSheetHash" | "arrivedAt" | "boardedAt" | "isVtcRequired" | "vtcStatus"
>;

export type RecordAction = Extract<DriverAction, { type: "add_expense" | "add_incident" }>;

/** An expense or incident adds a record, changes nothing on the service, and fits every state. */
export function isRecordAction(action: DriverAction): action is RecordAction {
  return action.type === "add_expense" || action.type === "add_incident";
}

export function isStartBlocked({ isVtcRequired, vtcStatus }: DrivenService): boolean {
  return isVtcRequired && vtcStatus !== "sent";
}

/** The changes that `action` makes to `service`, without any check. */
export function getActionChanges(service: DrivenService, action: DriverAction): Partial<Service> {
  switch (action.type) {
    case "confirm":
      return { state: "confirmed" };
    case "decline":
      return { state: "draft", driverId: null, vehicleId: null, declineReason: action.reason };
    case "start":
      return { state: "started", startKm: action.startKm, startedAt: action.occurredAt };
    case "arrive":
      return { arrivedAt: service.arrivedAt ?? action.occurredAt };
    case "board":
      return { boardedAt: service.boardedAt ?? action.occurredAt };
    case "close": {
      const { endKm, outcome = "completed", collectedAmount = null, occurredAt } = action;
      return { state: "closed", endKm, outcome, collectedAmount, closedAt: occurredAt };
    }
    case "add_expense":
    case "add_incident":
      return {};
  }
}

/** Like `getActionChanges`, and throws if `action` does not fit `service`. */
export function resolveDriverAction(service: DrivenService, action: DriverAction): Partial<Service> {
  const changes = getActionChanges(service, action);
  if (changes.state) {
    assertTransition(service.state, changes.state);
  } else if (!isRecordAction(action) && service.state !== "started") {
    throw new DomainError("INVALID_TRANSITION", `Action ${action.type} requires state started, not ${service.state}`);
  }
  if ("routeSheetHash" in action && action.routeSheetHash && action.routeSheetHash !== service.routeSheetHash) {
    throw new DomainError("ROUTE_SHEET_CHANGED", `routeSheetHash ${action.routeSheetHash} is not the current one`);
  }
  if (action.type === "start" && isStartBlocked(service)) {
    throw new DomainError("VTC_NOT_SENT", `Action start requires vtcStatus sent, not ${service.vtcStatus}`);
  }
  assertKmOrder(service.startKm, changes.endKm);
  return changes;
}
