import type { PlanRequest } from "@traslia/shared/contract/plans";
import { indexById } from "@traslia/shared/domain/collections";
import { DomainError } from "@traslia/shared/domain/errors";
import { applyAssignments } from "@traslia/shared/domain/planner/apply-assignments";
import type { PlannerInput } from "@traslia/shared/domain/planner/planner-input";
import type { PlanRow } from "../../db/schema/plans";
import { getToday, type TenantContext } from "../../db/tenant-context";
import { driverRepository } from "../../repositories/drivers";
import { listPlannerServices } from "../../repositories/plans";
import { vehicleRepository } from "../../repositories/vehicles";
import { listSurroundingServices } from "../services/load-assignment-context";

/** The planner's memory is quadratic in the services of the day. */
const MAX_SERVICE_COUNT = 5000;

/** `baseline` lists the services that the planner may change. */
type PlannerSnapshot = { input: PlannerInput; baseline: PlanRow["baseline"] };

export async function loadPlannerInput(
  context: TenantContext,
  { date, seed, replanUnconfirmed }: PlanRequest,
): Promise<PlannerSnapshot> {
  const { company } = context;
  const services = await listPlannerServices(context, date, MAX_SERVICE_COUNT + 1);
  if (services.length > MAX_SERVICE_COUNT) {
    throw new DomainError("PLAN_TOO_LARGE", `Date ${date} has more than ${MAX_SERVICE_COUNT} services`, {
      params: { limit: MAX_SERVICE_COUNT },
    });
  }
  const drivers = await driverRepository.listAll(context);
  const vehicles = await vehicleRepository.listAll(context);
  const surroundingServices = await listSurroundingServices(
    context,
    services,
    drivers.map(({ id }) => id),
    vehicles.map(({ id }) => id),
  );

  const servicesById = indexById(services);
  const releasedServices = services.filter(({ state }) => replanUnconfirmed && state === "assigned");
  return {
    input: {
      date,
      seed,
      services: applyAssignments(
        services,
        releasedServices.map(({ id }) => ({ serviceId: id, driverId: null, vehicleId: null })),
      ),
      adjacentServices: surroundingServices.filter(({ id }) => !servicesById.has(id)),
      drivers,
      vehicles,
      depot: company.depot,
      settings: company,
      timeZone: company.timeZone,
      today: getToday(context),
    },
    baseline: [...services.filter(({ state }) => state === "draft"), ...releasedServices].map(
      ({ id, version, driverId, vehicleId }) => ({ serviceId: id, version, driverId, vehicleId }),
    ),
  };
}
