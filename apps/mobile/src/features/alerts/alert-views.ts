import type { AlertKind, DocumentSummary, ServiceSummary } from "@traslia/shared/contract/alert-kinds";
import type { Alert } from "@traslia/shared/contract/alerts";
import { formatOwnerName } from "@traslia/shared/domain/fleet/document-names";
import type { Formatter } from "@traslia/shared/domain/formatter";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import { t } from "i18next";
import { joinParts, type IconName } from "@/components/ui";
import type { useOpenScreen } from "@/navigation/use-open-screen";
import { describeDocument, describeExpiry, describeNextDue } from "@/services/i18n/describe-fleet";

export type AlertView = {
  icon: IconName;
  title: string;
  description: string;
  /** A second line. */
  note?: string | null;
  /** Adds call and WhatsApp buttons. */
  phone?: string | null;
  openTarget: () => void;
};

export type AlertViewContext = {
  formatter: Formatter;
  today: string;
  isDriver: boolean;
  /** `Hoy 12:40 · AGP → Marbella` */
  describeService: (service: Pick<ServiceSummary, "start" | "pickup" | "dropoff">) => string;
  openScreen: ReturnType<typeof useOpenScreen>;
};

/** A new alert of one of these kinds also shows the banner. Reminders reach it through the `PushGateway`. */
export const BANNER_ALERT_KINDS: readonly AlertKind[] = [
  "service_declined",
  "service_late",
  "service_undelivered",
  "incident_reported",
  "action_review",
  "request_pending",
  "request_answered",
];

function buildServiceView(
  service: ServiceSummary,
  { isDriver, describeService, openScreen }: AlertViewContext,
): Omit<AlertView, "icon" | "title"> {
  return {
    description: joinParts(describeService(service), !isDriver && service.driverName),
    phone: isDriver ? null : service.driverPhone,
    openTarget: () => openScreen(isDriver ? "DriverService" : "Service", { id: service.serviceId }),
  };
}

function buildVtcView(
  service: ServiceSummary,
  { describeService, openScreen }: AlertViewContext,
): Omit<AlertView, "title"> {
  return {
    icon: "shield-outline",
    description: joinParts(describeService(service), service.driverName),
    openTarget: () => openScreen("ServiceVtc", { id: service.serviceId }),
  };
}

function buildDocumentView(
  { details }: { details: DocumentSummary },
  { formatter, today, isDriver, openScreen }: AlertViewContext,
): AlertView {
  return {
    icon: "document-text-outline",
    title: describeDocument(details),
    description: describeExpiry(details.expiry, today, formatter),
    openTarget: () =>
      isDriver
        ? openScreen("OwnDocuments")
        : openScreen(details.ownerType === "driver" ? "Driver" : "Vehicle", { id: details.ownerId }),
  };
}

