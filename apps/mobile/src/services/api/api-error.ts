import type { ErrorCode } from "@traslia/shared/domain/error-codes";
import { DomainError, type ErrorDetails } from "@traslia/shared/domain/errors";

export type ApiErrorCode =
  ErrorCode | "NETWORK_ERROR" | "TIMEOUT" | "INVALID_RESPONSE" | "STORAGE_FAILED" | "PHOTO_MISSING";

const FAULT_CODES: readonly ApiErrorCode[] = ["TIMEOUT", "INVALID_RESPONSE", "INTERNAL_ERROR", "SERVICE_UNAVAILABLE"];

export class ApiError extends Error {
  /** Absent if no error envelope arrived. */
  readonly status?: number;
  readonly details: ErrorDetails;
  /** The id under which the server logged the request. */
  readonly referenceId?: string;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    response: { status?: number; details?: ErrorDetails; referenceId?: string } = {},
  ) {
    super(message);
    this.name = "ApiError";
    this.status = response.status;
    this.details = response.details ?? {};
    this.referenceId = response.referenceId;
  }
}

/** An error from the API, or from a shared rule that ran on the device. */
export function isCodedError(error: unknown): error is ApiError | DomainError {
  return error instanceof ApiError || error instanceof DomainError;
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return isCodedError(error) && error.code === code;
}

/** A fault is logged and shown with a reference. A refusal or a missing connection is only explained. */
export function isFault(error: unknown): boolean {
  return !isCodedError(error) || FAULT_CODES.includes(error.code);
}

/** The server was not reached or could not answer, so the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === "NETWORK_ERROR" || FAULT_CODES.includes(error.code));
}
