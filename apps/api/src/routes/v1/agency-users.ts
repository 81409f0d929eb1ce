import { agencyUserEndpoints } from "@traslia/shared/contract/agency-users";
import { listAgencyUsers } from "../../repositories/users";
import { inviteAgencyUser } from "../../use-cases/users/invite-agency-user";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const agencyUserRoutes: Route[] = [
  bindEndpoint(agencyUserEndpoints.list, (context, { params, query }) => listAgencyUsers(context, params.id, query)),
  bindEndpoint(agencyUserEndpoints.invite, (context, { params, body }) => inviteAgencyUser(context, params.id, body)),
];
