export const INVOICING_REGIMES = ["verifactu", "exempt"] as const;

export const TAX_TYPES = ["iva", "igic"] as const;

/** The tax agency's `TipoFactura` codes. */
export const INVOICE_TYPES = ["F1", "F2", "F3", "R1", "R4", "R5"] as const;
export type InvoiceType = (typeof INVOICE_TYPES)[number];

/** Only an `issued` invoice is in force. A partial rectification does not change the state. */
export const INVOICE_STATES = ["issued", "rectified", "replaced", "annulled"] as const;
export type InvoiceState = (typeof INVOICE_STATES)[number];

export const MAX_INVOICE_LINE_COUNT = 5000;

/** The company settings that hold the name and first number of each series. */
export const SERIES_FIELDS = {
  full: { series: "invoiceSeries", startNumber: "invoiceStartNumber" },
  simplified: { series: "simplifiedSeries", startNumber: "simplifiedStartNumber" },
  rectifying: { series: "rectifyingSeries", startNumber: "rectifyingStartNumber" },
} as const;

export type SeriesKind = keyof typeof SERIES_FIELDS;
export const SERIES_KINDS = Object.keys(SERIES_FIELDS) as SeriesKind[];

export function getSeriesKind(type: InvoiceType): SeriesKind {
  if (type.startsWith("R")) return "rectifying";
  return type === "F2" ? "simplified" : "full";
}

export function isSimplifiedType(type: InvoiceType): boolean {
  return type === "F2" || type === "R5";
}

export function formatFullNumber(series: string, number: number): string {
  return `${series}-${String(number).padStart(6, "0")}`;
}
