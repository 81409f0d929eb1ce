import { canInsertJob, insertJob } from "./insert-job";
import { findPosition, getJobAt, getLegMeters, type Job } from "./jobs";
import { drawFraction, drawIndex, type RandomGenerator } from "./random";
import type { Route, Solution } from "./solution";
import { FORBIDDEN } from "./solve-linear-assignment";

/** The chance of skipping a route, which lets the search leave the greedy choice. */
const SKIP_PROBABILITY = 0.03;
const SHUFFLE_PROBABILITY = 0.5;

function getDetourMeters({ jobs }: Route, job: Job): number {
  const position = findPosition(jobs, job);
  const previous = getJobAt(jobs, position - 1);
  const inboundMeters = getLegMeters(previous, job);
  if (inboundMeters === FORBIDDEN) return Infinity;
  const next = getJobAt(jobs, position);
  const outboundMeters = getLegMeters(job, next);
  return outboundMeters === FORBIDDEN ? Infinity : inboundMeters + outboundMeters - getLegMeters(previous, next);
}

/** Inserts `job` into the feasible route with the shortest detour, then the fewest jobs. Returns false if there is none. */
export function insertCheapest(
  solution: Solution,
  routes: readonly Route[],
  job: Job,
  generator?: RandomGenerator,
): boolean {
  let bestRoute: Route | undefined;
  let minCost = Infinity;
  for (const route of routes) {
    const cost = getDetourMeters(route, job) - 1 / (route.jobs.length + 2);
    if (cost >= minCost || (generator && drawFraction(generator) < SKIP_PROBABILITY)) continue;
    if (canInsertJob(solution, route, job)) {
      bestRoute = route;
      minCost = cost;
    }
  }
  if (bestRoute) insertJob(solution, bestRoute, job);
  return bestRoute !== undefined;
}

/** In place: at random, by ascending start or by descending start. */
function reorderJobs(jobs: Job[], generator: RandomGenerator): void {
  if (drawFraction(generator) >= SHUFFLE_PROBABILITY) {
    const direction = drawFraction(generator) < 0.5 ? 1 : -1;
    jobs.sort((left, right) => direction * (left.index - right.index));
    return;
  }
  for (let index = 1; index < jobs.length; index += 1) {
    const otherIndex = drawIndex(generator, index + 1);
    const job = jobs[index]!;
    jobs[index] = jobs[otherIndex]!;
    jobs[otherIndex] = job;
  }
}

/** Inserts `jobs` into `routes` and returns how many were infeasible. Stops once that exceeds `maxFailureCount`. */
export function recreateRoutes(
  solution: Solution,
  routes: readonly Route[],
  jobs: Job[],
  maxFailureCount: number,
  generator: RandomGenerator,
): number {
  reorderJobs(jobs, generator);
  let failureCount = 0;
  for (const job of jobs) {
    if (!insertCheapest(solution, routes, job, generator)) failureCount += 1;
    if (failureCount > maxFailureCount) break;
  }
  return failureCount;
}
