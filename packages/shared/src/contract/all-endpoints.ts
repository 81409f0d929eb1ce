import { absenceEndpoints } from "./absences";
import { accountEndpoints } from "./account";
import { actionReviewEndpoints } from "./action-reviews";
import { addressEndpoints, savedAddressEndpoints } from "./addresses";
import { agencyEndpoints } from "./agencies";
import { agencyUserEndpoints } from "./agency-users";
import { alertEndpoints } from "./alerts";
import { auditLogEndpoints } from "./audit-log";
import { authEndpoints } from "./auth";
import { certificateEndpoints } from "./certificate";
import { clientEndpoints } from "./clients";
import { commissionEndpoints } from "./commissions";
import { companyEndpoints } from "./company";
import type { Endpoint } from "./core/endpoint";
import { documentEndpoints } from "./documents";
import { driverDayEndpoints } from "./driver-day";
import { driverEndpoints } from "./drivers";
import { errorLogEndpoints } from "./error-logs";
import { expenseEndpoints } from "./expenses";
import { fileEndpoints } from "./files";
import { handoverEndpoints } from "./handovers";
import { importEndpoints } from "./imports";
import { invoiceEndpoints } from "./invoice-endpoints";
import { invoiceRunEndpoints } from "./invoice-runs";
import { locationEndpoints } from "./locations";
import { maintenanceEntryEndpoints, maintenanceWindowEndpoints, vehicleUsageEndpoints } from "./maintenance";
import { municipalityEndpoints } from "./municipalities";
import { operationEndpoints } from "./operations";
import { privacyEndpoints } from "./privacy";
import { planEndpoints } from "./plans";
import { reminderEndpoints } from "./reminders";
import { routeSheetEndpoints } from "./route-sheets";
import { quoteEndpoints } from "./quotes";
import { reportEndpoints } from "./reports";
import { serviceBatchEndpoints } from "./service-batches";
import { serviceEndpoints } from "./service-endpoints";
import { settlementEndpoints } from "./settlement-endpoints";
import { signupEndpoints } from "./signup";
import { ssoEndpoints } from "./sso";
import { systemEndpoints } from "./system";
import { tariffEndpoints } from "./tariffs";
import { transferRequestEndpoints } from "./transfer-request-endpoints";
import { userEndpoints } from "./users";
import { vehicleEndpoints } from "./vehicles";
import { verifactuEndpoints } from "./verifactu";
import { voucherEndpoints } from "./vouchers";
import { vtcEndpoints } from "./vtc";
import { zoneEndpoints } from "./zones";

const endpointGroups: Record<string, Endpoint>[] = [
  actionReviewEndpoints,
  absenceEndpoints,
  addressEndpoints,
  agencyEndpoints,
  agencyUserEndpoints,
  alertEndpoints,
  accountEndpoints,
  auditLogEndpoints,
  authEndpoints,
  certificateEndpoints,
  clientEndpoints,
  commissionEndpoints,
  companyEndpoints,
  driverDayEndpoints,
  documentEndpoints,
  driverEndpoints,
  errorLogEndpoints,
  expenseEndpoints,
  fileEndpoints,
  handoverEndpoints,
  importEndpoints,
  invoiceEndpoints,
  invoiceRunEndpoints,
  locationEndpoints,
  routeSheetEndpoints,
  maintenanceEntryEndpoints,
  maintenanceWindowEndpoints,
  municipalityEndpoints,
  planEndpoints,
  reminderEndpoints,
  quoteEndpoints,
  reportEndpoints,
  operationEndpoints,
  serviceBatchEndpoints,
  savedAddressEndpoints,
  serviceEndpoints,
  settlementEndpoints,
  privacyEndpoints,
  signupEndpoints,
  ssoEndpoints,
  systemEndpoints,
  transferRequestEndpoints,
  tariffEndpoints,
  userEndpoints,
  vehicleEndpoints,
  verifactuEndpoints,
  vtcEndpoints,
  vehicleUsageEndpoints,
  voucherEndpoints,
  zoneEndpoints,
];

export const allEndpoints: readonly Endpoint[] = endpointGroups.flatMap((group) => Object.values(group));
