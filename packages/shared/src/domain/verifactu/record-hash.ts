/** The hashed values of a record, as the text of their XML elements. */
export type RecordHashFields = {
  issuerTaxId: string;
  fullNumber: string;
  /** `DD-MM-YYYY`. */
  issueDate: string;
  /** Null in an annulment, as are `taxTotal` and `total`. */
  invoiceType: string | null;
  taxTotal: string | null;
  total: string | null;
  prevRecordHash: string;
  generatedAt: string;
};

export function formatRecordDate(date: string): string {
  return date.split("-").reverse().join("-");
}

/** The text whose SHA-256, in upper-case hexadecimal, is the record's `Huella`. */
export function buildRecordHashInput(fields: RecordHashFields): string {
  const isAnnulment = fields.invoiceType === null;
  const suffix = isAnnulment ? "Anulada" : "";
  return (
    `IDEmisorFactura${suffix}=${fields.issuerTaxId}&NumSerieFactura${suffix}=${fields.fullNumber}` +
    `&FechaExpedicionFactura${suffix}=${fields.issueDate}` +
    (isAnnulment
      ? ""
      : `&TipoFactura=${fields.invoiceType}&CuotaTotal=${fields.taxTotal}&ImporteTotal=${fields.total}`) +
    `&Huella=${fields.prevRecordHash}&FechaHoraHusoGenRegistro=${fields.generatedAt}`
  );
}
