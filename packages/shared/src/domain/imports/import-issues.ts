import type { FieldErrorCode } from "../error-codes";

/** A row with only these issues is imported. */
const WARNING_CODES = [
  "LANDING_TIME_USED",
  "PICKUP_TIME_DERIVED",
  "DATE_MAY_BE_SWAPPED",
  "REPEATED_TIME",
  "START_IN_PAST",
  "PHONE_UNREADABLE",
  "FOREIGN_CURRENCY",
  "UNKNOWN_STATUS",
  "PRICE_ON_OUTBOUND",
  "SERVICE_LOCKED",
  "CANCELLED_BY_OFFICE",
  "BOOKING_REINSTATED",
  "POSSIBLE_DUPLICATE",
  "UNKNOWN_VEHICLE",
] as const;

type RowErrorCode =
  "COLUMN_MISSING" | "AMBIGUOUS_DATE" | "PICKUP_TIME_MISSING" | "DIGITS_LOST" | "DUPLICATE_ROW" | "ASSIGNMENT_BLOCKED";

export type ImportIssueCode = (typeof WARNING_CODES)[number] | RowErrorCode | FieldErrorCode;

export function isImportError({ code }: { code: ImportIssueCode }): boolean {
  return !(WARNING_CODES as readonly string[]).includes(code);
}
