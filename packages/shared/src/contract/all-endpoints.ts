import { actionReviewEndpoints } from "./action-reviews";
import { agencyEndpoints } from "./agencies";
import { authEndpoints } from "./auth";
import { clientEndpoints } from "./clients";
import { companyEndpoints } from "./company";
import type { Endpoint } from "./core/endpoint";
import { driverDayEndpoints } from "./driver-day";
import { driverEndpoints } from "./drivers";
import { errorLogEndpoints } from "./error-logs";
import { expenseEndpoints } from "./expenses";
import { fileEndpoints } from "./files";
import { handoverEndpoints } from "./handovers";
import { locationEndpoints } from "./locations";
import { routeSheetEndpoints } from "./route-sheets";
import { serviceEndpoints } from "./service-endpoints";
import { systemEndpoints } from "./system";
import { userEndpoints } from "./users";
import { vehicleEndpoints } from "./vehicles";

const endpointGroups: Record<string, Endpoint>[] = [
  actionReviewEndpoints,
  agencyEndpoints,
  authEndpoints,
  clientEndpoints,
  companyEndpoints,
  driverDayEndpoints,
  driverEndpoints,
  errorLogEndpoints,
  expenseEndpoints,
  fileEndpoints,
  handoverEndpoints,
  locationEndpoints,
  routeSheetEndpoints,
  serviceEndpoints,
  systemEndpoints,
  userEndpoints,
  vehicleEndpoints,
];

export const allEndpoints: readonly Endpoint[] = endpointGroups.flatMap((group) => Object.values(group));
