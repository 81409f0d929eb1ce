import { quoteEndpoints } from "@traslia/shared/contract/quotes";
import { renderQuotePdf } from "../../pdf/quote-pdf";
import { applyExpiry, getQuoteSummary, listQuotes, quoteRepository } from "../../repositories/quotes";
import { acceptQuote, rejectQuote } from "../../use-cases/quotes/answer-quote";
import { loadQuoteDocument } from "../../use-cases/quotes/load-quote-document";
import { createQuote, deleteQuote, updateQuote } from "../../use-cases/quotes/save-quote";
import { sendQuote } from "../../use-cases/quotes/send-quote";
import { exportTable } from "../../xlsx/export-table";
import { QUOTE_TABLE } from "../../xlsx/quote-table";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const quoteRoutes: Route[] = [
  bindEndpoint(quoteEndpoints.list, (context, { query }) => listQuotes(context, query)),
  bindEndpoint(quoteEndpoints.getSummary, getQuoteSummary),
  bindMultiTransactionEndpoint(quoteEndpoints.exportList, (session, { query }) =>
    exportTable(session, QUOTE_TABLE, query.language, (context, page) => listQuotes(context, { ...query, ...page })),
  ),
  bindEndpoint(quoteEndpoints.get, async (context, { params }) =>
    applyExpiry(context, await quoteRepository.get(context, params.id)),
  ),
  bindMultiTransactionEndpoint(quoteEndpoints.getPdf, (session, { params }) =>
    session
      .runInTransaction(async (context) => loadQuoteDocument(context, await quoteRepository.get(context, params.id)))
      .then(renderQuotePdf),
  ),
  bindEndpoint(quoteEndpoints.create, (context, { body }) => createQuote(context, body)),
  bindEndpoint(quoteEndpoints.update, (context, { params, body }) => updateQuote(context, params.id, body)),
  bindEndpoint(quoteEndpoints.remove, (context, { params }) => deleteQuote(context, params.id)),
  bindMultiTransactionEndpoint(quoteEndpoints.send, (session, { params, body }) => sendQuote(session, params.id, body)),
  bindEndpoint(quoteEndpoints.accept, (context, { params }) => acceptQuote(context, params.id)),
  bindEndpoint(quoteEndpoints.reject, (context, { params, body }) => rejectQuote(context, params.id, body.id)),
];
