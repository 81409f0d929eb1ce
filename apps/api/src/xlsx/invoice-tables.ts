import type { Page } from "@traslia/shared/contract/core/page";
import type { InvoiceSummary, TaxBreakdownEntry } from "@traslia/shared/contract/invoices";
import { sumAmounts } from "@traslia/shared/domain/money/amounts";
import type { TableDefinition } from "./export-table";

type BookEntry = InvoiceSummary & TaxBreakdownEntry;
type Columns = TableDefinition<InvoiceSummary>["columns"];

const STATE_NAMES = {
  es: { issued: "Emitida", rectified: "Rectificada", replaced: "Sustituida", annulled: "Anulada" },
  en: { issued: "Issued", rectified: "Rectified", replaced: "Replaced", annulled: "Annulled" },
};

const IDENTITY_COLUMNS: Columns = [
  { heading: { es: "Número", en: "Number" }, type: "text", getValue: (row) => row.fullNumber },
  { heading: { es: "Fecha de expedición", en: "Issue date" }, type: "date", getValue: (row) => row.issueDate },
  { heading: { es: "Cliente", en: "Client" }, type: "text", getValue: (row) => row.client?.name },
  { heading: { es: "NIF", en: "Tax ID" }, type: "text", getValue: (row) => row.client?.taxId },
  {
    heading: { es: "Estado", en: "State" },
    type: "text",
    getValue: (row, language) => STATE_NAMES[language][row.state],
  },
];

const AMOUNT_COLUMNS: Columns = [
  { heading: { es: "Base imponible", en: "Taxable amount" }, type: "amount", getValue: (row) => row.base },
  { heading: { es: "Cuota", en: "Tax" }, type: "amount", getValue: (row) => row.vat },
  { heading: { es: "Total", en: "Total" }, type: "amount", getValue: (row) => row.total },
];

export const INVOICE_TABLE: TableDefinition<InvoiceSummary> = {
  title: { es: "Facturas", en: "Invoices" },
  columns: [
    ...IDENTITY_COLUMNS,
    ...AMOUNT_COLUMNS,
    { heading: { es: "Vencimiento", en: "Due date" }, type: "date", getValue: (row) => row.dueDate },
    { heading: { es: "Pendiente", en: "Outstanding" }, type: "amount", getValue: (row) => row.outstandingAmount },
  ],
};

export const INVOICE_BOOK_TABLE: TableDefinition<BookEntry> = {
  title: { es: "Libro de facturas expedidas", en: "Book of issued invoices" },
  columns: [
    ...IDENTITY_COLUMNS,
    { heading: { es: "País", en: "Country" }, type: "text", getValue: (row) => row.client?.countryCode },
    { heading: { es: "Fecha de operación", en: "Date of supply" }, type: "date", getValue: (row) => row.operationDate },
    { heading: { es: "Tipo de factura", en: "Invoice type" }, type: "text", getValue: (row) => row.type },
    {
      heading: { es: "Rectifica o sustituye a", en: "Rectifies or replaces" },
      type: "text",
      getValue: (row) => row.original?.fullNumber,
    },
    { heading: { es: "Impuesto", en: "Tax type" }, type: "text", getValue: (row) => row.taxType.toUpperCase() },
    { heading: { es: "Tipo (%)", en: "Rate (%)" }, type: "number", getValue: (row) => row.vatRate },
    ...AMOUNT_COLUMNS,
  ],
};

/** One entry per invoice and rate. An `F3` or an annulled invoice has zero amounts, so that the columns add up to the return. */
export function toBookEntries({ items, nextCursor }: Page<InvoiceSummary>): Page<BookEntry> {
  const entries = items.flatMap((invoice) =>
    invoice.taxBreakdown.map((entry) => ({
      ...invoice,
      ...entry,
      ...(invoice.type === "F3" || invoice.state === "annulled"
        ? { base: 0, vat: 0, total: 0 }
        : { total: sumAmounts([entry.base, entry.vat]) }),
    })),
  );
  return { items: entries, nextCursor };
}
