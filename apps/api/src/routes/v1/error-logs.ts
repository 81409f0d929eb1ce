import { errorLogEndpoints } from "@traslia/shared/contract/error-logs";
import { getErrorLog, insertErrorLog, listErrorLogs } from "../../repositories/error-logs";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const errorLogRoutes: Route[] = [
  bindEndpoint(errorLogEndpoints.list, (context, { query }) => listErrorLogs(context, query)),
  bindEndpoint(errorLogEndpoints.get, (context, { params }) => getErrorLog(context, params.id)),
  bindEndpoint(errorLogEndpoints.create, (context, { body }) => insertErrorLog(context, body)),
];
