import { isEligible } from "./insert-job";
import type { Job } from "./jobs";
import type { Route } from "./solution";
import { FORBIDDEN, MAX_COST, solveLinearAssignment } from "./solve-linear-assignment";

/** The last metres take most of a large auction's time, so this allows 180 m for 300 jobs and 18 km for 3,000. */
function getToleranceMeters(jobCount: number): number {
  return Math.max(1, jobCount ** 2 / 500);
}

/**
 * A chain of jobs for each route, from the cheapest matching of every job and route end to a predecessor: a route
 * start, an earlier job or, if unserved, itself. This relaxation checks consecutive jobs and the eligibility of each
 * chain's ends, so it is the optimum whenever drivers and vehicles are interchangeable and no duty limit binds.
 */
export function matchChains(
  routes: readonly Route[],
  jobs: readonly Job[],
  reportProgress: (progress: number) => void,
): Job[][] {
  // Columns are the route starts, then the jobs. Rows are the jobs, then the route ends.
  const jobRows = jobs.map((job, position) => {
    const costs = new Int32Array(routes.length + position + 1).fill(MAX_COST);
    routes.forEach(({ driver, vehicle }, column) => {
      costs[column] = isEligible(driver, vehicle, job) ? job.metersFromDepot : FORBIDDEN;
    });
    for (let index = 0; index < position; index += 1) {
      costs[routes.length + index] = job.metersFromJob[jobs[index]!.index]!;
    }
    return costs;
  });
  const routeEndRows = routes.map(({ driver, vehicle }, routeIndex) => {
    const costs = new Int32Array(routes.length + jobs.length).fill(FORBIDDEN);
    costs[routeIndex] = 0;
    jobs.forEach((job, position) => {
      if (isEligible(driver, vehicle, job)) costs[routes.length + position] = job.metersToDepot;
    });
    return costs;
  });

  const successors = solveLinearAssignment(
    [...jobRows, ...routeEndRows],
    getToleranceMeters(jobs.length),
    reportProgress,
  );
  return routes.map((_, routeIndex) => {
    const chain: Job[] = [];
    for (let row = successors[routeIndex]!; row < jobs.length; row = successors[routes.length + row]!) {
      chain.push(jobs[row]!);
    }
    return chain;
  });
}
