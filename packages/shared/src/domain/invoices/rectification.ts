import type { InvoiceLine, InvoiceTotals, LineCorrection } from "../../contract/invoices";
import { createValidationError, DomainError } from "../errors";
import { calculateTotals, getLineAmount, sumTaxBreakdown } from "./invoice-totals";
import { isSimplifiedType, type InvoiceType } from "./invoice-types";

export const RECTIFICATION_CAUSES = ["price_change", "data_error"] as const;
export type RectificationCause = (typeof RECTIFICATION_CAUSES)[number];

type RectifyingContent = InvoiceTotals & { lines: InvoiceLine[] };

/** The tax agency expects a negative `F3`, not an `R` invoice, to withdraw an `F3` with wrong data. */
export function getRectifyingType(originalType: InvoiceType, cause: RectificationCause, isTotal: boolean): InvoiceType {
  if (isSimplifiedType(originalType)) return "R5";
  if (cause === "price_change") return "R1";
  return originalType === "F3" && isTotal ? "F3" : "R4";
}

/** `originalLines` after the lines of the partial rectifications, which are in order of issue. */
export function getEffectiveLines(
  originalLines: readonly InvoiceLine[],
  rectifyingLines: readonly InvoiceLine[],
): InvoiceLine[] {
  const lines = [...originalLines];
  for (const { correctedLineIndex, ...line } of rectifyingLines) {
    if (correctedLineIndex !== undefined) lines[correctedLineIndex] = line;
  }
  return lines;
}

function negateLine(line: InvoiceLine): InvoiceLine {
  return { ...line, qty: -line.qty, amountInclVat: -line.amountInclVat || 0 };
}

export function buildTotalRectification(effectiveLines: readonly InvoiceLine[]): RectifyingContent {
  const lines = effectiveLines.map(negateLine);
  return { lines, ...calculateTotals(lines) };
}

/**
 * Each corrected line is reversed and stated again. Base and VAT are the change in the whole invoice's,
 * so that rounding leaves no cent over after any sequence of rectifications.
 */
export function buildPartialRectification(
  effectiveLines: readonly InvoiceLine[],
  corrections: readonly LineCorrection[],
): RectifyingContent {
  const correctedLines = [...effectiveLines];
  const lines = corrections.flatMap(({ lineIndex, unitPrice, qty, vatRate }, index) => {
    const line = correctedLines[lineIndex];
    if (!line) {
      const message = `Must be below the invoice's line count, ${effectiveLines.length}`;
      throw createValidationError({ field: `corrections.${index}.lineIndex`, code: "INVALID", message });
    }
    if (line.serviceId && (unitPrice < 0 || (qty ?? 1) !== 1)) {
      const message = "A service line needs qty 1 and a unitPrice of at least 0";
      throw createValidationError({ field: `corrections.${index}.unitPrice`, code: "INVALID", message });
    }
    const price = { unitPrice, qty: qty ?? line.qty, vatRate: vatRate ?? line.vatRate };
    if (price.unitPrice === line.unitPrice && price.qty === line.qty && price.vatRate === line.vatRate) return [];

    const correctedLine = { ...line, ...price, amountInclVat: getLineAmount(price) };
    correctedLines[lineIndex] = correctedLine;
    return [negateLine(line), { ...correctedLine, correctedLineIndex: lineIndex }];
  });
  if (lines.length === 0) throw new DomainError("EMPTY_RECTIFICATION", "corrections change no line of the invoice");

  const correctedTotals = calculateTotals(correctedLines);
  if (correctedTotals.total < 0)
    throw new DomainError("NEGATIVE_TOTAL", "corrections make the invoice's total negative");

  const rates = new Set(lines.map((line) => line.vatRate));
  const entries = [...correctedTotals.taxBreakdown, ...buildTotalRectification(effectiveLines).taxBreakdown];
  return { lines, ...sumTaxBreakdown(entries.filter((entry) => rates.has(entry.vatRate))) };
}
