import type { z } from "zod";
import type { FieldErrorCode } from "../../domain/error-codes";
import { createValidationError, type ErrorParams, type FieldError } from "../../domain/errors";
import { InvalidInput } from "../../domain/input/parse-result";

const MAX_REPORTED_ERROR_COUNT = 50;

type FieldErrorCause = Pick<FieldError, "code" | "params">;

/** Options for zod's `refine` and `addIssue` that give a custom check a code which the app can translate. */
export function describeIssue(
  code: FieldErrorCode,
  message: string,
  params?: ErrorParams,
): { message: string; params: FieldErrorCause } {
  return { message, params: { code, params } };
}

function getCause(issue: z.core.$ZodIssue): FieldErrorCause {
  const input: unknown = issue.input;
  if (input instanceof InvalidInput) return { code: input.code, params: input.params };
  if (issue.code === "custom" && issue.params) return issue.params as FieldErrorCause;
  if (input === undefined || input === null || input === "") return { code: "REQUIRED" };

  switch (issue.code) {
    case "too_small":
      return { code: issue.origin === "string" ? "TOO_SHORT" : "TOO_SMALL", params: { limit: Number(issue.minimum) } };
    case "too_big":
      return { code: issue.origin === "string" ? "TOO_LONG" : "TOO_BIG", params: { limit: Number(issue.maximum) } };
    case "invalid_format":
      return { code: issue.format === "email" ? "INVALID_EMAIL" : "INVALID" };
    default:
      return { code: "INVALID" };
  }
}

export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): { data: z.output<Schema>; errors?: undefined } | { errors: FieldError[] } {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { data: result.data };
  const issues = result.error.issues.slice(0, MAX_REPORTED_ERROR_COUNT);
  return {
    errors: issues.map((issue) => ({ field: issue.path.join("."), message: issue.message, ...getCause(issue) })),
  };
}

/** Parses `input`, or throws `VALIDATION_FAILED` with each invalid field named. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = validateInput(schema, input);
  if (result.errors) throw createValidationError(...result.errors);
  return result.data;
}
