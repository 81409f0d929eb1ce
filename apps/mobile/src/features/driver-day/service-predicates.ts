import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import type { OwnService } from "@/services/outbox/apply-entries";

export function isOpenService({ state, isWithdrawn }: OwnService): boolean {
  return OPEN_STATES.includes(state) && !isWithdrawn;
}

export function needsConfirmation({ state, isWithdrawn }: OwnService): boolean {
  return state === "assigned" && !isWithdrawn;
}

export function isRouteSheetValid({ state, isWithdrawn }: OwnService): boolean {
  return state !== "cancelled" && !isWithdrawn;
}
