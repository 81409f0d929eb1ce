import type { Position } from "../../contract/locations";
import { HOUR_MS, MINUTE_MS } from "../time/clock";

const STALE_AFTER_MS = 10 * MINUTE_MS;
/** How long the map keeps the point at which a driver finished. */
const FREE_DRIVER_VISIBILITY_MS = 2 * HOUR_MS;

type StartedService = { driverId: string | null; startedAt: string | null };

export type DriverLocation<Service> = {
  id: string;
  name: string;
  /** Absent for a driver who has finished. */
  service?: Service;
  /** Absent for a driver who has sent nothing during `service`. */
  position?: Position & { isStale: boolean };
};

/** The newest of `positions` for each driver, whatever their order. */
export function indexLatestPositions(positions: Iterable<Position>): Map<string, Position> {
  const positionsByDriverId = new Map<string, Position>();
  for (const position of positions) {
    const latestAt = positionsByDriverId.get(position.driverId)?.at ?? "";
    if (position.at > latestAt) positionsByDriverId.set(position.driverId, position);
  }
  return positionsByDriverId;
}

/** The drivers that the fleet map lists: those on service, then those who finished recently. */
export function listDriverLocations<Service extends StartedService>(
  fleet: { drivers: { id: string; name: string }[]; startedServices: Service[]; positions: Position[] },
  nowMs: number,
): DriverLocation<Service>[] {
  const positionsByDriverId = indexLatestPositions(fleet.positions);
  const servicesByDriverId = new Map(fleet.startedServices.map((service) => [service.driverId, service]));
  return fleet.drivers
    .map(({ id, name }): DriverLocation<Service> => {
      const service = servicesByDriverId.get(id);
      const position = positionsByDriverId.get(id);
      const earliestMs = service?.startedAt ? Date.parse(service.startedAt) : nowMs - FREE_DRIVER_VISIBILITY_MS;
      if (!position || Date.parse(position.at) < earliestMs) return { id, name, service };
      return {
        id,
        name,
        service,
        position: { ...position, isStale: nowMs - Date.parse(position.at) > STALE_AFTER_MS },
      };
    })
    .filter(({ service, position }) => service ?? position)
    .sort((left, right) => Number(!left.service) - Number(!right.service));
}
