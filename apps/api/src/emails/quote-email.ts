import { getFormatter } from "@traslia/shared/domain/formatter";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import type { MailMessage } from "../gateways/mail";
import { type QuoteDocument, renderQuotePdf } from "../pdf/quote-pdf";
import { COMMON_TEXTS } from "../texts/common-texts";
import { QUOTE_TEXTS } from "../texts/quote-texts";

export async function buildQuoteEmail(
  document: QuoteDocument,
  to: string,
  message?: string | null,
): Promise<MailMessage> {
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
