import { alertEndpoints } from "@traslia/shared/contract/alerts";
import { dismissAlert } from "../../use-cases/alerts/dismiss-alert";
import { listAlerts } from "../../use-cases/alerts/list-alerts";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const alertRoutes: Route[] = [
  bindEndpoint(alertEndpoints.list, (context, { query }) => listAlerts(context, query)),
  bindEndpoint(alertEndpoints.dismiss, (context, { body }) => dismissAlert(context, body.alertId)),
];
