import { userEndpoints } from "@traslia/shared/contract/users";
import { userRepository } from "../../repositories/users";
import { inviteUser } from "../../use-cases/users/invite-user";
import { issueInvitation } from "../../use-cases/users/issue-invitation";
import { updateUser } from "../../use-cases/users/update-user";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const userRoutes: Route[] = [
  bindEndpoint(userEndpoints.list, (context, { query }) => userRepository.list(context, query)),
  bindEndpoint(userEndpoints.get, (context, { params }) => userRepository.get(context, params.id)),
  bindEndpoint(userEndpoints.invite, (context, { body }) => inviteUser(context, body)),
  bindEndpoint(userEndpoints.update, (context, { params, body }) => updateUser(context, params.id, body)),
  bindEndpoint(userEndpoints.renewInvitation, (context, { params }) => issueInvitation(context, params.id)),
];
