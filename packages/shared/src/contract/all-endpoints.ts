import { agencyEndpoints } from "./agencies";
import { authEndpoints } from "./auth";
import { clientEndpoints } from "./clients";
import { companyEndpoints } from "./company";
import type { Endpoint } from "./core/endpoint";
import { driverEndpoints } from "./drivers";
import { errorLogEndpoints } from "./error-logs";
import { fileEndpoints } from "./files";
import { locationEndpoints } from "./locations";
import { serviceEndpoints } from "./service-endpoints";
import { systemEndpoints } from "./system";
import { userEndpoints } from "./users";
import { vehicleEndpoints } from "./vehicles";

const endpointGroups: Record<string, Endpoint>[] = [
  agencyEndpoints,
  authEndpoints,
  clientEndpoints,
  companyEndpoints,
  driverEndpoints,
  errorLogEndpoints,
  fileEndpoints,
  locationEndpoints,
  serviceEndpoints,
  systemEndpoints,
  userEndpoints,
  vehicleEndpoints,
];

export const allEndpoints: readonly Endpoint[] = endpointGroups.flatMap((group) => Object.values(group));
