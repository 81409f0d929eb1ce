import { systemEndpoints } from "@traslia/shared/contract/system";
import { DomainError } from "@traslia/shared/domain/errors";
import { isDatabaseReachable } from "../../repositories/cross-tenant";
import { bindPublicEndpoint, type Route } from "../bind-endpoint";

export const systemRoutes: Route[] = [
  bindPublicEndpoint(systemEndpoints.getHealth, async ({ pool }) => {
    if (!(await isDatabaseReachable(pool))) throw new DomainError("SERVICE_UNAVAILABLE", "Database does not answer");
    return { status: "ok" as const };
  }),
];
