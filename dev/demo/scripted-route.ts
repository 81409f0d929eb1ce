import type { Ping } from "@traslia/shared/contract/locations";
import { getInterval, type TimedRoute } from "@traslia/shared/domain/assignment/travel";

type Point = readonly [lat: number, lng: number];

/** Roughly the A-7, from Sotogrande to Nerja. */
const COAST_ROAD: readonly Point[] = [
  [36.3, -5.3],
  [36.38, -5.23],
  [36.44, -5.15],
  [36.47, -5.05],
  [36.5, -4.96],
  [36.52, -4.88],
  [36.5, -4.76],
  [36.51, -4.67],
  [36.56, -4.63],
  [36.6, -4.58],
  [36.63, -4.51],
  [36.675, -4.49],
  [36.72, -4.47],
  [36.745, -4.41],
  [36.73, -4.28],
  [36.73, -4.18],
  [36.76, -4.09],
  [36.755, -3.98],
  [36.76, -3.89],
];

function getDistance(left: Point, right: Point): number {
  return Math.hypot(left[0] - right[0], left[1] - right[1]);
}

function findNearestRoadIndex(point: Point): number {
  const distances = COAST_ROAD.map((roadPoint) => getDistance(roadPoint, point));
  return distances.indexOf(Math.min(...distances));
}

function buildPath(origin: Point, destination: Point): Point[] {
  const [entryIndex, exitIndex] = [findNearestRoadIndex(origin), findNearestRoadIndex(destination)];
  const road = COAST_ROAD.slice(Math.min(entryIndex, exitIndex) + 1, Math.max(entryIndex, exitIndex));
  return [origin, ...(entryIndex < exitIndex ? road : road.reverse()), destination];
}

/** Where the vehicle is at `at` if `route` runs on time. A route without coordinates yields (0, 0), which the server drops. */
export function getScriptedPing(route: TimedRoute, at: string): Ping {
  const path = buildPath([route.pickupLat ?? 0, route.pickupLng ?? 0], [route.dropoffLat ?? 0, route.dropoffLng ?? 0]);
  const { startMs, endMs } = getInterval(route);
  const progress = Math.min(1, Math.max(0, (Date.parse(at) - startMs) / (endMs - startMs))) * (path.length - 1);
  const [from, to] = [path[Math.floor(progress)]!, path[Math.ceil(progress)]!];
  const interpolateAxis = (axis: 0 | 1): number => from[axis] + (to[axis] - from[axis]) * (progress % 1);
  return { lat: interpolateAxis(0), lng: interpolateAxis(1), at };
}
