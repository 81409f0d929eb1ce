import { parseDate, parseTime, type DateOrder } from "../input/parse-date";
import { InvalidInput, type ParseResult } from "../input/parse-result";
import { DAY_MS, MINUTE_MS } from "../time/clock";
import { getLocalDate, getLocalTime } from "../time/local-time";
import type { CellValue } from "./sheet";

const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_DATE_PATTERN = /^[3-6]\d{4}([.,]\d+)?$/;
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/i;
const TRAILING_TIME_PATTERN =
  /^(.{3,40}?[\da-z.])(?:T|,? (?:- |a las |at |um )?)(\d{1,2}[:.,h]\d\d(?::[\d.]+)?[ a-z.]{0,7})$/i;
const NUMERIC_DATE_PATTERN = /^\D*(\d{1,2})[-/. ]+(\d{1,2})(?![\d:])/;

export type DateTimeParts = { date?: string; time?: string };

export type DateCellFormat = {
  today?: string;
  timeZone: string;
  dateOrder: DateOrder;
  /** Whether `0.25` is 06:00 rather than 00:25. */
  hasDayFractions: boolean;
};

/** Rounded to the minute, because a serial number holds a time inexactly. */
export function splitTimestamp(timestampMs: number): Required<DateTimeParts> {
  const text = new Date(Math.round(timestampMs / MINUTE_MS) * MINUTE_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

function splitSerialNumber(text: string): Required<DateTimeParts> {
  return splitTimestamp(SERIAL_EPOCH_MS + Number(text.replace(",", ".")) * DAY_MS);
}

/** A date, with or without a time. */
export function parseDateCell(cell: CellValue, format: DateCellFormat): ParseResult<DateTimeParts> {
  const text = String(cell).replace(/\s+/g, " ");
  if (SERIAL_DATE_PATTERN.test(text)) return splitSerialNumber(text);
  // As a number, 7.10 (7 October) equals 7.1 (7 January).
  if (typeof cell === "number" && !Number.isInteger(cell)) return new InvalidInput("INVALID_DATE");
  if (INSTANT_PATTERN.test(text) && Date.parse(text) && !(parseDate(text.slice(0, 10)) instanceof InvalidInput))
    return { date: getLocalDate(text, format.timeZone), time: getLocalTime(text, format.timeZone) };

  const wholeDate = parseDate(text, format);
  if (!(wholeDate instanceof InvalidInput)) return { date: wholeDate };

  const [, dateText = "", timeText = ""] = TRAILING_TIME_PATTERN.exec(text) ?? [];
  const date = parseDate(dateText, format);
  if (date instanceof InvalidInput) return date;
  const time = parseTime(timeText);
  return time instanceof InvalidInput ? time : { date, time };
}

/** A time, with or without a date. */
export function parseTimeCell(cell: CellValue, format: DateCellFormat): ParseResult<DateTimeParts> {
  const text = String(cell);
  if (format.hasDayFractions && DAY_FRACTION_PATTERN.test(text)) return { time: splitSerialNumber(text).time };

  // A spreadsheet stores a typed 18.30 as the number 18.3.
  const time = parseTime(typeof cell === "number" ? text.replace(/\.\d$/, "$&0") : text);
  if (!(time instanceof InvalidInput)) return { time };
  const parts = parseDateCell(cell, format);
  return parts instanceof InvalidInput || !parts.time ? time : parts;
}

/** Whether a date cell holds a time other than midnight. */
export function hasTimeOfDay(dateCell: CellValue): boolean {
  const text = String(dateCell);
  const timeText = SERIAL_DATE_PATTERN.exec(text)?.[1] ?? TRAILING_TIME_PATTERN.exec(text)?.[2] ?? "";
  return INSTANT_PATTERN.test(text) || (/[1-9]/.test(timeText) && parseTime(timeText) !== "00:00");
}

export function hasDayFractions(timeCells: readonly CellValue[]): boolean {
  const hasClockDecimals = timeCells.some((cell) => /^(0?[1-9]|[12]\d)[.,]\d\d?$/.test(String(cell)));
  return (
    !hasClockDecimals && timeCells.some((cell) => typeof cell === "number" || /^0[.,](\d|[6-9]\d|\d{3,})$/.test(cell))
  );
}

/** The order that a date such as `08/13/2027` must be in, `either` if both give different dates, else null. */
export function getDateOrderEvidence(cell: CellValue): DateOrder | "either" | null {
  const [, first, second] = (NUMERIC_DATE_PATTERN.exec(String(cell)) ?? []).map(Number);
  if (!first || !second || first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31)
    return null;
  if (first > 12) return "day_first";
  return second > 12 ? "month_first" : "either";
}

/** Whether dates such as `8/7` and `8/9` fall in one month only if the month comes first. */
export function isMonthFirstLikely(dateCells: readonly CellValue[]): boolean {
  const matches = dateCells.map((cell) => NUMERIC_DATE_PATTERN.exec(String(cell))).filter((match) => match !== null);
  const countDistinct = (groupIndex: number): number => new Set(matches.map((match) => Number(match[groupIndex]))).size;
  return countDistinct(1) === 1 && countDistinct(2) > 1;
}

/** A month-first spreadsheet converts the day-first dates that it can into swapped date cells, and leaves the rest as text. */
export function hasPartlyConvertedDates(dateCells: readonly CellValue[]): boolean {
  const days = dateCells.flatMap((cell) => /^\d{4}-\d\d-(\d\d)/.exec(String(cell))?.[1] ?? []).map(Number);
  return (
    days.length > 0 &&
    days.every((day) => day <= 12) &&
    dateCells.some((cell) => getDateOrderEvidence(cell) === "day_first")
  );
}
