import type { Quote, QuoteEmail } from "@traslia/shared/contract/quotes";
import { createValidationError } from "@traslia/shared/domain/errors";
import { assertQuoteAction } from "@traslia/shared/domain/quotes/quote-states";
import type { TenantSession } from "../../db/tenant-context";
import { buildQuoteEmail } from "../../emails/quote-email";
import { applyExpiry, quoteRepository } from "../../repositories/quotes";
import { loadQuoteDocument } from "./load-quote-document";

/** The quote becomes `sent` only after the mail server took it, and only if nobody changed it meanwhile. */
export async function sendQuote(session: TenantSession, id: string, request: QuoteEmail): Promise<Quote> {
  const { document, isRepeat } = await session.runInTransaction(async (context) => {
    const quote = await quoteRepository.get(context, id);
    return {
      document: await loadQuoteDocument(context, applyExpiry(context, quote)),
      isRepeat: quote.sendRequestId === request.id,
    };
  });
  if (isRepeat) return document.quote;
  assertQuoteAction(document.quote, "send");

  const sentTo = request.email ?? document.client.email;
  if (!sentTo) throw createValidationError({ field: "email", code: "REQUIRED", message: "The client has no email" });
  await session.dependencies.mail.sendMail(await buildQuoteEmail(document, sentTo, request.message));

  return session.runInTransaction(async (context) => {
    const quote = await quoteRepository.lock(context, id);
    const state = quote.version === document.quote.version ? "sent" : quote.state;
    const changes = { state, sentTo, sentAt: context.now, sendRequestId: request.id };
    return applyExpiry(context, await quoteRepository.update(context, id, changes));
  });
}
