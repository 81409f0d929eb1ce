import type { es } from "../es";
import { account } from "./account";
import { actionReviews } from "./action-reviews";
import { agenda } from "./agenda";
import { alerts } from "./alerts";
import { assignment } from "./assignment";
import { auditLog } from "./audit-log";
import { auth } from "./auth";
import { availability } from "./availability";
import { certificate } from "./certificate";
import { common } from "./common";
import { customers } from "./customers";
import { dashboard } from "./dashboard";
import { documents } from "./documents";
import { driverDay } from "./driver-day";
import { errorLogs } from "./error-logs";
import { errors } from "./errors";
import { fields } from "./fields";
import { files } from "./files";
import { fleet } from "./fleet";
import { imports } from "./imports";
import { invoices } from "./invoices";
import { live } from "./live";
import { maintenance } from "./maintenance";
import { outbox } from "./outbox";
import { period } from "./period";
import { privacy } from "./privacy";
import { planner } from "./planner";
import { quotes } from "./quotes";
import { records } from "./records";
import { reports } from "./reports";
import { requests } from "./requests";
import { routeSheet } from "./route-sheet";
import { serviceRecords } from "./service-records";
import { serviceTools } from "./service-tools";
import { services } from "./services";
import { settings } from "./settings";
import { settlements } from "./settlements";
import { sso } from "./sso";
import { tariffs } from "./tariffs";
import { users } from "./users";
import { validation } from "./validation";
import { verifactu } from "./verifactu";
import { vtc } from "./vtc";

export const en: typeof es = {
  account,
  actionReviews,
  agenda,
  alerts,
  assignment,
  auditLog,
  auth,
  availability,
  certificate,
  common,
  customers,
  dashboard,
  documents,
  driverDay,
  errorLogs,
  errors,
  fields,
  files,
  fleet,
  imports,
  invoices,
  live,
  maintenance,
  outbox,
  period,
  privacy,
  planner,
  quotes,
  records,
  reports,
  requests,
  routeSheet,
  serviceRecords,
  services,
  serviceTools,
  settings,
  settlements,
  sso,
  tariffs,
  users,
  validation,
  verifactu,
  vtc,
};
