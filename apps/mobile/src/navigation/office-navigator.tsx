import type { ReactNode } from "react";
import { actionReviewScreens } from "@/features/action-reviews";
import { agendaScreens } from "@/features/agenda";
import { alertScreens } from "@/features/alerts";
import { auditLogScreens } from "@/features/audit-log";
import { certificateScreens } from "@/features/certificate";
import { customerScreens } from "@/features/customers";
import { dashboardScreens } from "@/features/dashboard";
import { errorLogScreens } from "@/features/error-logs";
import { fleetScreens } from "@/features/fleet";
import { fleetMapScreens } from "@/features/fleet-map";
import { importScreens } from "@/features/imports";
import { invoiceScreens, invoiceSettingsScreens } from "@/features/invoices";
import { privacyScreens } from "@/features/privacy";
import { plannerScreens } from "@/features/planner";
import { quoteScreens } from "@/features/quotes";
import { reportScreens } from "@/features/reports";
import { serviceToolScreens } from "@/features/service-tools";
import { serviceScreens } from "@/features/services";
import { settingsScreens } from "@/features/settings";
import { officeSettlementScreens } from "@/features/settlements";
import { ssoSettingsScreens } from "@/features/sso-settings";
import { tariffScreens } from "@/features/tariffs";
import { officeRequestScreens } from "@/features/transfer-requests";
import { userScreens } from "@/features/users";
import { vtcScreens, vtcSettingsScreens } from "@/features/vtc";
import { RoleNavigator } from "./shell/role-navigator";

const OFFICE_SCREENS = [
  ...dashboardScreens,
  ...agendaScreens,
  ...fleetMapScreens,
  ...officeRequestScreens,
  ...alertScreens,
  ...serviceScreens,
  ...serviceToolScreens,
  ...plannerScreens,
  ...actionReviewScreens,
  ...vtcScreens,
  ...quoteScreens,
  ...invoiceScreens,
  ...officeSettlementScreens,
  ...reportScreens,
  ...fleetScreens,
  ...customerScreens,
  ...tariffScreens,
  ...importScreens,
  ...settingsScreens,
  ...userScreens,
  ...ssoSettingsScreens,
  ...certificateScreens,
  ...vtcSettingsScreens,
  ...invoiceSettingsScreens,
  ...privacyScreens,
  ...auditLogScreens,
  ...errorLogScreens,
];

export default function OfficeNavigator(): ReactNode {
  return <RoleNavigator screens={OFFICE_SCREENS} />;
}
