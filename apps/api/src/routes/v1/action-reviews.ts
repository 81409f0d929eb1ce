import { actionReviewEndpoints } from "@traslia/shared/contract/action-reviews";
import { listActionReviews } from "../../repositories/action-reviews";
import { resolveActionReviews } from "../../use-cases/action-reviews/resolve-action-reviews";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const actionReviewRoutes: Route[] = [
  bindEndpoint(actionReviewEndpoints.list, (context, { query }) => listActionReviews(context, query)),
  bindEndpoint(actionReviewEndpoints.apply, (context, { body }) =>
    resolveActionReviews(context, body.actionReviewIds, "applied"),
  ),
  bindEndpoint(actionReviewEndpoints.dismiss, (context, { body }) =>
    resolveActionReviews(context, body.actionReviewIds, "dismissed"),
  ),
];
