import { DateTime } from "luxon";
import { formatClockTime, resolveLocalTime } from "../time/local-time";
import { normalizeSearchText } from "./normalize-text";
import { InvalidInput, type ParseResult } from "./parse-result";

const MONTH_PATTERNS = [
  /^(ene|jan)/,
  /^feb/,
  /^mar/,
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
const YEAR_FIRST_PATTERN = /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/;
const DAY_FIRST_PATTERN = /^(?<day>\d{1,2})[-/. ]+(?<month>\d{1,2}|[a-z]+)[-/., ]+(?<year>\d{4}|\d{2})$/;
const COMPACT_PATTERN = /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4}|\d{2})$/;
const TIME_PATTERN = /^(\d{1,2}?)(?:[:.,h ]?(\d{2})(?::\d{2})?)?\s*(?:h|([ap])\.?\s?m\.?)?$/i;

/** Reads a day-first or ISO date (`7/8/27`, `07.08.2027`, `7 de agosto de 2027`, `2027-08-07`) as `YYYY-MM-DD`. */
export function parseDate(text: string): ParseResult<string> {
  const dateText = normalizeSearchText(text).replace(/ del? /g, " ");
  const match = YEAR_FIRST_PATTERN.exec(dateText) ?? DAY_FIRST_PATTERN.exec(dateText) ?? COMPACT_PATTERN.exec(dateText);
  const { year, month, day } = match?.groups ?? {};
  if (!year || !month || !day) return new InvalidInput("INVALID_DATE");

  const monthNumber = Number(month) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1;
  const fullYear = Number(year.padStart(4, "20"));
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
export function parseLocalDateTime(dateText: string, timeText: string, timeZone: string): ParseResult<string> {
  const date = parseDate(dateText);
  if (date instanceof InvalidInput) return date;
  const time = parseTime(timeText);
  if (time instanceof InvalidInput) return time;

  const [firstInstant, secondInstant] = resolveLocalTime(date, time, timeZone);
  if (!firstInstant) return new InvalidInput("NONEXISTENT_TIME");
  return secondInstant ? new InvalidInput("AMBIGUOUS_TIME", { firstInstant, secondInstant }) : firstInstant;
}
