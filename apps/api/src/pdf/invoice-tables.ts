import type { InvoiceContent } from "@traslia/shared/contract/invoices";
import type { Formatter } from "@traslia/shared/domain/formatter";
import type { Content, TableCell } from "pdfmake/interfaces";
import { INVOICE_TEXTS } from "../texts/invoice-texts";
import { buildTotalsTable } from "./pdf-blocks";
import { PDF_TABLE_LAYOUT } from "./pdf-styles";

function buildAmountCell(text: string): TableCell {
  return { text, style: "amount" };
}

export function buildLineTable(
  { lines, language, taxType }: InvoiceContent,
  { formatAmount, formatDate, formatNumber, formatPercentage }: Formatter,
): Content {
  const texts = INVOICE_TEXTS[language];
  const unitPriceFormat = new Intl.NumberFormat(language, {
    style: "currency",
    currency: "EUR",
    maximumFractionDigits: 4,
  });
  const taxName = texts.taxNames[taxType];
  const firstColumnIndex = lines.some((line) => line.serviceDate) ? 0 : 1;
  const headings = [
    texts.date,
    texts.concept,
    texts.qty,
    `${texts.unitPrice} ${taxName}`,
    taxName,
    `${texts.amount} ${taxName}`,
  ];
  const rows: TableCell[][] = [
    headings.map((text, index) => ({ text, style: "label", alignment: index < 2 ? "left" : "right" })),
    ...lines.map(({ serviceDate, concept, qty, unitPrice, vatRate, amountInclVat }) => [
      serviceDate ? formatDate(serviceDate) : "",
      // Line breaks could make a row taller than a page.
      concept.replace(/\s+/g, " "),
      ...[
        formatNumber(qty),
        unitPriceFormat.format(unitPrice),
        formatPercentage(vatRate),
        formatAmount(amountInclVat),
      ].map(buildAmountCell),
    ]),
  ];
  return {
    layout: PDF_TABLE_LAYOUT,
    fontSize: 8.5,
    table: {
      headerRows: 1,
      dontBreakRows: true,
      // A fixed width breaks a long word in a concept, which would widen a flexible column past the page.
      widths: [48, firstColumnIndex === 0 ? 231 : 287, 30, 62, 30, 66].slice(firstColumnIndex),
      body: rows.map((row) => row.slice(firstColumnIndex)),
    },
  };
}

export function buildInvoiceTotals(
  { taxBreakdown, total, language, taxType }: Pick<InvoiceContent, "taxBreakdown" | "total" | "language" | "taxType">,
  { formatAmount, formatPercentage }: Formatter,
): Content {
  const texts = INVOICE_TEXTS[language];
  return buildTotalsTable([
    ...taxBreakdown.flatMap(({ vatRate, base, vat }): [string, string][] => [
      [`${texts.base} (${formatPercentage(vatRate)})`, formatAmount(base)],
      [`${texts.taxNames[taxType]} ${formatPercentage(vatRate)}`, formatAmount(vat)],
    ]),
    [texts.total, formatAmount(total)],
  ]);
}
