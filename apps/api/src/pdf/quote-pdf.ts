import type { Client } from "@traslia/shared/contract/clients";
import type { Quote } from "@traslia/shared/contract/quotes";
import { getCountryName, SPAIN_COUNTRY_CODE } from "@traslia/shared/domain/countries";
import { getFormatter } from "@traslia/shared/domain/formatter";
import { calculateTotals } from "@traslia/shared/domain/invoices/invoice-totals";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import type { CompanyBranding } from "../repositories/company-branding";
import { COMMON_TEXTS } from "../texts/common-texts";
import { QUOTE_TEXTS } from "../texts/quote-texts";
import { buildInvoiceTotals } from "./invoice-tables";
import type { RenderedPdf } from "./lay-out-pdf";
import { buildLabelledValue } from "./pdf-blocks";
import { PDF_TABLE_LAYOUT } from "./pdf-styles";
import { renderPdf } from "./render-pdf";

export type QuoteDocument = CompanyBranding & { quote: Quote; client: Client };

export function renderQuotePdf({ quote, client, company, logo }: QuoteDocument): Promise<RenderedPdf> {
  const { language, countryCode } = client;
  const formatter = getFormatter(language)(company.timeZone);
  const { formatDate, formatDateTime } = formatter;
  const { price, vatRate } = quote;
  const totals = calculateTotals([{ vatRate, amountInclVat: getGrossAmount(price, vatRate) }]);
  const country = countryCode !== SPAIN_COUNTRY_CODE && getCountryName(countryCode, language);
  const tripRows = [
    [COMMON_TEXTS.start, formatDateTime(quote.start)],
    [COMMON_TEXTS.pickup, quote.pickup],
    [COMMON_TEXTS.dropoff, quote.dropoff],
    [COMMON_TEXTS.passengers, [quote.passengerCount, quote.passengerName].filter(Boolean).join(" · ")],
  ] as const;

  return renderPdf({
    company,
    logo,
    language,
    title: QUOTE_TEXTS.title[language],
    reference: quote.number,
    content: [
      {
        columns: [
          {
            width: 290,
            stack: [
              buildLabelledValue(COMMON_TEXTS.client[language], client.name, client.taxId, client.address, country),
            ],
          },
          buildLabelledValue(COMMON_TEXTS.issueDate[language], formatDate(quote.issueDate)),
          buildLabelledValue(QUOTE_TEXTS.validUntil[language], formatDate(quote.validUntil)),
        ],
        columnGap: 16,
      },
      { text: COMMON_TEXTS.service[language], style: "heading" },
      {
        table: {
          widths: [90, 409],
          body: tripRows.map(([label, value]) => [{ text: label[language], style: "label", marginTop: 1 }, value]),
        },
        layout: PDF_TABLE_LAYOUT,
      },
      buildInvoiceTotals({ ...totals, language, taxType: company.taxType }, formatter),
      quote.notes ? [{ text: QUOTE_TEXTS.conditions[language], style: "heading" }, quote.notes] : [],
      { text: QUOTE_TEXTS.howToAccept[language], style: "detail", marginTop: 20 },
    ],
  });
}
