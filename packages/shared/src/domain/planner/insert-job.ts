import { exceedsDuty, getGapMs, isRest } from "../assignment/duty";
import { ANY_VEHICLE, type PlannerDriver, type PlannerVehicle } from "./eligibility";
import { findPosition, getJobAt, type Job } from "./jobs";
import type { Route, Solution } from "./solution";
import { FORBIDDEN } from "./solve-linear-assignment";

export function isEligible(driver: PlannerDriver, vehicle: PlannerVehicle, { index }: Job): boolean {
  const requiredVehicle = driver.requiredVehicles[index];
  return (requiredVehicle === vehicle.index || requiredVehicle === ANY_VEHICLE) && vehicle.eligibility[index] === 1;
}

function hasConflict({ jobs }: Route, job: Job): boolean {
  for (const other of jobs) {
    const meters = other.index < job.index ? job.metersFromJob[other.index] : other.metersFromJob[job.index];
    if (meters === FORBIDDEN) return true;
  }
  return false;
}

/** Whether `job` starts between two consecutive jobs of another driver that no rest separates. */
function interruptsShift({ settings }: Solution, earlier?: Job, job?: Job, later?: Job): boolean {
  if (!earlier || !job || !later || job.index < earlier.index || job.index > later.index) return false;
  return !isRest(getGapMs(earlier, later), settings.minRestMinutes);
}

/** Whether adding `job` to `route` makes either driver use their common vehicle during the other's shift. */
function interleavesShifts(solution: Solution, route: Route, otherRoute: Route, job: Job): boolean {
  const position = findPosition(route.jobs, job);
  const otherPosition = findPosition(otherRoute.jobs, job);
  const otherPrevious = getJobAt(otherRoute.jobs, otherPosition - 1);
  const otherNext = getJobAt(otherRoute.jobs, otherPosition);
  return (
    interruptsShift(solution, otherPrevious, job, otherNext) ||
    interruptsShift(solution, getJobAt(route.jobs, position - 1), otherPrevious, job) ||
    interruptsShift(solution, job, otherNext, getJobAt(route.jobs, position))
  );
}

/** The search's only feasibility check: removing a job never breaks a rule. */
export function canInsertJob(solution: Solution, route: Route, job: Job): boolean {
  if (!isEligible(route.driver, route.vehicle, job)) return false;
  for (const vehicleRoute of solution.routesByVehicle[route.vehicle.index]!) {
    if (hasConflict(vehicleRoute, job)) return false;
    if (vehicleRoute !== route && interleavesShifts(solution, route, vehicleRoute, job)) return false;
  }
  const { entries } = route.driver;
  return !exceedsDuty(job, entries.length > 0 ? entries.concat(route.jobs) : route.jobs, solution.settings);
}

export function insertJob(solution: Solution, route: Route, job: Job): void {
  route.jobs = route.jobs.toSpliced(findPosition(route.jobs, job), 0, job);
  solution.routeByJob[job.index] = route;
}

/** Inserts, in the given order, each of `jobs` that is feasible. */
export function insertFeasibleJobs(solution: Solution, route: Route, jobs: readonly Job[]): void {
  for (const job of jobs) if (canInsertJob(solution, route, job)) insertJob(solution, route, job);
}
