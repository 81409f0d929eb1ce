import { auditLogEndpoints } from "@traslia/shared/contract/audit-log";
import { privacyEndpoints } from "@traslia/shared/contract/privacy";
import { listAuditLog } from "../../repositories/audit-log";
import { erasePassenger } from "../../use-cases/privacy/erase-passenger";
import { eraseUser } from "../../use-cases/privacy/erase-user";
import { createExportLink, exportCompany } from "../../use-cases/privacy/export-company";
import { exportPassenger } from "../../use-cases/privacy/export-passenger";
import { exportUser } from "../../use-cases/privacy/export-user";
import { findPassengerRecords, summarizePassenger } from "../../use-cases/privacy/find-passenger";
import { bindEndpoint, bindMultiTransactionEndpoint, bindPublicEndpoint, type Route } from "../bind-endpoint";

export const privacyRoutes: Route[] = [
  bindEndpoint(auditLogEndpoints.list, (context, { query }) => listAuditLog(context, query)),
  bindEndpoint(privacyEndpoints.getTerms, (context) => context.company),
  bindEndpoint(privacyEndpoints.createExportLink, createExportLink),
  bindPublicEndpoint(privacyEndpoints.downloadExport, (dependencies, { query }) =>
    exportCompany(dependencies, query.token),
  ),
  bindMultiTransactionEndpoint(privacyEndpoints.exportUser, (session, { params }) => exportUser(session, params.id)),
  bindEndpoint(privacyEndpoints.eraseUser, (context, { params }) => eraseUser(context, params.id)),
  bindEndpoint(privacyEndpoints.findPassenger, async (context, { body }) =>
    summarizePassenger(context, await findPassengerRecords(context, body)),
  ),
  bindEndpoint(privacyEndpoints.exportPassenger, (context, { body }) => exportPassenger(context, body)),
  bindEndpoint(privacyEndpoints.erasePassenger, (context, { body }) => erasePassenger(context, body)),
];
