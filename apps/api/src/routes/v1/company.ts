import { companyEndpoints } from "@traslia/shared/contract/company";
import { updateCompanySettings } from "../../use-cases/companies/update-company-settings";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const companyRoutes: Route[] = [
  bindEndpoint(companyEndpoints.get, (context) => context.company),
  bindEndpoint(companyEndpoints.update, (context, { body }) => updateCompanySettings(context, body)),
];
