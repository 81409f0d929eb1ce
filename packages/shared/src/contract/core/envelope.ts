import { z } from "zod";
import { STATUS_BY_ERROR_CODE, type ErrorCode } from "../../domain/error-codes";
import type { DomainError, ErrorDetails } from "../../domain/errors";

export const failureEnvelopeSchema = z.object({
  success: z.literal(false),
  error: z.object({
    code: z.string() as z.ZodType<ErrorCode>,
    message: z.string(),
    details: z.looseObject({}) as z.ZodType<ErrorDetails>,
    referenceId: z.string(),
  }),
});

export function createSuccessEnvelopeSchema<Data extends z.ZodType>(
  data: Data,
): z.ZodObject<{ success: z.ZodLiteral<true>; data: Data }> {
  return z.object({ success: z.literal(true), data });
}

export function createFailureResponse(
  { code, message, details }: DomainError,
  referenceId: string,
): { status: number; body: z.output<typeof failureEnvelopeSchema> } {
  return {
    status: STATUS_BY_ERROR_CODE[code],
    body: { success: false, error: { code, message, details, referenceId } },
  };
}
