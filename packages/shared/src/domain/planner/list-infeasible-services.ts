import { checkAssignment, type AssignedService, type AssignmentContext } from "../assignment/check-assignment";
import { getInterval } from "../assignment/travel";
import { indexById } from "../collections";
import { findShiftVehicleId, getDayInterval } from "./shift-vehicle";

/**
 * The `plannedServices` of `date` that have a block or warning, name a deleted driver or vehicle, or make a driver
 * change vehicle. The schedule of `context` includes them.
 */
export function listInfeasibleServices(
  plannedServices: readonly AssignedService[],
  date: string,
  context: AssignmentContext,
): AssignedService[] {
  const { driversById, vehiclesById, schedule, timeZone } = context;
  const plannedServicesById = indexById(plannedServices);
  const day = getDayInterval(date, timeZone);

  return plannedServices.filter((service) => {
    const { state, driverId, vehicleId } = service;
    if (state === "draft") return false;
    if (!driversById.has(driverId) || !vehiclesById.has(vehicleId)) return true;
    const fixedEntries = schedule.entriesByDriverId
      .get(driverId)!
      .filter((entry) => !plannedServicesById.has(entry.service.id));
    const shiftVehicleId = findShiftVehicleId(getInterval(service), fixedEntries, day, context) ?? vehicleId;
    return shiftVehicleId !== vehicleId || checkAssignment(service, context).length > 0;
  });
}
