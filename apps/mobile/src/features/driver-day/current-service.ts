import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import { HOUR_MS } from "@traslia/shared/domain/time/clock";
import type { OwnService } from "@/services/outbox/apply-entries";

const OVERDUE_LIMIT_MS = 6 * HOUR_MS;

export function isOpenService({ state, isWithdrawn }: OwnService): boolean {
  return OPEN_STATES.includes(state) && !isWithdrawn;
}

/** The latest service in progress, else the next one. One that was left open long ago comes last. */
export function findCurrentService(services: readonly OwnService[], nowMs: number): OwnService | undefined {
  const openServices = services.filter(isOpenService);
  return (
    openServices.findLast(({ state }) => state === "started") ??
    openServices.find(({ start }) => nowMs - Date.parse(start) < OVERDUE_LIMIT_MS) ??
    openServices[0]
  );
}
