import { alertEndpoints } from "@traslia/shared/contract/alerts";
import { reminderEndpoints } from "@traslia/shared/contract/reminders";
import { updateEmailState } from "../../repositories/expiry-emails";
import { listOwnReminders } from "../../repositories/reminders";
import { dismissAlert } from "../../use-cases/alerts/dismiss-alert";
import { listAlerts } from "../../use-cases/alerts/list-alerts";
import { recordDeliveryReceipt } from "../../use-cases/reminders/track-deliveries";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const alertRoutes: Route[] = [
  bindEndpoint(alertEndpoints.list, (context, { query }) => listAlerts(context, query)),
  bindEndpoint(alertEndpoints.dismiss, (context, { body }) => dismissAlert(context, body.alertId)),
  bindEndpoint(reminderEndpoints.list, (context, { query }) => listOwnReminders(context, query)),
  bindEndpoint(reminderEndpoints.reportDelivery, (context, { body }) => recordDeliveryReceipt(context, body.services)),
  bindEndpoint(reminderEndpoints.updatePreferences, async (context, { body }) => {
    await updateEmailState(context, context.actor.id, body);
    return null;
  }),
];
