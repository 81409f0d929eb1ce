import { invoiceEndpoints as endpoints } from "@traslia/shared/contract/invoice-endpoints";
import { invoiceRunEndpoints } from "@traslia/shared/contract/invoice-runs";
import { getInvoiceFigures, listInvoices } from "../../repositories/invoices";
import { getInvoiceDetail } from "../../use-cases/invoices/get-invoice-detail";
import { addPayment, removePayment } from "../../use-cases/invoices/invoice-payments";
import { getInvoicePdf } from "../../use-cases/invoices/invoice-pdf";
import { previewInvoiceRun } from "../../use-cases/invoices/invoice-run";
import { issueInvoice, previewInvoice } from "../../use-cases/invoices/issue-invoice";
import { draftRectification, rectifyInvoice } from "../../use-cases/invoices/rectify-invoice";
import { draftReplacement, replaceInvoice } from "../../use-cases/invoices/replace-invoice";
import { runInChainTransaction } from "../../use-cases/invoices/run-in-chain-transaction";
import { sendInvoice } from "../../use-cases/invoices/send-invoice";
import { verifyChains } from "../../use-cases/invoices/verify-chains";
import { annulInvoice, correctRecord } from "../../use-cases/verifactu/amend-record";
import { exportTable } from "../../xlsx/export-table";
import { INVOICE_BOOK_TABLE, INVOICE_TABLE, toBookEntries } from "../../xlsx/invoice-tables";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const invoiceRoutes: Route[] = [
  bindEndpoint(endpoints.list, (context, { query }) => listInvoices(context, query)),
  bindEndpoint(endpoints.get, (context, { params }) => getInvoiceDetail(context, params.id)),
  bindEndpoint(endpoints.getPdf, (context, { params }) => getInvoicePdf(context, params.id)),
  bindEndpoint(endpoints.getFigures, (context, { query }) => getInvoiceFigures(context, query)),
  bindEndpoint(endpoints.verify, verifyChains),
  bindMultiTransactionEndpoint(endpoints.exportList, (session, { query }) =>
    exportTable(session, INVOICE_TABLE, query.language, (context, page) =>
      listInvoices(context, { ...query, ...page }),
    ),
  ),
  bindMultiTransactionEndpoint(endpoints.exportBook, (session, { query }) =>
    exportTable(session, INVOICE_BOOK_TABLE, query.language, (context, page) =>
      listInvoices(context, { ...query, ...page, isDescending: false }).then(toBookEntries),
    ),
  ),

  bindEndpoint(invoiceRunEndpoints.previewSelection, (context, { body }) => previewInvoiceRun(context, body)),
  bindEndpoint(invoiceRunEndpoints.preview, (context, { query }) => previewInvoiceRun(context, query)),
  bindEndpoint(endpoints.preview, (context, { body }) => previewInvoice(context, body)),
  bindEndpoint(endpoints.previewRectification, async (context, { params, body }) =>
    draftRectification(context, await getInvoiceDetail(context, params.id), body),
  ),
  bindEndpoint(endpoints.previewReplacement, (context, { params, body }) =>
    draftReplacement(context, params.id, body.clientId),
  ),

  bindMultiTransactionEndpoint(endpoints.issue, (session, { body }) =>
    runInChainTransaction(session, (context) => issueInvoice(context, body)),
  ),
  bindMultiTransactionEndpoint(endpoints.rectify, (session, { params, body }) =>
    runInChainTransaction(session, (context) => rectifyInvoice(context, params.id, body)),
  ),
  bindMultiTransactionEndpoint(endpoints.replace, (session, { params, body }) =>
    runInChainTransaction(session, (context) => replaceInvoice(context, params.id, body)),
  ),
  bindMultiTransactionEndpoint(endpoints.annul, (session, { params, body }) =>
    runInChainTransaction(session, (context) => annulInvoice(context, params.id, body)),
  ),
  bindMultiTransactionEndpoint(endpoints.correctRecord, (session, { params, body }) =>
    runInChainTransaction(session, (context) => correctRecord(context, params.id, body)),
  ),

  bindMultiTransactionEndpoint(endpoints.send, (session, { params, body }) => sendInvoice(session, params.id, body)),
  bindEndpoint(endpoints.addPayment, (context, { params, body }) => addPayment(context, params.id, body)),
  bindEndpoint(endpoints.removePayment, (context, { params }) =>
    removePayment(context, params.id, params.invoicePaymentId),
  ),
];
