import { agencyUserEndpoints } from "@traslia/shared/contract/agency-users";
import { transferRequestEndpoints as endpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import { voucherEndpoints } from "@traslia/shared/contract/vouchers";
import { renderVoucherPdf } from "../../pdf/voucher-pdf";
import { listAgencyUsers } from "../../repositories/agency-users";
import { getRequest, listRequests } from "../../repositories/transfer-requests";
import { acceptAmendment, declineAmendment } from "../../use-cases/transfer-requests/answer-amendment";
import { acceptRequest, declineRequest } from "../../use-cases/transfer-requests/answer-request";
import {
  requestCancellation,
  requestChange,
  withdrawAmendment,
} from "../../use-cases/transfer-requests/submit-amendment";
import { createRequest, updateRequest, withdrawRequest } from "../../use-cases/transfer-requests/submit-request";
import { inviteAgencyUser } from "../../use-cases/users/invite-agency-user";
import { issueStatusLink, loadVoucherDocument } from "../../use-cases/vouchers/issue-voucher";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const portalRoutes: Route[] = [
  bindEndpoint(agencyUserEndpoints.list, (context, { params, query }) => listAgencyUsers(context, params.id, query)),
  bindEndpoint(agencyUserEndpoints.invite, (context, { params, body }) => inviteAgencyUser(context, params.id, body)),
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
  bindEndpoint(voucherEndpoints.getStatusLink, (context, { params, query }) =>
    issueStatusLink(context, params.id, query.language),
  ),
  bindMultiTransactionEndpoint(voucherEndpoints.getPdf, (session, { params, query }) =>
    session
      .runInTransaction((context) => loadVoucherDocument(context, params.id, query.language))
      .then(renderVoucherPdf),
  ),
];
