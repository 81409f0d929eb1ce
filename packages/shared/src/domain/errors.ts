import type { ErrorCode, FieldErrorCode } from "./error-codes";

export type ErrorParams = Record<string, string | number>;

export type FieldError = {
  /** Dotted path in the request, such as `passengers.0.name`. */
  field: string;
  code: FieldErrorCode;
  message: string;
  params?: ErrorParams;
};

export type ErrorDetails = {
  fields?: FieldError[];
  /** Values that the app interpolates into the translation of the error code. */
  params?: ErrorParams;
};

export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = "DomainError";
  }
}

export function createValidationError(...fields: FieldError[]): DomainError {
  const message = fields.map((error) => `${error.field || "body"}: ${error.message}`).join("; ");
  return new DomainError("VALIDATION_FAILED", message, { fields });
}

export function createNotFoundError(entityName: string, id: string): DomainError {
  return new DomainError("NOT_FOUND", `No record with id ${id} in ${entityName}`);
}

export function assertCurrentVersion(record: { id: string; version: number }, expectedVersion?: number): void {
  if (expectedVersion !== undefined && expectedVersion !== record.version) {
    throw new DomainError(
      "VERSION_CONFLICT",
      `Record ${record.id} has version ${record.version}, but the request expected version ${expectedVersion}`,
    );
  }
}
