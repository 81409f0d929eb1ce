import { DomainError } from "../errors";

export const SERVICE_STATES = ["draft", "assigned", "confirmed", "started", "closed", "cancelled"] as const;
export type ServiceState = (typeof SERVICE_STATES)[number];

/** States in which a service waits for an action of its driver. */
export const OPEN_STATES: readonly ServiceState[] = ["assigned", "confirmed", "started"];

export const PLANNED_STATES: readonly ServiceState[] = ["draft", "assigned", "confirmed"];

const NEXT_STATES: Record<ServiceState, readonly ServiceState[]> = {
  draft: ["assigned", "cancelled"],
  assigned: ["confirmed", "draft", "cancelled"],
  confirmed: ["started", "assigned", "draft", "cancelled"],
  started: ["closed", "assigned", "cancelled"],
  closed: [],
  cancelled: [],
};

export function isFinishedState(state: ServiceState): boolean {
  return NEXT_STATES[state].length === 0;
}

/** The service has neither started nor been cancelled. */
export function isPlannedState(state: ServiceState): boolean {
  return PLANNED_STATES.includes(state);
}

export function assertTransition(currentState: ServiceState, nextState: ServiceState): void {
  if (!NEXT_STATES[currentState].includes(nextState)) {
    throw new DomainError("INVALID_TRANSITION", `Service state cannot change from ${currentState} to ${nextState}`);
  }
}
