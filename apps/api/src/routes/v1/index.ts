import type { Dependencies } from "../../dependencies";
import type { Route } from "../bind-endpoint";
import { createAccountRoutes } from "./accounts";
import { actionReviewRoutes } from "./action-reviews";
import { agencyUserRoutes } from "./agency-users";
import { alertRoutes } from "./alerts";
import { createAuthRoutes } from "./auth";
import { certificateRoutes } from "./certificate";
import { commissionRoutes } from "./commissions";
import { companyRoutes } from "./company";
import { customerRoutes } from "./customers";
import { driverDayRoutes } from "./driver-day";
import { errorLogRoutes } from "./error-logs";
import { fileRoutes } from "./files";
import { fleetRoutes } from "./fleet";
import { importRoutes } from "./imports";
import { invoiceRoutes } from "./invoices";
import { locationRoutes } from "./locations";
import { municipalityRoutes } from "./municipalities";
import { operationRoutes } from "./operations";
import { privacyRoutes } from "./privacy";
import { planRoutes } from "./plans";
import { quoteRoutes } from "./quotes";
import { reminderRoutes } from "./reminders";
import { reportRoutes } from "./reports";
import { routeSheetRoutes } from "./route-sheets";
import { serviceBatchRoutes } from "./service-batches";
import { serviceResultRoutes } from "./service-results";
import { serviceRoutes } from "./services";
import { settlementRoutes } from "./settlements";
import { ssoRoutes } from "./sso";
import { systemRoutes } from "./system";
import { tariffRoutes } from "./tariffs";
import { transferRequestRoutes } from "./transfer-requests";
import { userRoutes } from "./users";
import { verifactuRoutes } from "./verifactu";
import { voucherRoutes } from "./vouchers";
import { vtcRoutes } from "./vtc";

export function createRoutes(dependencies: Dependencies): Route[] {
  return [
    ...createAccountRoutes(dependencies),
    ...actionReviewRoutes,
    ...agencyUserRoutes,
    ...alertRoutes,
    ...createAuthRoutes(dependencies),
    ...certificateRoutes,
    ...commissionRoutes,
    ...companyRoutes,
    ...customerRoutes,
    ...driverDayRoutes,
    ...errorLogRoutes,
    ...fileRoutes,
    ...fleetRoutes,
    ...importRoutes,
    ...invoiceRoutes,
    ...locationRoutes,
    ...municipalityRoutes,
    ...operationRoutes,
    ...planRoutes,
    ...privacyRoutes,
    ...quoteRoutes,
    ...reminderRoutes,
    ...reportRoutes,
    ...routeSheetRoutes,
    ...serviceBatchRoutes,
    ...serviceResultRoutes,
    ...serviceRoutes,
    ...settlementRoutes,
    ...ssoRoutes,
    ...systemRoutes,
    ...tariffRoutes,
    ...transferRequestRoutes,
    ...userRoutes,
    ...verifactuRoutes,
    ...voucherRoutes,
    ...vtcRoutes,
  ];
}
