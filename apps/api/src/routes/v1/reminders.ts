import { reminderEndpoints } from "@traslia/shared/contract/reminders";
import { updateEmailState } from "../../repositories/expiry-emails";
import { listOwnReminders } from "../../repositories/reminders";
import { recordDeliveryReceipt } from "../../use-cases/reminders/track-deliveries";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const reminderRoutes: Route[] = [
  bindEndpoint(reminderEndpoints.list, (context, { query }) => listOwnReminders(context, query)),
  bindEndpoint(reminderEndpoints.reportDelivery, (context, { body }) => recordDeliveryReceipt(context, body.services)),
  bindEndpoint(reminderEndpoints.updatePreferences, async (context, { body }) => {
    await updateEmailState(context, context.actor.id, body);
    return null;
  }),
];
