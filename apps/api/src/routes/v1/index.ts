import type { Dependencies } from "../../dependencies";
import type { Route } from "../bind-endpoint";
import { createAccountRoutes } from "./accounts";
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
import { portalRoutes } from "./portal";
import { privacyRoutes } from "./privacy";
import { planRoutes } from "./plans";
import { quoteRoutes } from "./quotes";
import { reportRoutes } from "./reports";
import { serviceBatchRoutes } from "./service-batches";
import { serviceRoutes } from "./services";
import { settlementRoutes } from "./settlements";
import { ssoRoutes } from "./sso";
import { systemRoutes } from "./system";
import { tariffRoutes } from "./tariffs";
import { userRoutes } from "./users";
import { vtcRoutes } from "./vtc";

export function createRoutes(dependencies: Dependencies): Route[] {
  return [
    ...createAccountRoutes(dependencies),
    ...alertRoutes,
    ...createAuthRoutes(dependencies),
    ...commissionRoutes,
    ...certificateRoutes,
    ...companyRoutes,
    ...customerRoutes,
    ...driverDayRoutes,
    ...errorLogRoutes,
    ...fileRoutes,
    ...fleetRoutes,
    ...importRoutes,
    ...locationRoutes,
    ...municipalityRoutes,
    ...portalRoutes,
    ...planRoutes,
    ...quoteRoutes,
    ...reportRoutes,
    ...invoiceRoutes,
    ...operationRoutes,
    ...serviceBatchRoutes,
    ...serviceRoutes,
    ...settlementRoutes,
    ...privacyRoutes,
    ...ssoRoutes,
    ...systemRoutes,
    ...tariffRoutes,
    ...userRoutes,
    ...vtcRoutes,
  ];
}
