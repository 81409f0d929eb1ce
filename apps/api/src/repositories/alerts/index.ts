import { actionReviewAlerts } from "./action-review";
import type { AlertSource } from "./alert-source";
import { documentExpiredAlerts, documentExpiringAlerts } from "./document-expiry";
import { incidentReportedAlerts } from "./incident-reported";
import { invoicingAlerts } from "./invoicing";
import { maintenanceDueAlerts } from "./maintenance-due";
import { serviceBlockedAlerts } from "./service-blocked";
import { serviceDeclinedAlerts } from "./service-declined";
import { serviceLateAlerts } from "./service-late";
import { serviceReminderAlerts } from "./service-reminder";
import { serviceUnassignedAlerts } from "./service-unassigned";
import { serviceUnconfirmedAlerts } from "./service-unconfirmed";
import { serviceUndeliveredAlerts } from "./service-undelivered";
import { transferRequestAlerts } from "./transfer-requests";
import { vtcIssueAlerts, vtcNotSentAlerts } from "./vtc";

/** Alerts of equal severity are listed in this order. */
export const ALERT_SOURCES: readonly AlertSource[] = [
  serviceLateAlerts,
  vtcNotSentAlerts,
  serviceUndeliveredAlerts,
  serviceDeclinedAlerts,
  documentExpiredAlerts,
  serviceBlockedAlerts,
  serviceUnassignedAlerts,
  serviceUnconfirmedAlerts,
  ...transferRequestAlerts,
  actionReviewAlerts,
  vtcIssueAlerts,
  incidentReportedAlerts,
  documentExpiringAlerts,
  maintenanceDueAlerts,
  ...invoicingAlerts,
  serviceReminderAlerts,
];
