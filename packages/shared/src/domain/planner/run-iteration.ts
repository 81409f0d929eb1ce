import { findPosition, getJobAt, type Job } from "./jobs";
import { drawFraction, drawIndex, drawItem, type RandomGenerator } from "./random";
import { recreateRoutes } from "./recreate";
import { ruinRoutes, selectRoutes } from "./ruin";
import { restoreSnapshots, sumRouteCosts, takeSnapshots, type Solution } from "./solution";

const UNASSIGNED_SEED_PROBABILITY = 0.3;
const UNASSIGNED_DRAW_COUNT = 3;

export type Search = {
  solution: Solution;
  generator: RandomGenerator;
  /** In order of start. */
  unassignedJobs: Job[];
  /** By job index: the cost in metres of leaving it unassigned. It grows until the job displaces another. */
  penalties: Float64Array;
  penaltyIncrement: number;
  temperature: number;
};

/** A few unassigned jobs whose start is near that of `seedJob`, which is included if it is unassigned. */
function drawNearbyJobs({ unassignedJobs, generator }: Search, seedJob: Job): Job[] {
  const position = findPosition(unassignedJobs, seedJob);
  const radius = 3 + (unassignedJobs.length >> 3);
  const jobs = getJobAt(unassignedJobs, position) === seedJob ? [seedJob] : [];
  for (let drawCount = 0; drawCount < UNASSIGNED_DRAW_COUNT; drawCount += 1) {
    const job = getJobAt(unassignedJobs, position - radius + drawIndex(generator, 2 * radius));
    if (job && !jobs.includes(job)) jobs.push(job);
  }
  return jobs;
}

function sumPenalties({ solution, penalties }: Search, jobs: readonly Job[]): number {
  let sum = 0;
  for (const { index } of jobs) if (solution.routeByJob[index] === null) sum += penalties[index]!;
  return sum;
}

function updateUnassignedJobs({ solution, unassignedJobs }: Search, movedJobs: readonly Job[]): void {
  for (const job of movedJobs) {
    const position = findPosition(unassignedJobs, job);
    const isListed = getJobAt(unassignedJobs, position) === job;
    const isAssigned = solution.routeByJob[job.index] !== null;
    if (isListed && isAssigned) unassignedJobs.splice(position, 1);
    if (!isListed && !isAssigned) unassignedJobs.splice(position, 0, job);
  }
}

/** One ruin-and-recreate step on a few routes. It never serves fewer jobs. */
export function runIteration(search: Search): void {
  const { solution, generator, unassignedJobs } = search;
  const isSeedUnassigned = unassignedJobs.length > 0 && drawFraction(generator) < UNASSIGNED_SEED_PROBABILITY;
  const seedJob = drawItem(generator, isSeedUnassigned ? unassignedJobs : solution.openJobs);
  if (isSeedUnassigned) search.penalties[seedJob.index]! += search.penaltyIncrement;

  const routes = selectRoutes(solution, seedJob, generator);
  const snapshots = takeSnapshots(routes);
  const pendingJobs = drawNearbyJobs(search, seedJob);
  const previousFailureCount = pendingJobs.length;
  const previousPenalty = sumPenalties(search, pendingJobs);

  ruinRoutes(solution, routes, seedJob, generator);
  for (const { jobs } of snapshots) {
    for (const job of jobs) if (!job.isFixed && solution.routeByJob[job.index] === null) pendingJobs.push(job);
  }
  const failureCount = recreateRoutes(solution, routes, pendingJobs, previousFailureCount, generator);

  let isAccepted = failureCount < previousFailureCount;
  if (failureCount === previousFailureCount) {
    const costIncrease = sumRouteCosts(routes) - sumRouteCosts(snapshots);
    const penaltyIncrease = sumPenalties(search, pendingJobs) - previousPenalty;
    isAccepted = costIncrease + penaltyIncrease <= -search.temperature * Math.log(1 - drawFraction(generator));
  }
  if (isAccepted) updateUnassignedJobs(search, pendingJobs);
  else restoreSnapshots(solution, snapshots);
}
