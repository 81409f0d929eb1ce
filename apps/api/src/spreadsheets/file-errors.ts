import type { FieldErrorCode } from "@traslia/shared/domain/error-codes";
import { createValidationError, DomainError, type ErrorParams } from "@traslia/shared/domain/errors";

export function createFileError(code: FieldErrorCode, message: string, params?: ErrorParams): DomainError {
  return createValidationError({ field: "file", code, message, params });
}

export function createLimitError(limit: number, unit: string): DomainError {
  const message = `file exceeds ${limit} ${unit}`;
  return new DomainError("PAYLOAD_TOO_LARGE", message, {
    fields: [{ field: "file", code: "SPREADSHEET_TOO_LARGE", message }],
  });
}
