import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import type { Quote, QuoteFilter, QuoteSummary } from "@traslia/shared/contract/quotes";
import { getQuoteState, OPEN_QUOTE_STATES } from "@traslia/shared/domain/quotes/quote-states";
import { and, count, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { clients } from "../db/schema/customers";
import { quotes } from "../db/schema/quotes";
import { services } from "../db/schema/services";
import { buildSearchText } from "../db/search-text";
import { subqueryBuilder } from "../db/subquery-builder";
import { getToday, type TenantContext } from "../db/tenant-context";
import { isOneOf } from "../db/tenant-table";
import { createRecordRepository } from "./core/record-repository";
import { joinByReference, whereInCompany } from "./core/tenant-filter";
import { buildSearchFilter } from "./core/text-search";

const clientName = sql<string>`${subqueryBuilder
  .select({ name: clients.name })
  .from(clients)
  .where(joinByReference(quotes, quotes.clientId, clients))}`;
const serviceId = sql<string | null>`${subqueryBuilder
  .select({ id: services.id })
  .from(services)
  .where(joinByReference(services, services.quoteId, quotes))}`;

const SEARCHED_CLIENT = { key: quotes.clientId, relatedKey: clients.id, text: buildSearchText(clients.name) };

/** Returns the stored state, which is never `expired`; see `applyExpiry`. */
export const quoteRepository = createRecordRepository({
  table: quotes,
  selection: { ...getTableColumns(quotes), clientName, serviceId },
  sortColumn: quotes.number,
  isDescending: true,
});

export function applyExpiry(context: TenantContext, quote: Quote): Quote {
  return { ...quote, state: getQuoteState(quote, getToday(context)) };
}

function selectCurrentState(context: TenantContext): SQL<string> {
  return sql`case when ${isOneOf(quotes.state, OPEN_QUOTE_STATES)}
    and ${quotes.validUntil} < ${getToday(context)} then 'expired' else ${quotes.state} end`;
}

export async function listQuotes(context: TenantContext, query: QuoteFilter & PageQuery): Promise<Page<Quote>> {
  const condition = and(
    query.state && eq(selectCurrentState(context), query.state),
    buildSearchFilter(context, query.search, quotes.searchText, [SEARCHED_CLIENT]),
  );
  const page = await quoteRepository.list(context, query, condition);
  return { ...page, items: page.items.map((quote) => applyExpiry(context, quote)) };
}

export async function getQuoteSummary(context: TenantContext): Promise<QuoteSummary> {
  const total = sql`sum(round(${quotes.price} * (1 + ${quotes.vatRate} / 100), 2))`.mapWith(Number);
  const rows = await context.tx
    .select({ state: selectCurrentState(context), count: count(), total })
    .from(quotes)
    .where(whereInCompany(context, quotes))
    .groupBy(sql`1`);
  return Object.fromEntries(rows.map((row) => [row.state, row]));
}

export async function insertQuote(
  { tx, companyId }: TenantContext,
  values: Omit<typeof quotes.$inferInsert, "companyId">,
): Promise<void> {
  await tx.insert(quotes).values({ ...values, companyId });
}
