import { INELIGIBLE } from "./eligibility";
import { insertFeasibleJobs, isEligible } from "./insert-job";
import { findPosition, type Job } from "./jobs";
import { drawFraction, drawIndex, drawItem, type RandomGenerator } from "./random";
import { removeJobs, setVehicle, type Route, type Solution } from "./solution";

const MAX_ROUTE_COUNT = 5;
const MAX_ROUTE_DRAW_COUNT = 20;
const MAX_STRING_LENGTH = 3;
const VEHICLE_CHANGE_PROBABILITY = 0.1;
const CROSSOVER_PROBABILITY = 0.5;
const END_REMOVAL_PROBABILITY = 0.1;

/** The route of `seedJob`, if it has one, and a few others that could take it. */
export function selectRoutes({ routes, routeByJob }: Solution, seedJob: Job, generator: RandomGenerator): Route[] {
  const seedRoute = routeByJob[seedJob.index];
  const selectedRoutes = seedRoute ? [seedRoute] : [];
  const routeCount = 2 + drawIndex(generator, MAX_ROUTE_COUNT - 1);
  for (let drawCount = 0; drawCount < MAX_ROUTE_DRAW_COUNT && selectedRoutes.length < routeCount; drawCount += 1) {
    const route = drawItem(generator, routes);
    const isCandidate =
      route.candidateVehicles.length > 1
        ? route.driver.requiredVehicles[seedJob.index] !== INELIGIBLE
        : isEligible(route.driver, route.vehicle, seedJob);
    // The first draw is unconditional: a route that cannot take `seedJob` may take a job that it displaces.
    if ((isCandidate || drawCount === 0) && !selectedRoutes.includes(route)) selectedRoutes.push(route);
  }
  return selectedRoutes;
}

/** Gives `route` another vehicle: that of `otherRoute` in exchange, or a random one. */
function changeVehicle(
  solution: Solution,
  route: Route,
  otherRoute: Route | undefined,
  generator: RandomGenerator,
): void {
  const jobs = removeJobs(solution, route);
  if (otherRoute && otherRoute.candidateVehicles.length > 1 && drawFraction(generator) < 0.5) {
    const otherJobs = removeJobs(solution, otherRoute);
    const { vehicle } = route;
    setVehicle(solution, route, otherRoute.vehicle);
    setVehicle(solution, otherRoute, vehicle);
    insertFeasibleJobs(solution, otherRoute, otherJobs);
  } else {
    setVehicle(solution, route, drawItem(generator, route.candidateVehicles));
  }
  insertFeasibleJobs(solution, route, jobs);
}

function removeSide(solution: Solution, route: Route, seedJob: Job, isTail: boolean): Job[] {
  const position = findPosition(route.jobs, seedJob);
  return isTail ? removeJobs(solution, route, position) : removeJobs(solution, route, 0, position).reverse();
}

/** 2-opt*: the routes exchange their jobs after, or before, the start of `seedJob`. */
function crossRoutes(solution: Solution, route: Route, otherRoute: Route, seedJob: Job, isTail: boolean): void {
  const jobs = removeSide(solution, route, seedJob, isTail);
  insertFeasibleJobs(solution, route, removeSide(solution, otherRoute, seedJob, isTail));
  insertFeasibleJobs(solution, otherRoute, jobs);
}

/** Removes from each of `routes` a string of jobs around the start of `seedJob`, and perturbs the first two. */
export function ruinRoutes(
  solution: Solution,
  routes: readonly Route[],
  seedJob: Job,
  generator: RandomGenerator,
): void {
  for (const route of routes) {
    const length = drawIndex(generator, MAX_STRING_LENGTH + 1);
    const startPosition = findPosition(route.jobs, seedJob) - drawIndex(generator, length + 1);
    if (length > 0) removeJobs(solution, route, startPosition, startPosition + length);
    if (drawFraction(generator) < END_REMOVAL_PROBABILITY) {
      // Shortening the duty at its far end lets it grow towards `seedJob`.
      const position = startPosition > route.jobs.length / 2 ? 0 : route.jobs.length - 1;
      removeJobs(solution, route, position, position + 1);
    }
  }

  const [route, otherRoute] = routes;
  if (route!.candidateVehicles.length > 1 && drawFraction(generator) < VEHICLE_CHANGE_PROBABILITY) {
    changeVehicle(solution, route!, otherRoute, generator);
  } else if (otherRoute && drawFraction(generator) < CROSSOVER_PROBABILITY) {
    crossRoutes(solution, route!, otherRoute, seedJob, drawFraction(generator) < 0.5);
  }
}
