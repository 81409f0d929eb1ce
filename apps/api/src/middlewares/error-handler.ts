import { createFailureResponse } from "@traslia/shared/contract/core/envelope";
import { createValidationError, DomainError } from "@traslia/shared/domain/errors";
import type { NextFunction, Request, Response } from "express";
import { translateDatabaseError } from "../db/database-errors";

/** Express and its body parser report a malformed request as an error with a 4xx `status`. */
function translateHttpError(error: unknown): DomainError | undefined {
  if (!(error instanceof Error && "status" in error && Number(error.status) < 500)) return undefined;
  if (error.status === 404) return new DomainError("NOT_FOUND", "File not found");
  if (error.status === 413) return new DomainError("PAYLOAD_TOO_LARGE", "Request body exceeds the size limit");
  return createValidationError({ field: "", code: "INVALID", message: `Malformed request: ${error.message}` });
}

function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  return (
    translateDatabaseError(error) ??
    translateHttpError(error) ??
    new DomainError("INTERNAL_ERROR", "Unexpected server error")
  );
}

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);

  const domainError = toDomainError(error);
  const { status, body } = createFailureResponse(domainError, String(request.id));
  if (status >= 500) request.log.error({ err: domainError.cause ?? error }, "Request failed");

  const retryAfterSeconds = domainError.details.params?.retryAfterSeconds;
  if (retryAfterSeconds) response.setHeader("Retry-After", retryAfterSeconds);
  response.status(status).json(body);
}

export function rejectUnknownRoute(request: Request): never {
  throw new DomainError("NOT_FOUND", `No route matches ${request.method} ${request.baseUrl}${request.path}`);
}
