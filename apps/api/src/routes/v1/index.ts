import type { Dependencies } from "../../dependencies";
import type { Route } from "../bind-endpoint";
import { alertRoutes } from "./alerts";
import { createAuthRoutes } from "./auth";
import { companyRoutes } from "./company";
import { customerRoutes } from "./customers";
import { driverDayRoutes } from "./driver-day";
import { errorLogRoutes } from "./error-logs";
import { fileRoutes } from "./files";
import { fleetRoutes } from "./fleet";
import { locationRoutes } from "./locations";
import { serviceRoutes } from "./services";
import { systemRoutes } from "./system";
import { userRoutes } from "./users";

export function createRoutes(dependencies: Dependencies): Route[] {
  return [
    ...alertRoutes,
    ...createAuthRoutes(dependencies),
    ...companyRoutes,
    ...customerRoutes,
    ...driverDayRoutes,
    ...errorLogRoutes,
    ...fileRoutes,
    ...fleetRoutes,
    ...locationRoutes,
    ...serviceRoutes,
    ...systemRoutes,
    ...userRoutes,
  ];
}
