import type { Dependencies } from "../../dependencies";
import type { Route } from "../bind-endpoint";
import { alertRoutes } from "./alerts";
import { createAuthRoutes } from "./auth";
import { commissionRoutes } from "./commissions";
import { companyRoutes } from "./company";
import { customerRoutes } from "./customers";
import { driverDayRoutes } from "./driver-day";
import { errorLogRoutes } from "./error-logs";
import { fileRoutes } from "./files";
import { fleetRoutes } from "./fleet";
import { locationRoutes } from "./locations";
import { quoteRoutes } from "./quotes";
import { reportRoutes } from "./reports";
import { serviceRoutes } from "./services";
import { settlementRoutes } from "./settlements";
import { systemRoutes } from "./system";
import { userRoutes } from "./users";

export function createRoutes(dependencies: Dependencies): Route[] {
  return [
    ...alertRoutes,
    ...createAuthRoutes(dependencies),
    ...commissionRoutes,
    ...companyRoutes,
    ...customerRoutes,
    ...driverDayRoutes,
    ...errorLogRoutes,
    ...fileRoutes,
    ...fleetRoutes,
    ...locationRoutes,
    ...quoteRoutes,
    ...reportRoutes,
    ...serviceRoutes,
    ...settlementRoutes,
    ...systemRoutes,
    ...userRoutes,
  ];
}
