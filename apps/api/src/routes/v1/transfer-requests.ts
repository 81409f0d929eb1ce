import { transferRequestEndpoints as endpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import { getRequest, listRequests } from "../../repositories/transfer-requests";
import { acceptAmendment, declineAmendment } from "../../use-cases/transfer-requests/answer-amendment";
import { acceptRequest, declineRequest } from "../../use-cases/transfer-requests/answer-request";
import {
  requestCancellation,
  requestChange,
  withdrawAmendment,
} from "../../use-cases/transfer-requests/submit-amendment";
import { createRequest, updateRequest, withdrawRequest } from "../../use-cases/transfer-requests/submit-request";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const transferRequestRoutes: Route[] = [
  bindEndpoint(endpoints.list, (context, { query }) => listRequests(context, query)),
  bindEndpoint(endpoints.get, (context, { params }) => getRequest(context, params.id)),
  bindEndpoint(endpoints.create, (context, { body }) => createRequest(context, body)),
  bindEndpoint(endpoints.update, (context, { params, body }) => updateRequest(context, params.id, body)),
  bindEndpoint(endpoints.withdraw, (context, { params, body }) => withdrawRequest(context, params.id, body)),
  bindEndpoint(endpoints.requestChange, (context, { params, body }) => requestChange(context, params.id, body)),
  bindEndpoint(endpoints.requestCancellation, (context, { params, body }) =>
    requestCancellation(context, params.id, body),
  ),
  bindEndpoint(endpoints.withdrawAmendment, (context, { params, body }) => withdrawAmendment(context, params.id, body)),
  bindEndpoint(endpoints.accept, (context, { params, body }) => acceptRequest(context, params.id, body)),
  bindEndpoint(endpoints.decline, (context, { params, body }) => declineRequest(context, params.id, body)),
  bindEndpoint(endpoints.acceptAmendment, (context, { params, body }) => acceptAmendment(context, params.id, body)),
  bindEndpoint(endpoints.declineAmendment, (context, { params, body }) => declineAmendment(context, params.id, body)),
];
