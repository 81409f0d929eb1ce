import { userEndpoints } from "@traslia/shared/contract/users";
import { listUsers, userRepository } from "../../repositories/users";
import { inviteUser } from "../../use-cases/users/invite-user";
import { renewInvitation } from "../../use-cases/users/issue-invitation";
import { issueResetLink } from "../../use-cases/users/reset-password";
import { revokeSessions } from "../../use-cases/users/revoke-sessions";
import { updateUser } from "../../use-cases/users/update-user";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const userRoutes: Route[] = [
  bindEndpoint(userEndpoints.list, (context, { query }) => listUsers(context, query)),
  bindEndpoint(userEndpoints.get, (context, { params }) => userRepository.get(context, params.id)),
  bindEndpoint(userEndpoints.invite, (context, { body }) => inviteUser(context, body)),
  bindEndpoint(userEndpoints.update, (context, { params, body }) => updateUser(context, params.id, body)),
  bindEndpoint(userEndpoints.renewInvitation, (context, { params, body }) =>
    renewInvitation(context, params.id, body.sendEmail),
  ),
  bindEndpoint(userEndpoints.issueResetLink, (context, { params }) => issueResetLink(context, params.id)),
  bindEndpoint(userEndpoints.revokeSessions, (context, { params }) => revokeSessions(context, params.id)),
];
