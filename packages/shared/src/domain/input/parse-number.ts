import { InvalidInput, type ParseResult } from "./parse-result";

export type DecimalSeparator = "," | ".";

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ",": /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/,
  ".": /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/,
};
const UNIT_PATTERN = /^(?:€|eur)|(?:€|euros?|eur|%|km|min)$/gi;

function listReadings(text: string, separators: readonly DecimalSeparator[]): number[] {
  const numberText = text.trim().replace(UNIT_PATTERN, "").trim().replace(/\s/g, " ").replace(/['’]/, ",");
  const readings = separators.flatMap((separator) => {
    const [, sign, integerPart = "", fractionPart = ""] = NUMBER_PATTERNS[separator].exec(numberText) ?? [];
    return integerPart || fractionPart ? [Number(`${sign}0${integerPart.replace(/\D/g, "")}.${fractionPart}0`)] : [];
  });
  return [...new Set(readings)].sort((left, right) => Math.abs(left) - Math.abs(right));
}

/** Reads `12,50`, `12.50`, `1.234,56` and `45 €`. `1.234` is ambiguous unless `decimalSeparator` is known. */
export function parseDecimal(text: string, decimalSeparator?: DecimalSeparator): ParseResult<number> {
  const [fractionalReading, groupedReading] = listReadings(text, decimalSeparator ? [decimalSeparator] : [",", "."]);
  if (fractionalReading === undefined) return new InvalidInput("INVALID_NUMBER");
  if (groupedReading === undefined) return fractionalReading;
  return new InvalidInput("AMBIGUOUS_NUMBER", { fractionalReading, groupedReading });
}

/** Reads `84210`, `84.210` and `84 210 km`: in an integer, a separator before three digits groups thousands. */
export function parseInteger(text: string): ParseResult<number> {
  return listReadings(text, [",", "."]).filter(Number.isInteger).at(-1) ?? new InvalidInput("INVALID_INTEGER");
}

/** The decimal separator that the unambiguous numbers of a column use, unless they disagree. */
export function detectDecimalSeparator(texts: readonly string[]): DecimalSeparator | undefined {
  const separators = new Set(
    texts.flatMap((text) => {
      const validSeparators = ([",", "."] as const).filter((separator) => listReadings(text, [separator]).length > 0);
      return validSeparators.length === 1 ? validSeparators : [];
    }),
  );
  return separators.size === 1 ? [...separators][0] : undefined;
}
