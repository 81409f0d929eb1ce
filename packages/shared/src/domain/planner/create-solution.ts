import { groupBy } from "../collections";
import { HOUR_MS } from "../time/clock";
import { ANY_VEHICLE, buildFleet, INELIGIBLE, type PlannerDriver, type PlannerVehicle } from "./eligibility";
import { isEligible } from "./insert-job";
import { buildJobs, type Job } from "./jobs";
import type { PlannerInput } from "./planner-input";
import type { Route, Solution } from "./solution";

function listCandidateVehicles(driver: PlannerDriver, vehicles: PlannerVehicle[], fixedJobs: Job[]): PlannerVehicle[] {
  const indexes = new Set(driver.requiredVehicles);
  return indexes.has(ANY_VEHICLE)
    ? vehicles
    : vehicles.filter(({ id, index }) => indexes.has(index) || id === fixedJobs[0]?.service.vehicleId);
}

function listEligibleHours(driver: PlannerDriver, jobs: readonly Job[]): number[] {
  const eligibleJobs = jobs.filter(({ index }) => driver.requiredVehicles[index] !== INELIGIBLE);
  return [...new Set(eligibleJobs.map(({ startMs }) => Math.floor(startMs / HOUR_MS)))];
}

/**
 * Routes that hold only their fixed jobs. Drivers with the fewest candidates choose a vehicle first: the most versatile
 * one that is free in their hours. `primaryRoutes` have their vehicle to themselves for most of those hours.
 */
export function createSolution(input: PlannerInput): { solution: Solution; primaryRoutes: Route[] } {
  const jobs = buildJobs(input);
  const { drivers, vehicles } = buildFleet(input, jobs);
  const fixedJobsByDriverId = groupBy(jobs, (job) => job.isFixed && job.service.driverId);
  const eligibleJobCounts = vehicles.map(({ eligibility }) => eligibility.reduce((sum, value) => sum + value, 0));
  const reservedHours = vehicles.map(() => new Set<number>());
  const primaryRoutes: Route[] = [];

  const routes = drivers
    .flatMap((driver): Route[] => {
      const fixedJobs = fixedJobsByDriverId.get(driver.id) ?? [];
      const candidateVehicles = listCandidateVehicles(driver, vehicles, fixedJobs);
      const [vehicle] = candidateVehicles;
      return vehicle ? [{ driver, vehicle, candidateVehicles, jobs: fixedJobs }] : [];
    })
    .sort((left, right) => left.candidateVehicles.length - right.candidateVehicles.length);

  for (const route of routes) {
    const hours = listEligibleHours(route.driver, jobs);
    const { vehicle, freeHourCount } = route.candidateVehicles
      .map((candidate) => {
        const count = hours.filter((hour) => !reservedHours[candidate.index]!.has(hour)).length;
        return { vehicle: candidate, freeHourCount: count, score: count * eligibleJobCounts[candidate.index]! };
      })
      .reduce((best, option) => (option.score > best.score ? option : best));
    route.vehicle = vehicle;
    for (const hour of hours) reservedHours[vehicle.index]!.add(hour);
    if (freeHourCount > hours.length / 2) primaryRoutes.push(route);
  }

  const solution: Solution = {
    settings: input.settings,
    openJobs: jobs.filter((job) =>
      routes.some(
        ({ driver, candidateVehicles }) =>
          driver.requiredVehicles[job.index] !== INELIGIBLE &&
          candidateVehicles.some((vehicle) => isEligible(driver, vehicle, job)),
      ),
    ),
    routes,
    routeByJob: jobs.map(() => null),
    routesByVehicle: vehicles.map((vehicle) => routes.filter((route) => route.vehicle === vehicle)),
  };
  return { solution, primaryRoutes };
}
