import Big from "big.js";
import { z } from "zod";
import type { FieldErrorCode } from "../../domain/error-codes";
import { describeIssue } from "./field-errors";

const MAX_AMOUNT = 1_000_000;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;
const SUPPORTED_YEAR_PATTERN = /^(19[7-9]|20\d)\d-/;
const unsupportedYearIssue = describeIssue("INVALID_DATE", "Year must be between 1970 and 2099");

export const idField = z.guid().toLowerCase();

export const dateField = z.iso.date().refine((date) => SUPPORTED_YEAR_PATTERN.test(date), unsupportedYearIssue);

/** Accepts any offset and yields UTC, so that equal instants are equal strings. */
export const instantField = z.iso
  .datetime({ offset: true })
  .refine((instant) => SUPPORTED_YEAR_PATTERN.test(instant), unsupportedYearIssue)
  .transform((instant) => new Date(instant).toISOString());

export const clockTimeField = z
  .string()
  .refine((time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time), describeIssue("INVALID_TIME", "Must be HH:mm"));

function createStringField(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      describeIssue("INVALID_CHARACTERS", "Must not contain NUL or an unpaired surrogate"),
    );
}

export function createTextField(maxLength: number): z.ZodString {
  return createStringField(maxLength).min(1);
}

/** Null and blank text both clear the field. */
export function allowBlank<Output>(field: z.ZodType<Output, string>): z.ZodType<Output | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(field.nullable());
}

export function createOptionalTextField(maxLength: number): z.ZodType<string | null, string | null> {
  return createStringField(maxLength)
    .nullable()
    .transform((text) => text || null);
}

/** Text that is stored in the form that `normalize` returns; null from `normalize` is reported as `errorCode`. */
export function createNormalizedField(
  normalize: (text: string) => string | null,
  errorCode: FieldErrorCode,
  message: string,
): z.ZodType<string, string> {
  return createTextField(60).transform((text, context) => {
    const normalizedText = normalize(text);
    if (normalizedText === null) context.addIssue({ code: "custom", ...describeIssue(errorCode, message) });
    return normalizedText ?? z.NEVER;
  });
}

export function createDecimalField(maximum: number, decimalCount: number, minimum = 0): z.ZodNumber {
  return z
    .number()
    .min(minimum)
    .max(maximum)
    .refine(
      (value) => new Big(value).round(decimalCount).eq(value),
      describeIssue("TOO_MANY_DECIMALS", `Must have at most ${decimalCount} decimals`, { limit: decimalCount }),
    );
}

export const nameField = createTextField(200);
export const addressField = createTextField(300);
export const reasonField = createTextField(1000);
export const notesField = createOptionalTextField(4000);
export const emailField = createTextField(254).toLowerCase().pipe(z.email());
export const netPriceField = createDecimalField(MAX_AMOUNT, 4);
export const amountField = createDecimalField(MAX_AMOUNT, 2);
export const percentageField = createDecimalField(100, 2);
export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);
export const passengerCountField = z.int().min(1).max(999);
export const odometerField = z.int().min(0).max(9_999_999);

/** Query parameters arrive as text; the app's typed calls pass booleans. */
export const booleanQueryField = z.union([z.boolean(), z.stringbool()]);
