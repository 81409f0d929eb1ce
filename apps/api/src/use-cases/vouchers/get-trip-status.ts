import { getStatusLinkExpiry, getTripStage, isAssignmentDisclosed } from "@traslia/shared/domain/services/trip-stage";
import type { Dependencies } from "../../dependencies";
import { driverRepository } from "../../repositories/drivers";
import { createInvalidLinkError, lockLinkSubjectId } from "../../repositories/link-tokens";
import { getService } from "../../repositories/services";
import { vehicleRepository } from "../../repositories/vehicles";
import type { TripStatus } from "../../status-page/render-status-page";
import { runInTokenTransaction } from "../auth/run-in-token-transaction";

/** Throws `INVALID_LINK` for an unknown or expired token. */
export function getTripStatus(dependencies: Dependencies, token: string): Promise<TripStatus> {
  const invalidTokenError = createInvalidLinkError();
  return runInTokenTransaction(dependencies, { token, invalidTokenError }, async (context) => {
    const service = await getService(context, await lockLinkSubjectId(context, "passenger_status", token));
    if (getStatusLinkExpiry(service) <= context.now) throw invalidTokenError;

    const status = {
      company: context.company,
      start: service.start,
      pickup: service.pickup,
      stage: getTripStage(service),
    };
    if (!isAssignmentDisclosed(status.stage) || !service.driverId || !service.vehicleId) return status;
    const { name } = await driverRepository.get(context, service.driverId);
    const { plate, model } = await vehicleRepository.get(context, service.vehicleId);
    return { ...status, assignment: { driverFirstName: name.split(/\s/)[0]!, plate, model } };
  });
}
