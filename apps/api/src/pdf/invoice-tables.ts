import type { InvoiceContent } from "@traslia/shared/contract/invoices";
import type { Content, TableCell } from "pdfmake/interfaces";
import { getDocumentFormat } from "./document-format";
import { INVOICE_TEXTS } from "./invoice-texts";
import { PDF_COLORS, PDF_TABLE_LAYOUT } from "./pdf-styles";

function buildAmountCell(text: string): TableCell {
  return { text, style: "amount" };
}

export function buildLineTable({ lines, language, taxType }: InvoiceContent): Content {
  const texts = INVOICE_TEXTS[language];
  const { formatAmount, formatDate, formatNumber } = getDocumentFormat(language);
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
      ...[formatNumber(qty), formatAmount(unitPrice), `${formatNumber(vatRate)} %`, formatAmount(amountInclVat)].map(
        buildAmountCell,
      ),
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

export function buildTotalsTable({ taxBreakdown, total, language, taxType }: InvoiceContent): Content {
  const texts = INVOICE_TEXTS[language];
  const { formatAmount, formatNumber } = getDocumentFormat(language);
  const totalStyle = { bold: true, color: PDF_COLORS.primary, fillColor: PDF_COLORS.tint };
  const body: TableCell[][] = [
    ...taxBreakdown.flatMap(({ vatRate, base, vat }) => [
      [`${texts.base} (${formatNumber(vatRate)} %)`, buildAmountCell(formatAmount(base))],
      [`${texts.taxNames[taxType]} ${formatNumber(vatRate)} %`, buildAmountCell(formatAmount(vat))],
    ]),
    [
      { ...totalStyle, text: texts.total },
      { ...totalStyle, text: formatAmount(total), style: "amount" },
    ],
  ];
  return {
    unbreakable: true,
    margin: [275, 10, 0, 0],
    layout: PDF_TABLE_LAYOUT,
    table: { widths: ["*", "auto"], body },
  };
}
