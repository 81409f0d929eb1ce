import { planEndpoints } from "@traslia/shared/contract/plans";
import { applyPlan, undoPlan } from "../../use-cases/plans/apply-plan";
import { getPlanDetail } from "../../use-cases/plans/check-plan";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const planRoutes: Route[] = [
  bindEndpoint(planEndpoints.get, (context, { params }) => getPlanDetail(context, params.id)),
  bindEndpoint(planEndpoints.apply, (context, { params }) => applyPlan(context, params.id)),
  bindEndpoint(planEndpoints.undo, (context, { params }) => undoPlan(context, params.id)),
];
