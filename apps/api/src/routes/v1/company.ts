import { companyEndpoints } from "@traslia/shared/contract/company";
import { updateCompany } from "../../repositories/companies";
import { assertAttachableFile } from "../../use-cases/files/file-access";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const companyRoutes: Route[] = [
  bindEndpoint(companyEndpoints.get, (context) => context.company),
  bindEndpoint(companyEndpoints.update, async (context, { body }) => {
    await assertAttachableFile(context, body.logoFileId, "logo");
    return updateCompany(context, body);
  }),
];
