export type InvoiceHashFields = {
  taxId: string;
  fullNumber: string;
  issueDate: string;
  total: number;
  prevHash: string;
};

/** The text whose SHA-256, in lower-case hexadecimal, is an invoice's `hash`. */
export function buildInvoiceHashInput({ taxId, fullNumber, issueDate, total, prevHash }: InvoiceHashFields): string {
  return `${taxId}|${fullNumber}|${issueDate}|${total.toFixed(2)}|${prevHash}`;
}