/** How each kind of alert is shown, and what it opens. */
const ALERT_VIEWS: { [Kind in AlertKind]: (alert: Alert<Kind>, context: AlertViewContext) => AlertView } = {
  document_expired: buildDocumentView,
  document_expiring: buildDocumentView,
  service_late: ({ details }, context) => ({
    ...buildServiceView(details, context),
    icon: "time-outline",
    title: t("alerts.titles.late"),
  }),
  service_undelivered: ({ details }, context) => ({
    ...buildServiceView(details, context),
    icon: "cloud-offline-outline",
    title: t(`alerts.titles.undelivered.${details.change}`),
    note: t("alerts.undeliveredNote"),
  }),
  service_declined: ({ details }, context) => ({
    ...buildServiceView(details, context),
    icon: "close-circle-outline",
    title: t("alerts.titles.declined"),
    note: details.reason,
  }),
  service_blocked: ({ details: { document, unavailabilityCause, ...details } }, context) => ({
    ...buildServiceView(details, context),
    icon: "ban-outline",
    title: t(document ? "alerts.titles.lapsed" : "alerts.titles.archived"),
    note: document
      ? joinParts(
          describeDocument({ ...details, ...document }),
          describeExpiry(document.expiry, context.today, context.formatter),
        )
      : joinParts(
          formatOwnerName(details),
          t(unavailabilityCause ? `fleet.offCauses.${unavailabilityCause}` : "records.archived"),
        ),
    phone: null,
  }),
  service_unassigned: ({ details }, context) => ({
    ...buildServiceView(details, context),
    icon: "person-add-outline",
    title: t("alerts.titles.unassigned"),
    phone: null,
  }),
  service_unconfirmed: ({ details }, context) => ({
    ...buildServiceView(details, context),
    icon: "help-circle-outline",
    title: t("alerts.titles.unconfirmed"),
  }),
  service_reminder: ({ details }, context) => ({
    ...buildServiceView(details, context),
    icon: "alarm-outline",
    title: t("alerts.titles.reminder"),
  }),
  action_review: ({ details }, context) => ({
    ...buildServiceView(details, context),
    icon: "git-compare-outline",
    title: t("alerts.titles.review"),
    phone: null,
  }),
  incident_reported: ({ details }, context) => ({
    ...buildServiceView(details, context),
    icon: "warning-outline",
    title: t("alerts.titles.incident"),
    note: details.text,
  }),
  request_pending: ({ targetId, details }, { describeService, openScreen }) => ({
    icon: "file-tray-outline",
    title: t(details.amendmentKind ? `requests.states.${details.amendmentKind}` : "requests.newAlert"),
    description: describeService(details),
    note: details.agencyName,
    openTarget: () => openScreen("Request", { id: targetId }),
  }),
  request_answered: ({ targetId, details }, { describeService, openScreen }) => ({
    icon: "chatbubble-ellipses-outline",
    title: t(`requests.answers.${details.answerKind}`),
    description: joinParts(describeService(details), details.passengerName),
    note: details.answerReason,
    openTarget: () => openScreen("Request", { id: targetId }),
  }),
  vtc_not_sent: ({ details: { failure, ...details } }, context) => ({
    ...buildVtcView(details, context),
    title: t("vtc.alerts.notSent"),
    note: failure && t(`vtc.failures.${failure}`),
  }),
  vtc_issue: ({ details: { failure, ...details } }, context) => ({
    ...buildVtcView(details, context),
    title: t("vtc.alerts.issue"),
    note: t(failure ? `vtc.failures.${failure}` : "vtc.duplicate"),
  }),
  certificate_expiring: ({ details }, { formatter, openScreen }) => ({
    icon: "ribbon-outline",
    title: t("certificate.title"),
    description: `${t("certificate.expiry")} ${formatter.formatDate(details.expiresAt)}`,
    openTarget: () => openScreen("Certificate"),
  }),
  rectification_due: ({ details }, { describeService, openScreen }) => ({
    icon: "receipt-outline",
    title: t("invoices.rectificationDue"),
    description: describeService(details),
    openTarget: () => openScreen("Invoice", { id: details.invoiceId }),
  }),
  verifactu_correction_due: ({ targetId, details }, { openScreen }) => ({
    icon: "construct-outline",
    title: t("verifactu.correctionDue"),
    description: details.fullNumber,
    openTarget: () => openScreen("Invoice", { id: targetId }),
  }),
  verifactu_submission_failed: ({ details }, { openScreen }) => ({
    icon: "cloud-offline-outline",
    title: t("verifactu.submissionFailed"),
    description: t("verifactu.pending", { count: details.pendingCount }),
    openTarget: () => openScreen("Invoices"),
  }),
  maintenance_due: ({ details }, { formatter, openScreen }) => ({
    icon: "build-outline",
    title: joinParts(t(`maintenance.kinds.${details.kind}`), formatPlate(details.plate)),
    description: describeNextDue(details, formatter),
    openTarget: () => openScreen("Vehicle", { id: details.vehicleId }),
  }),
};

export function buildAlertView<Kind extends AlertKind>(alert: Alert<Kind>, context: AlertViewContext): AlertView {
  return ALERT_VIEWS[alert.kind](alert, context);
}
