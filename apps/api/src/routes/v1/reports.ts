import { reportEndpoints } from "@traslia/shared/contract/reports";
import { getReport } from "../../use-cases/reports/get-report";
import { exportTable } from "../../xlsx/export-table";
import { createReportTable } from "../../xlsx/report-table";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const reportRoutes: Route[] = [
  bindEndpoint(reportEndpoints.get, (context, { query }) => getReport(context, query)),
  bindMultiTransactionEndpoint(reportEndpoints.exportTable, (session, { query }) =>
    exportTable(session, createReportTable(query), query.language, (context) => getReport(context, query)),
  ),
];
