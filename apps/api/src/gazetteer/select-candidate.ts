import { getTravelKm } from "@traslia/shared/domain/assignment/travel";
import type { Point } from "./gazetteer-data";

const NEARBY_RADIUS_KM = 200;

/** The only candidate, else the only one within `NEARBY_RADIUS_KM` of `near`, else null. */
export function selectCandidate<Candidate extends Point>(
  candidates: readonly Candidate[],
  near: Point | null,
): Candidate | null {
  const matches =
    near && candidates.length > 1
      ? candidates.filter((candidate) => getTravelKm(candidate, near)! <= NEARBY_RADIUS_KM)
      : candidates;
  return matches.length === 1 ? matches[0]! : null;
}
