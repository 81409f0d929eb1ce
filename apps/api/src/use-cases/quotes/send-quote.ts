import type { Quote, QuoteEmail } from "@traslia/shared/contract/quotes";
import { createValidationError } from "@traslia/shared/domain/errors";
import { getFormatter } from "@traslia/shared/domain/formatter";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import { assertQuoteAction } from "@traslia/shared/domain/quotes/quote-states";
import type { TenantSession } from "../../db/tenant-context";
import type { MailMessage } from "../../gateways/mail";
import { renderQuotePdf, type QuoteDocument } from "../../pdf/quote-pdf";
import { applyExpiry, quoteRepository } from "../../repositories/quotes";
import { COMMON_TEXTS, QUOTE_TEXTS } from "../../texts/finance-texts";
import { loadQuoteDocument } from "./load-quote-document";

async function buildQuoteMail(document: QuoteDocument, to: string, message?: string | null): Promise<MailMessage> {
  const {
    quote,
    company,
    client: { language },
  } = document;
  const { formatAmount, formatDate, formatDateTime } = getFormatter(language)(company.timeZone);
  const summaryLines = [
    `${formatDateTime(quote.start)}: ${quote.pickup} → ${quote.dropoff}`,
    `${COMMON_TEXTS.total[language]}: ${formatAmount(getGrossAmount(quote.price, quote.vatRate))}`,
    `${QUOTE_TEXTS.validUntil[language]}: ${formatDate(quote.validUntil)}`,
  ];
  const paragraphs = [
    message ?? QUOTE_TEXTS.greeting[language],
    summaryLines.join("\n"),
    QUOTE_TEXTS.howToAccept[language],
    [company.name, company.phone, company.email].filter(Boolean).join("\n"),
  ];
  const { bytes, fileName, contentType } = await renderQuotePdf(document);
  return {
    to,
    replyTo: company.email ?? undefined,
    subject: `${QUOTE_TEXTS.title[language]} ${quote.number} · ${company.name}`,
    text: paragraphs.join("\n\n"),
    attachments: [{ filename: fileName, content: bytes, contentType }],
  };
}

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
  await session.dependencies.mail.sendMail(await buildQuoteMail(document, sentTo, request.message));

  return session.runInTransaction(async (context) => {
    const quote = await quoteRepository.lock(context, id);
    const state = quote.version === document.quote.version ? "sent" : quote.state;
    const changes = { state, sentTo, sentAt: context.now, sendRequestId: request.id };
    return applyExpiry(context, await quoteRepository.update(context, id, changes));
  });
}
