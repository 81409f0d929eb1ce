import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { vehicleEndpoints } from "@traslia/shared/contract/vehicles";
import { driverRepository } from "../../repositories/drivers";
import { vehicleRepository } from "../../repositories/vehicles";
import { deleteVehicle } from "../../use-cases/fleet/delete-vehicle";
import type { Route } from "../bind-endpoint";
import { bindResource } from "../bind-resource";

export const fleetRoutes: Route[] = [
  ...bindResource(driverEndpoints, driverRepository),
  ...bindResource(vehicleEndpoints, { ...vehicleRepository, remove: deleteVehicle }),
];
