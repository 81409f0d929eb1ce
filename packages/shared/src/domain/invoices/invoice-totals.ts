import Big from "big.js";
import type { InvoiceLine, InvoiceTotals, TaxBreakdownEntry } from "../../contract/invoices";
import { groupBy } from "../collections";
import { sumAmounts } from "../money/amounts";
import { getGrossAmount, getVatFactor, roundAmount } from "../money/vat";

type LinePrice = Pick<InvoiceLine, "qty" | "unitPrice" | "vatRate">;

export function getLineAmount({ qty, unitPrice, vatRate }: LinePrice): number {
  return getGrossAmount(new Big(qty).times(unitPrice), vatRate);
}

/** Adds up `entries`, merging those of one rate. */
export function sumTaxBreakdown(entries: readonly TaxBreakdownEntry[]): InvoiceTotals {
  const taxBreakdown = [...groupBy(entries, (entry) => entry.vatRate)]
    .map(([vatRate, group]) => ({
      vatRate,
      base: sumAmounts(group.map((entry) => entry.base)),
      vat: sumAmounts(group.map((entry) => entry.vat)),
    }))
    .sort((left, right) => left.vatRate - right.vatRate);
  const base = sumAmounts(taxBreakdown.map((entry) => entry.base));
  const vat = sumAmounts(taxBreakdown.map((entry) => entry.vat));
  return { taxBreakdown, base, vat, total: sumAmounts([base, vat]) };
}

/** Base and VAT derive from each rate's gross sum, so that the amount column adds up to the total. */
export function calculateTotals(lines: readonly Pick<InvoiceLine, "vatRate" | "amountInclVat">[]): InvoiceTotals {
  return sumTaxBreakdown(
    [...groupBy(lines, (line) => line.vatRate)].map(([vatRate, group]) => {
      const gross = sumAmounts(group.map((line) => line.amountInclVat));
      const base = roundAmount(new Big(gross).div(getVatFactor(vatRate)));
      return { vatRate, base, vat: sumAmounts([gross, -base]) };
    }),
  );
}
