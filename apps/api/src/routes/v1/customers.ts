import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { agencyRepository, clientRepository } from "../../repositories/customers";
import { createClient, updateClient } from "../../use-cases/customers/save-client";
import type { Route } from "../bind-endpoint";
import { bindResource } from "../bind-resource";

export const customerRoutes: Route[] = [
  ...bindResource(agencyEndpoints, agencyRepository),
  ...bindResource(clientEndpoints, { ...clientRepository, create: createClient, update: updateClient }),
];
