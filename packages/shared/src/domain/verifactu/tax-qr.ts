import { formatRecordDate } from "./record-hash";

const PRODUCTION_URL_PATTERN = /^https:\/\/[^/]+\.agenciatributaria\.gob\.es[:/]/;
const PRODUCTION_ORIGIN = "https://www2.agenciatributaria.gob.es";
const TEST_ORIGIN = "https://prewww2.aeat.es";

type QrInvoice = { issuer: { taxId: string }; fullNumber: string; issueDate: string; total: number };

/** The QR addresses the environment, production or test, to which `aeatUrl` submits the records. */
export function buildTaxQrUrl({ issuer, fullNumber, issueDate, total }: QrInvoice, aeatUrl: string): string {
  const origin = PRODUCTION_URL_PATTERN.test(aeatUrl) ? PRODUCTION_ORIGIN : TEST_ORIGIN;
  const query = `nif=${issuer.taxId}&numserie=${encodeURIComponent(fullNumber)}&fecha=${formatRecordDate(issueDate)}`;
  return `${origin}/wlpl/TIKE-CONT/ValidarQR?${query}&importe=${total.toFixed(2)}`;
}
