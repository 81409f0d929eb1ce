import { actionReviewEndpoints } from "@traslia/shared/contract/action-reviews";
import { driverDayEndpoints } from "@traslia/shared/contract/driver-day";
import { expenseEndpoints } from "@traslia/shared/contract/expenses";
import { handoverEndpoints } from "@traslia/shared/contract/handovers";
import { routeSheetEndpoints } from "@traslia/shared/contract/route-sheets";
import { renderRouteSheetPdf } from "../../pdf/route-sheet-pdf";
import { listActionReviews } from "../../repositories/action-reviews";
import { getCompanyLogo } from "../../repositories/company-logo";
import { getDriverCash } from "../../repositories/driver-cash";
import { resolveActionReviews } from "../../use-cases/action-reviews/resolve-action-reviews";
import { getDriverSchedule } from "../../use-cases/driver-actions/get-driver-schedule";
import { createExpense, deleteExpense, updateExpense } from "../../use-cases/expenses/correct-expenses";
import { correctHandover } from "../../use-cases/handovers/correct-handover";
import { getRouteSheet } from "../../use-cases/route-sheets/get-route-sheet";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const driverDayRoutes: Route[] = [
  bindEndpoint(driverDayEndpoints.getSchedule, getDriverSchedule),
  bindEndpoint(driverDayEndpoints.getCash, (context, { query }) => getDriverCash(context, query)),

  bindEndpoint(routeSheetEndpoints.get, (context, { params }) => getRouteSheet(context, params.id)),
  bindMultiTransactionEndpoint(routeSheetEndpoints.getPdf, async (session, { params }) => {
    const document = await session.runInTransaction(async (context) => ({
      sheet: await getRouteSheet(context, params.id),
      company: context.company,
      logo: await getCompanyLogo(context),
    }));
    return renderRouteSheetPdf(document);
  }),

  bindEndpoint(actionReviewEndpoints.list, (context, { query }) => listActionReviews(context, query)),
  bindEndpoint(actionReviewEndpoints.apply, (context, { body }) =>
    resolveActionReviews(context, body.actionReviewIds, "applied"),
  ),
  bindEndpoint(actionReviewEndpoints.dismiss, (context, { body }) =>
    resolveActionReviews(context, body.actionReviewIds, "dismissed"),
  ),

  bindEndpoint(expenseEndpoints.create, (context, { body }) => createExpense(context, body)),
  bindEndpoint(expenseEndpoints.update, (context, { params, body }) => updateExpense(context, params.id, body)),
  bindEndpoint(expenseEndpoints.remove, (context, { params }) => deleteExpense(context, params.id)),
  bindEndpoint(handoverEndpoints.update, (context, { params, body }) => correctHandover(context, params.id, body)),
];
