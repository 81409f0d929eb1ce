import type { AssignedService } from "../assignment/check-assignment";
import { areInConflict } from "../assignment/find-conflict";
import { getEmptyKm, getInterval, type Interval } from "../assignment/travel";
import { getKmFromDepot, getKmToDepot } from "./empty-km";
import type { PlannerInput } from "./planner-input";
import { FORBIDDEN } from "./solve-linear-assignment";

/** A service of the planned day, with its distances precomputed. */
export type Job = Interval & {
  service: AssignedService;
  /** Position in order of start. */
  index: number;
  /** An existing assignment, which the search cannot move. */
  isFixed: boolean;
  /** Empty distance from each earlier job, by index. `FORBIDDEN` if neither is fixed and they conflict. */
  metersFromJob: Int32Array;
  metersFromDepot: number;
  metersToDepot: number;
};

function toMeters(km: number | null): number {
  return Math.round((km ?? 0) * 1000);
}

export function buildJobs({ services, depot, settings }: PlannerInput): Job[] {
  const jobs = services
    .map((service) => ({ service, ...getInterval(service) }))
    .sort((left, right) => left.startMs - right.startMs || (left.service.id < right.service.id ? -1 : 1))
    .map(({ service, startMs, endMs }, index) => ({
      startMs,
      endMs,
      service,
      index,
      isFixed: service.state !== "draft",
      metersFromJob: new Int32Array(index),
      metersFromDepot: toMeters(getKmFromDepot(depot, service)),
      metersToDepot: toMeters(getKmToDepot(depot, service)),
    }));
  for (const later of jobs) {
    for (let index = 0; index < later.index; index += 1) {
      const earlier = jobs[index]!;
      const emptyKm = getEmptyKm(earlier.service, later.service);
      const isForbidden = !earlier.isFixed && !later.isFixed && areInConflict(earlier, later, settings, emptyKm);
      later.metersFromJob[index] = isForbidden ? FORBIDDEN : toMeters(emptyKm);
    }
  }
  return jobs;
}

/** Empty distance between consecutive jobs of a route, where undefined is the depot. */
export function getLegMeters(earlier: Job | undefined, later: Job | undefined): number {
  if (earlier === undefined) return later === undefined ? 0 : later.metersFromDepot;
  return later === undefined ? earlier.metersToDepot : later.metersFromJob[earlier.index]!;
}

/** The number of `sortedJobs` that precede `job`. */
export function findPosition(sortedJobs: readonly Job[], job: Job): number {
  let low = 0;
  let high = sortedJobs.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedJobs[middle]!.index < job.index) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Undefined outside the array. An out-of-bounds read would deoptimise the inner loops. */
export function getJobAt(jobs: readonly Job[], position: number): Job | undefined {
  return position >= 0 && position < jobs.length ? jobs[position] : undefined;
}
