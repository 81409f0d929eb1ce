import type { Company } from "../../contract/company";
import type { InvoiceContent } from "../../contract/invoices";
import { createValidationError, DomainError } from "../errors";
import { isSimplifiedType } from "./invoice-types";

/** RD 1619/2012 art. 4.2, for passenger transport; includes VAT. */
const MAX_SIMPLIFIED_TOTAL = 3000;
const MAX_BASE_AMOUNT = 999_999_999;
const MAX_RATE_COUNT = 12;
const AEAT_VAT_RATES = [0, 4, 10, 21];

type Issuer = Pick<Company, "invoicingRegime" | "address">;

export function hasBillingData(client: { taxId: string | null; address: string | null } | null | undefined): boolean {
  return Boolean(client?.taxId && client.address);
}

export function isInvoicingConfigured(company: Issuer): boolean {
  return company.invoicingRegime !== null && company.address !== null;
}

export function assertInvoicingConfigured(company: Issuer): void {
  if (!isInvoicingConfigured(company)) {
    throw new DomainError(
      "INVOICING_NOT_CONFIGURED",
      "The company needs invoicingRegime and address to issue invoices",
    );
  }
}

/** Every rule that an invoice must meet before it takes a number. */
export function assertIssuable(content: InvoiceContent, company: Issuer): void {
  const { type, client, total, taxBreakdown, taxType } = content;
  assertInvoicingConfigured(company);

  if (!isSimplifiedType(type) && !hasBillingData(client)) {
    throw new DomainError("CLIENT_DATA_INCOMPLETE", "A full invoice needs a client with taxId and address");
  }
  if (type === "F2" && total > MAX_SIMPLIFIED_TOTAL) {
    throw new DomainError("SIMPLIFIED_LIMIT_EXCEEDED", `total ${total} exceeds ${MAX_SIMPLIFIED_TOTAL}`, {
      params: { limit: MAX_SIMPLIFIED_TOTAL },
    });
  }
  if (taxBreakdown.length > MAX_RATE_COUNT || taxBreakdown.some(({ base }) => Math.abs(base) > MAX_BASE_AMOUNT)) {
    const message = `Must have at most ${MAX_RATE_COUNT} VAT rates, each with a base of at most ${MAX_BASE_AMOUNT}`;
    throw createValidationError({ field: "lines", code: "INVALID", message });
  }

  const hasRestrictedRates = company.invoicingRegime === "verifactu" && taxType === "iva";
  const rate = taxBreakdown.find(({ vatRate }) => hasRestrictedRates && !AEAT_VAT_RATES.includes(vatRate))?.vatRate;
  if (rate !== undefined) {
    throw new DomainError("VAT_RATE_NOT_ALLOWED", `vatRate ${rate} is not one of ${AEAT_VAT_RATES.join(", ")}`, {
      params: { rate },
    });
  }
}
