import type { DriverAction } from "../../contract/driver-actions";
import type { DriverService } from "../../contract/services";
import { HOUR_MS } from "../time/clock";

const MAX_USUAL_TRIP_KM = 1000;
const EARLY_START_MS = 3 * HOUR_MS;

export type ActionWarning = "EARLY_START" | "BELOW_LAST_READING" | "OTHER_SERVICE_STARTED" | "LONG_TRIP";

/** Reasons to ask the driver for confirmation before `action`. The server accepts the action regardless. */
export function listActionWarnings(
  service: Pick<DriverService, "id" | "start" | "startKm" | "vehicle">,
  action: DriverAction,
  ownServices: readonly Pick<DriverService, "id" | "state">[],
): ActionWarning[] {
  const warnings: ActionWarning[] = [];
  if (action.type === "start") {
    if (Date.parse(service.start) - Date.parse(action.occurredAt) > EARLY_START_MS) warnings.push("EARLY_START");
    if (action.startKm < (service.vehicle?.odometerKm ?? 0)) warnings.push("BELOW_LAST_READING");
    if (ownServices.some(({ id, state }) => state === "started" && id !== service.id))
      warnings.push("OTHER_SERVICE_STARTED");
  }
  if (action.type === "close" && action.endKm - (service.startKm ?? 0) > MAX_USUAL_TRIP_KM) warnings.push("LONG_TRIP");
  return warnings;
}
