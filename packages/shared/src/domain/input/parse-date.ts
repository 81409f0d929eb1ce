import { DateTime } from "luxon";
import { formatClockTime, resolveLocalTime } from "../time/local-time";
import { normalizeSearchText } from "./normalize-text";
import { InvalidInput, type ParseResult } from "./parse-result";

const MONTH_PATTERNS = [
  /^(ene|jan)/,
  /^feb/,
  /^(mar|mrz)/,
  /^(abr|apr)/,
  /^ma[yi]/,
  /^jun/,
  /^jul/,
  /^(ago|aug)/,
  /^se[pt]/,
  /^o[ck]t/,
  /^nov/,
  /^(dic|de[cz])/,
];
const WEEKDAY_PATTERN = /^(?:lu|ma(?:r|rtes)?\b|mi|jue|vi|sa|do|mo|tu|we|th|fr|su|di\b|die|so)[a-z]*[., ]+/;
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<year>20[2-9]\d)(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<first>\d{1,2})[-/. ]+(?<second>\d{1,2})(?:[-/., ]+(?<year>\d{4}|\d{2})|\.?)$/,
  /^(?<first>\d{2})(?<second>\d{2})(?<year>\d{4}|\d{2})$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th)?[-/. ]*(?<month>[a-z]+)(?:[-/., ]*(?<year>\d{4}|\d{2})|\.?)$/,
  /^(?<month>[a-z]+)[. ]+(?<day>\d{1,2})(?:st|nd|rd|th)?(?:[, ]+(?<year>\d{4}))?$/,
];
const TIME_PATTERN = /^(\d{1,2}?)(?:[:.,h' ]?(\d{2})(?::\d{2}(?:\.\d+)?)?)?\s*(?:h(?:r?s)?\.?|uhr|([ap])\.?\s?m\.?)?$/i;
const MAX_DATE_LENGTH = 60;

export const DATE_ORDERS = ["day_first", "month_first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

function matchDateParts(text: string): Record<string, string | undefined> | undefined {
  return DATE_PATTERNS.find((pattern) => pattern.test(text))?.exec(text)?.groups;
}

/** The year in which `monthNumber` is at most two months before `today`, or else after it. */
function inferYear(monthNumber: number, today: string): number {
  return Number(today.slice(0, 4)) - Math.floor((monthNumber - Number(today.slice(5, 7)) + 2) / 12);
}

/**
 * Reads `7/8/27`, `07.08.2027`, `sáb, 7 de agosto de 2027`, `Aug 7, 2027` and `2027-08-07` as `YYYY-MM-DD`.
 * A date without a year is valid only if `today` is given.
 */
export function parseDate(
  text: string,
  { dateOrder = "day_first", today }: { dateOrder?: DateOrder; today?: string } = {},
): ParseResult<string> {
  const dateText = normalizeSearchText(text)
    .slice(0, MAX_DATE_LENGTH)
    .replace(/ del? /g, " ");
  const parts = matchDateParts(dateText) ?? matchDateParts(dateText.replace(WEEKDAY_PATTERN, "")) ?? {};
  const isDayFirst = dateOrder === "day_first";
  const { year, first, second, day = isDayFirst ? first : second, month = isDayFirst ? second : first } = parts;
  if (!month || !day || !(year ?? today)) return new InvalidInput("INVALID_DATE");

  const monthNumber = Number(month) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1;
  const fullYear = year ? Number(year.padStart(4, "20")) : inferYear(monthNumber, today!);
  return DateTime.utc(fullYear, monthNumber, Number(day)).toISODate() ?? new InvalidInput("INVALID_DATE");
}

/** Reads `9:05`, `9.05`, `0905`, `18:30h`, `9` and `6:30 pm` as `HH:mm`. */
export function parseTime(text: string): ParseResult<string> {
  const [, hourText, minuteText = "0", meridiem] = TIME_PATTERN.exec(text.trim()) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (!(hour <= (meridiem ? 12 : 23) && minute <= 59)) return new InvalidInput("INVALID_TIME");
  return formatClockTime(meridiem ? (hour % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0) : hour, minute);
}

/** Reads a date and a wall-clock time in `timeZone` as an instant. A time that occurs twice reports both instants. */
export function parseLocalDateTime(
  dateText: string,
  timeText: string,
  { timeZone, today }: { timeZone: string; today: string },
): ParseResult<string> {
  const date = parseDate(dateText, { today });
  if (date instanceof InvalidInput) return date;
  const time = parseTime(timeText);
  if (time instanceof InvalidInput) return time;

  const [firstInstant, secondInstant] = resolveLocalTime(date, time, timeZone);
  if (!firstInstant) return new InvalidInput("NONEXISTENT_TIME");
  return secondInstant ? new InvalidInput("AMBIGUOUS_TIME", { firstInstant, secondInstant }) : firstInstant;
}
