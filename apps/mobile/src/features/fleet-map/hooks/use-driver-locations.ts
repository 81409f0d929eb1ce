import { locationEndpoints, type Position } from "@traslia/shared/contract/locations";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { Service } from "@traslia/shared/contract/services";
import {
  indexLatestPositions,
  listDriverLocations,
  type DriverLocation,
} from "@traslia/shared/domain/locations/fleet-positions";
import { useEffect, useState } from "react";
import { useDrivers } from "@/features/fleet";
import { useNowMs } from "@/hooks/use-now";
import { combineQueries, type QueryState } from "@/services/api/combine-queries";
import { useApiList } from "@/services/api/queries";
import { subscribeToHubEvent } from "@/services/realtime/hub-events";

const RENDER_INTERVAL_MS = 400;
const CLOCK_RESOLUTION_MS = 10_000;

export type MapDriver = DriverLocation<Service>;

/** The newest `positionUpdated` of each driver since mounting. A large fleet's events share one render. */
function useReceivedPositions(): Position[] {
  const [positions, setPositions] = useState<Position[]>([]);
  useEffect(() => {
    const pendingPositions: Position[] = [];
    function flushPositions(): void {
      const newPositions = pendingPositions.splice(0);
      setPositions((previous) => [...indexLatestPositions([...previous, ...newPositions]).values()]);
    }
    return subscribeToHubEvent("positionUpdated", (position) => {
      if (pendingPositions.push(position) === 1) setTimeout(flushPositions, RENDER_INTERVAL_MS);
    });
  }, []);
  return positions;
}

export function useDriverLocations(): QueryState<MapDriver[]> {
  const nowMs = useNowMs(CLOCK_RESOLUTION_MS);
  const receivedPositions = useReceivedPositions();
  const { data, ...query } = combineQueries({
    drivers: useDrivers(),
    startedServices: useApiList(serviceEndpoints.list, { query: { state: "started" } }),
    // Positions that arrived while the map was closed are not in the cache.
    positions: useApiList(locationEndpoints.list, {}, { staleTime: 0 }),
  });
  return {
    ...query,
    data: data && listDriverLocations({ ...data, positions: [...data.positions, ...receivedPositions] }, nowMs),
  };
}
