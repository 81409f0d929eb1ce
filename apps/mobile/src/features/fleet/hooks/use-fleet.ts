import type { UseQueryResult } from "@tanstack/react-query";
import { driverEndpoints, type Driver } from "@traslia/shared/contract/drivers";
import { vehicleEndpoints, type Vehicle } from "@traslia/shared/contract/vehicles";
import { useApiList } from "@/services/api/queries";

export function useDrivers(): UseQueryResult<Driver[]> {
  return useApiList(driverEndpoints.list);
}

export function useVehicles(): UseQueryResult<Vehicle[]> {
  return useApiList(vehicleEndpoints.list);
}
