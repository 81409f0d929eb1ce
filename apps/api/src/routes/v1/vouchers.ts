import { voucherEndpoints } from "@traslia/shared/contract/vouchers";
import { renderVoucherPdf } from "../../pdf/voucher-pdf";
import { issueStatusLink, loadVoucherDocument } from "../../use-cases/vouchers/issue-voucher";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const voucherRoutes: Route[] = [
  bindEndpoint(voucherEndpoints.getStatusLink, (context, { params, query }) =>
    issueStatusLink(context, params.id, query.language),
  ),
  bindMultiTransactionEndpoint(voucherEndpoints.getPdf, (session, { params, query }) =>
    session
      .runInTransaction((context) => loadVoucherDocument(context, params.id, query.language))
      .then(renderVoucherPdf),
  ),
];
