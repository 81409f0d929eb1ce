import { randomUUID } from "node:crypto";
import type { Quote, QuoteFields } from "@traslia/shared/contract/quotes";
import { pickChangedFields } from "@traslia/shared/domain/changed-fields";
import { assertQuoteAction } from "@traslia/shared/domain/quotes/quote-states";
import { getToday, type TenantContext } from "../../db/tenant-context";
import { allocateDocumentNumbers } from "../../repositories/document-numbers";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { applyExpiry, insertQuote, quoteRepository } from "../../repositories/quotes";

export async function createQuote(context: TenantContext, fields: QuoteFields & { id?: string }): Promise<Quote> {
  const { id = randomUUID() } = fields;
  if (!(await isRepeatedRequest(context, fields.id))) {
    const [number] = await allocateDocumentNumbers(context, "P", 1);
    await insertQuote(context, {
      ...fields,
      id,
      number: number!,
      issueDate: getToday(context),
    });
  }
  return applyExpiry(context, await quoteRepository.get(context, id));
}

/** A changed quote is a draft again, because the client has not seen its new content. */
export async function updateQuote(
  context: TenantContext,
  id: string,
  { version, ...fields }: Partial<QuoteFields> & { version?: number },
): Promise<Quote> {
  const quote = await quoteRepository.lock(context, id);
  assertQuoteAction(quote, "edit");
  const changes = pickChangedFields<QuoteFields>(quote, fields);
  const state = Object.keys(changes).length > 0 ? "draft" : quote.state;
  return applyExpiry(context, await quoteRepository.update(context, id, { ...changes, state, version }));
}

export async function deleteQuote(context: TenantContext, id: string): Promise<{ id: string }> {
  assertQuoteAction(applyExpiry(context, await quoteRepository.lock(context, id)), "delete");
  return quoteRepository.remove(context, id);
}
