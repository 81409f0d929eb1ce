import type { DispatchSettings } from "../../contract/company";
import type { Proposal } from "../../contract/plans";
import { DAY_MS } from "../time/clock";
import type { PlannerDriver, PlannerVehicle } from "./eligibility";
import { getLegMeters, type Job } from "./jobs";

/** Keeps the workload term of a move below one metre, so that it only breaks ties in distance. */
const WORKLOAD_WEIGHT = 0.1 / DAY_MS ** 2;

/** One driver's day. */
export type Route = {
  driver: PlannerDriver;
  /** The vehicle of every job that is not fixed. */
  vehicle: PlannerVehicle;
  candidateVehicles: PlannerVehicle[];
  /** In order of start. Replaced rather than mutated, so that a snapshot can share it. */
  jobs: readonly Job[];
};

export type Solution = {
  settings: DispatchSettings;
  /** The jobs that are not fixed and that some route is eligible for. */
  openJobs: Job[];
  routes: Route[];
  /** By job index. */
  routeByJob: (Route | null)[];
  /** By vehicle index. */
  routesByVehicle: Route[][];
};

export type RouteSnapshot = Pick<Route, "vehicle" | "jobs"> & { route: Route };

/** Empty metres, plus a convex function of the time worked, which is least when work is shared evenly. */
export function sumRouteCosts(routes: readonly Pick<Route, "jobs">[]): number {
  let meters = 0;
  let workloadCost = 0;
  for (const { jobs } of routes) {
    let previous: Job | undefined;
    let workMs = 0;
    for (const job of jobs) {
      meters += getLegMeters(previous, job);
      workMs += job.endMs - job.startMs;
      previous = job;
    }
    meters += getLegMeters(previous, undefined);
    workloadCost += WORKLOAD_WEIGHT * workMs * workMs;
  }
  return meters + workloadCost;
}

export function listUnassignedJobs({ openJobs, routeByJob }: Solution): Job[] {
  return openJobs.filter((job) => routeByJob[job.index] === null);
}

export function listProposedAssignments({ openJobs, routeByJob }: Solution): Proposal["assignments"] {
  return openJobs.flatMap(({ index, service }) => {
    const route = routeByJob[index];
    return route ? [{ serviceId: service.id, driverId: route.driver.id, vehicleId: route.vehicle.id }] : [];
  });
}

export function setVehicle({ routesByVehicle }: Solution, route: Route, vehicle: PlannerVehicle): void {
  if (route.vehicle === vehicle) return;
  const previousRoutes = routesByVehicle[route.vehicle.index]!;
  previousRoutes.splice(previousRoutes.indexOf(route), 1);
  routesByVehicle[vehicle.index]!.push(route);
  route.vehicle = vehicle;
}

/** Removes and returns the jobs from `startPosition` up to `endPosition` (exclusive) that are not fixed. */
export function removeJobs(
  solution: Solution,
  route: Route,
  startPosition = 0,
  endPosition = route.jobs.length,
): Job[] {
  const keptJobs: Job[] = [];
  const removedJobs: Job[] = [];
  for (let position = 0; position < route.jobs.length; position += 1) {
    const job = route.jobs[position]!;
    (job.isFixed || position < startPosition || position >= endPosition ? keptJobs : removedJobs).push(job);
  }
  for (const job of removedJobs) solution.routeByJob[job.index] = null;
  route.jobs = keptJobs;
  return removedJobs;
}

export function takeSnapshots(routes: readonly Route[]): RouteSnapshot[] {
  return routes.map((route) => ({ route, vehicle: route.vehicle, jobs: route.jobs }));
}

export function restoreSnapshots(solution: Solution, snapshots: readonly RouteSnapshot[]): void {
  for (const { route } of snapshots) for (const job of route.jobs) solution.routeByJob[job.index] = null;
  for (const { route, vehicle, jobs } of snapshots) {
    setVehicle(solution, route, vehicle);
    route.jobs = jobs;
    for (const job of jobs) solution.routeByJob[job.index] = route;
  }
}
