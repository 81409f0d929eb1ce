import type { Proposal } from "../../contract/plans";
import { applyAssignments } from "./apply-assignments";
import { createSolution } from "./create-solution";
import { sumEmptyKm } from "./empty-km";
import { improveSolution } from "./improve-solution";
import { insertFeasibleJobs } from "./insert-job";
import { matchChains } from "./match-chains";
import { buildAssignmentContext, type PlannerInput } from "./planner-input";
import { listProposedAssignments } from "./solution";
import { findUnassignedReason } from "./unassigned-reason";

const MATCHING_PROGRESS_SHARE = 0.3;

/** Serves the most drafts, then drives the fewest empty km, then shares the work evenly. Deterministic in `input`. */
export function planDay(input: PlannerInput, reportProgress: (progress: number) => void = () => {}): Proposal {
  const { solution, primaryRoutes } = createSolution(input);
  const chains = matchChains(primaryRoutes, solution.openJobs, (progress) =>
    reportProgress(progress * MATCHING_PROGRESS_SHARE),
  );
  // Of the chains that exceed the duty limit, half keep their first jobs and half their last.
  for (const [index, chain] of chains.entries()) {
    insertFeasibleJobs(solution, primaryRoutes[index]!, index % 2 === 0 ? chain : chain.reverse());
  }
  improveSolution(solution, input.seed, (progress) =>
    reportProgress(MATCHING_PROGRESS_SHARE + progress * (1 - MATCHING_PROGRESS_SHARE)),
  );

  const assignments = listProposedAssignments(solution);
  const services = applyAssignments(input.services, assignments);
  const context = buildAssignmentContext({ ...input, services });
  return {
    assignments,
    unassignedServices: services
      .filter(({ state }) => state === "draft")
      .map((service) => ({ serviceId: service.id, reason: findUnassignedReason(service, context) })),
    emptyKm: Math.round(sumEmptyKm(services, input.depot) * 100) / 100,
  };
}
