import { routeSheetEndpoints } from "@traslia/shared/contract/route-sheets";
import { renderRouteSheetPdf } from "../../pdf/route-sheet-pdf";
import { getCompanyBranding } from "../../repositories/company-branding";
import { getRouteSheet } from "../../use-cases/route-sheets/get-route-sheet";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const routeSheetRoutes: Route[] = [
  bindEndpoint(routeSheetEndpoints.get, (context, { params }) => getRouteSheet(context, params.id)),
  bindMultiTransactionEndpoint(routeSheetEndpoints.getPdf, async (session, { params }) => {
    const document = await session.runInTransaction(async (context) => ({
      sheet: await getRouteSheet(context, params.id),
      ...(await getCompanyBranding(context)),
    }));
    return renderRouteSheetPdf(document);
  }),
];
