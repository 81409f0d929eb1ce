import { createGenerator } from "./random";
import { insertCheapest } from "./recreate";
import { runIteration, type Search } from "./run-iteration";
import { listUnassignedJobs, restoreSnapshots, sumRouteCosts, takeSnapshots, type Solution } from "./solution";

// The budget counts iterations rather than time, so that a seed gives the same plan on any machine.
const ITERATIONS_PER_JOB = 650;
const MAX_ITERATION_COUNT = 500_000;

// The first rounds penalise jobs that stay unassigned; the last descend from the best solution and balance the workload.
const PENALTY_ROUND_COUNT = 23;
const ANNEALING_ROUND_COUNT = 45;
const ROUND_COUNT = 50;
const FULL_INSERTION_INTERVAL = 5;

const PENALTY_INCREMENT_METERS = 3000;
const INITIAL_TEMPERATURE_METERS = 30_000;
const FINAL_TEMPERATURE_METERS = 1000;

function getTemperature(round: number): number {
  if (round >= ANNEALING_ROUND_COUNT) return 0;
  const coolingRatio = FINAL_TEMPERATURE_METERS / INITIAL_TEMPERATURE_METERS;
  return INITIAL_TEMPERATURE_METERS * coolingRatio ** (round / (ANNEALING_ROUND_COUNT - 1));
}

/** An iteration tries only a few routes; this tries all. */
function insertUnassignedJobs(solution: Solution): void {
  for (const job of listUnassignedJobs(solution)) insertCheapest(solution, solution.routes, job);
}

/** Ruin and recreate under simulated annealing. The result is never worse than the given `solution`. */
export function improveSolution(solution: Solution, seed: number, reportProgress: (progress: number) => void): void {
  const { routes, openJobs, routeByJob } = solution;
  const generator = createGenerator(seed);
  const penalties = new Float64Array(routeByJob.length);
  const iterationsPerRound = Math.min(ITERATIONS_PER_JOB * openJobs.length, MAX_ITERATION_COUNT) / ROUND_COUNT;
  let best = { unassignedCount: Infinity, cost: Infinity, snapshots: takeSnapshots(routes) };

  insertUnassignedJobs(solution);
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const unassignedCount = listUnassignedJobs(solution).length;
    const cost = sumRouteCosts(routes);
    if ((unassignedCount - best.unassignedCount || cost - best.cost) < 0) {
      best = { unassignedCount, cost, snapshots: takeSnapshots(routes) };
    }
    if (round === PENALTY_ROUND_COUNT) penalties.fill(0);
    if (round === ANNEALING_ROUND_COUNT) restoreSnapshots(solution, best.snapshots);

    const search: Search = {
      solution,
      generator,
      unassignedJobs: listUnassignedJobs(solution),
      penalties,
      penaltyIncrement: round < PENALTY_ROUND_COUNT ? PENALTY_INCREMENT_METERS : 0,
      temperature: getTemperature(round),
    };
    for (let iteration = 0; iteration < iterationsPerRound; iteration += 1) runIteration(search);
    if ((round + 1) % FULL_INSERTION_INTERVAL === 0) insertUnassignedJobs(solution);
    reportProgress((round + 1) / ROUND_COUNT);
  }
}
