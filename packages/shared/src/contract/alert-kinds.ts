import { z } from "zod";
import { UNAVAILABILITY_CAUSES } from "../domain/fleet/availability";
import { DOCUMENT_OWNER_TYPES } from "../domain/fleet/documents";
import { DELIVERY_CHANGES } from "../domain/services/driver-changes";
import { AMENDMENT_KINDS, ANSWER_KINDS } from "../domain/transfer-requests/request-states";
import { documentExpirySchema } from "./documents";
import { maintenanceEntrySchema } from "./maintenance";
import { vtcServiceFieldsSchema } from "./vtc-data";

export const ALERT_SEVERITIES = ["critical", "warning", "info"] as const;

type AlertKindDefinition = {
  severity: (typeof ALERT_SEVERITIES)[number];
  /** Whether a user may dismiss the alert while its cause lasts. */
  isDismissible?: boolean;
  details: z.ZodObject;
};

export const serviceSummarySchema = z.object({
  serviceId: z.string(),
  start: z.string(),
  pickup: z.string(),
  dropoff: z.string(),
  driverName: z.string().nullable(),
  driverPhone: z.string().nullable(),
});

const requestSummarySchema = serviceSummarySchema.pick({ start: true, pickup: true, dropoff: true });

export const documentSummarySchema = documentExpirySchema.extend({
  ownerType: z.enum(DOCUMENT_OWNER_TYPES),
  ownerId: z.string(),
  /** The driver's name or the vehicle's plate. */
  ownerName: z.string(),
});

const vtcSummarySchema = serviceSummarySchema.extend({ failure: vtcServiceFieldsSchema.shape.vtcFailure });

/** Each kind has a source in the API's `repositories/alerts` and a row in the app's `features/alerts/alert-views.ts`. */
export const ALERT_KINDS = {
  service_late: { severity: "critical", details: serviceSummarySchema },
  service_undelivered: {
    severity: "critical",
    isDismissible: true,
    details: serviceSummarySchema.extend({ change: z.enum(DELIVERY_CHANGES) }),
  },
  service_declined: { severity: "critical", details: serviceSummarySchema.extend({ reason: z.string().nullable() }) },
  service_blocked: {
    severity: "critical",
    details: serviceSummarySchema.extend({
      ...documentSummarySchema.pick({ ownerType: true, ownerName: true }).shape,
      /** Both are null if the driver or vehicle is archived. */
      document: documentExpirySchema.nullable(),
      unavailabilityCause: z.enum(UNAVAILABILITY_CAUSES).nullable(),
    }),
  },
  vtc_not_sent: { severity: "critical", details: vtcSummarySchema },
  /** Without `failure`, the register may hold a duplicate. */
  vtc_issue: { severity: "warning", isDismissible: true, details: vtcSummarySchema },
  document_expired: { severity: "critical", details: documentSummarySchema },
  request_pending: {
    severity: "warning",
    details: requestSummarySchema.extend({ agencyName: z.string(), amendmentKind: z.enum(AMENDMENT_KINDS).nullable() }),
  },
  service_unassigned: { severity: "warning", details: serviceSummarySchema },
  service_unconfirmed: { severity: "warning", details: serviceSummarySchema },
  action_review: { severity: "warning", details: serviceSummarySchema },
  incident_reported: {
    severity: "warning",
    isDismissible: true,
    details: serviceSummarySchema.extend({ text: z.string() }),
  },
  document_expiring: { severity: "warning", isDismissible: true, details: documentSummarySchema },
  maintenance_due: {
    severity: "warning",
    details: maintenanceEntrySchema
      .pick({ vehicleId: true, kind: true, nextDueDate: true, nextDueKm: true })
      .extend({ plate: z.string() }),
  },
  certificate_expiring: { severity: "warning", details: z.object({ expiresAt: z.string() }) },
  rectification_due: {
    severity: "warning",
    isDismissible: true,
    details: serviceSummarySchema.extend({ invoiceId: z.string() }),
  },
  verifactu_correction_due: { severity: "warning", isDismissible: true, details: z.object({ fullNumber: z.string() }) },
  verifactu_submission_failed: { severity: "warning", details: z.object({ pendingCount: z.number() }) },
  request_answered: {
    severity: "info",
    isDismissible: true,
    details: requestSummarySchema.extend({
      passengerName: z.string(),
      answerKind: z.enum(ANSWER_KINDS),
      answerReason: z.string().nullable(),
    }),
  },
  service_reminder: { severity: "info", isDismissible: true, details: serviceSummarySchema },
} as const satisfies Record<string, AlertKindDefinition>;

export type AlertKind = keyof typeof ALERT_KINDS;
export type AlertDetails<Kind extends AlertKind> = z.output<(typeof ALERT_KINDS)[Kind]["details"]>;
export type ServiceSummary = z.output<typeof serviceSummarySchema>;
export type DocumentSummary = z.output<typeof documentSummarySchema>;

export function getAlertKind(kind: AlertKind): AlertKindDefinition {
  return ALERT_KINDS[kind];
}
