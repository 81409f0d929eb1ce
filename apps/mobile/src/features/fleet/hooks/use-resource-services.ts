import type { Driver } from "@traslia/shared/contract/drivers";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { ServiceOutline } from "@traslia/shared/contract/services";
import type { Vehicle } from "@traslia/shared/contract/vehicles";
import { findUnavailabilityCause } from "@traslia/shared/domain/fleet/availability";
import { isFinishedState, isPlannedState } from "@traslia/shared/domain/services/service-states";
import { useToday } from "@/hooks/use-now";
import { useApiList } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";

type ResourceServices = {
  services: ServiceOutline[];
  /** Those that start during an absence or maintenance window; all that are yet to start, if it is archived. */
  uncoveredServices: ServiceOutline[];
};

/** The unfinished services of a driver or vehicle from today on. Empty until they have loaded. */
export function useResourceServices(resource: Driver | Vehicle | undefined): ResourceServices {
  const { timeZone } = useFormatter();
  const filter = resource && "plate" in resource ? { vehicleId: resource.id } : { driverId: resource?.id };
  const { data = [] } = useApiList(
    serviceEndpoints.listOutlines,
    { query: { ...filter, from: useToday() } },
    { enabled: resource !== undefined },
  );
  const services = data.filter(({ state }) => !isFinishedState(state));

  function isUncovered({ state, start }: ServiceOutline): boolean {
    if (!resource || !isPlannedState(state)) return false;
    const startMs = Date.parse(start);
    const cause = findUnavailabilityCause(resource, { startMs, endMs: startMs + 1 }, timeZone);
    return !resource.active || cause === "absence" || cause === "maintenance";
  }
  return { services, uncoveredServices: services.filter(isUncovered) };
}
