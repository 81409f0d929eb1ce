import { absenceEndpoints } from "@traslia/shared/contract/absences";
import { documentEndpoints } from "@traslia/shared/contract/documents";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import {
  maintenanceEntryEndpoints,
  maintenanceWindowEndpoints,
  vehicleUsageEndpoints,
} from "@traslia/shared/contract/maintenance";
import { vehicleEndpoints } from "@traslia/shared/contract/vehicles";
import { driverRepository } from "../../repositories/drivers";
import { maintenanceEntryRepository } from "../../repositories/maintenance-entries";
import { absenceRepository, maintenanceWindowRepository } from "../../repositories/unavailability";
import { listMonthlyUsage } from "../../repositories/vehicle-usage";
import { vehicleRepository } from "../../repositories/vehicles";
import { createDriver } from "../../use-cases/fleet/create-driver";
import { deleteVehicle } from "../../use-cases/fleet/delete-vehicle";
import { documentUseCases } from "../../use-cases/fleet/manage-documents";
import { withRouteSheetRefresh } from "../../use-cases/route-sheets/refresh-route-sheets";
import { bindEndpoint, type Route } from "../bind-endpoint";
import { bindResource } from "../bind-resource";

export const fleetRoutes: Route[] = [
  ...bindResource(driverEndpoints, withRouteSheetRefresh("driverId", { ...driverRepository, create: createDriver })),
  ...bindResource(
    vehicleEndpoints,
    withRouteSheetRefresh("vehicleId", { ...vehicleRepository, remove: deleteVehicle }),
  ),
  ...bindResource(documentEndpoints, documentUseCases),
  ...bindResource(absenceEndpoints, absenceRepository),
  ...bindResource(maintenanceEntryEndpoints, maintenanceEntryRepository),
  ...bindResource(maintenanceWindowEndpoints, maintenanceWindowRepository),
  bindEndpoint(vehicleUsageEndpoints.get, async (context, { params }) => {
    const vehicle = await vehicleRepository.get(context, params.id);
    return { months: await listMonthlyUsage(context, vehicle.id) };
  }),
];
