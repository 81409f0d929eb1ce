import type { UseQueryResult } from "@tanstack/react-query";
import { driverEndpoints, type Driver } from "@traslia/shared/contract/drivers";
import { vehicleEndpoints, type Vehicle } from "@traslia/shared/contract/vehicles";
import type { Fleet } from "@traslia/shared/domain/assignment/check-assignment";
import { indexById } from "@traslia/shared/domain/collections";
import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { useMemo } from "react";
import { combineQueries, type QueryState } from "@/services/api/combine-queries";
import { useApiList } from "@/services/api/queries";

/** `status` also changes when a shift, an absence or a maintenance window begins or ends. */
const QUERY_OPTIONS = { refetchInterval: MINUTE_MS };

export function useDrivers(): UseQueryResult<Driver[]> {
  return useApiList(driverEndpoints.list, {}, QUERY_OPTIONS);
}

export function useVehicles(): UseQueryResult<Vehicle[]> {
  return useApiList(vehicleEndpoints.list, {}, QUERY_OPTIONS);
}

export function useDriver(id: string | null | undefined): Driver | undefined {
  return useDrivers().data?.find((driver) => driver.id === id);
}

export function useVehicle(id: string | null | undefined): Vehicle | undefined {
  return useVehicles().data?.find((vehicle) => vehicle.id === id);
}

/** Drivers and vehicles by id. `data` keeps its identity until either list changes. */
export function useFleet(): QueryState<Fleet> {
  const query = combineQueries({ drivers: useDrivers(), vehicles: useVehicles() });
  const { drivers, vehicles } = query.data ?? {};
  const data = useMemo(
    () => drivers && vehicles && { driversById: indexById(drivers), vehiclesById: indexById(vehicles) },
    [drivers, vehicles],
  );
  return { ...query, data };
}
