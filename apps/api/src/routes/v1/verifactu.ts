import { verifactuEndpoints } from "@traslia/shared/contract/verifactu";
import { getVerifactuStatus, resumeSubmission } from "../../use-cases/verifactu/submission-queue";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const verifactuRoutes: Route[] = [
  bindEndpoint(verifactuEndpoints.getStatus, getVerifactuStatus),
  bindEndpoint(verifactuEndpoints.retry, resumeSubmission),
];
