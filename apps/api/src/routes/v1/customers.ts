import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { agencyRepository, clientRepository } from "../../repositories/customers";
import { createClient, updateClient } from "../../use-cases/customers/save-client";
import { withRouteSheetRefresh } from "../../use-cases/route-sheets/refresh-route-sheets";
import type { Route } from "../bind-endpoint";
import { bindResource } from "../bind-resource";

export const customerRoutes: Route[] = [
  ...bindResource(agencyEndpoints, withRouteSheetRefresh("agencyId", agencyRepository)),
  ...bindResource(
    clientEndpoints,
    withRouteSheetRefresh("clientId", { ...clientRepository, create: createClient, update: updateClient }),
  ),
];
