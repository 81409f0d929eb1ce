import { companyEndpoints } from "@traslia/shared/contract/company";
import { updateCompany } from "../../repositories/companies";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const companyRoutes: Route[] = [
  bindEndpoint(companyEndpoints.get, (context) => context.company),
  bindEndpoint(companyEndpoints.update, (context, { body }) => updateCompany(context, body)),
];
