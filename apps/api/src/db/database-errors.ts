import { DomainError } from "@traslia/shared/domain/errors";
import { DrizzleQueryError } from "drizzle-orm";
import { toCamelCase } from "drizzle-orm/casing";
import { DatabaseError } from "pg";

export const FOREIGN_KEY_VIOLATION = "23503";
const UNIQUE_VIOLATION = "23505";

/** SQLSTATE classes for connection failure, rollback by deadlock, exhausted resources and shutdown. */
const TRANSIENT_STATE_PATTERN = /^(08|40|53|57)/;

/** node-postgres reports a lost or refused connection without a SQLSTATE. */
const CONNECTION_FAILURE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|Connection terminated|timeout exceeded when trying to connect)/;

function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function isConnectionFailure(error: unknown): boolean {
  return (
    error instanceof Error && CONNECTION_FAILURE_PATTERN.test("code" in error ? String(error.code) : error.message)
  );
}

export function getDatabaseError(error: unknown): DatabaseError | undefined {
  const cause = getDriverError(error);
  return cause instanceof DatabaseError ? cause : undefined;
}

/** The caller-facing error for a constraint violation or a transient failure, if `error` is one. */
export function translateDatabaseError(error: unknown): DomainError | undefined {
  const { code = "", constraint } = getDatabaseError(error) ?? {};
  const field = toCamelCase(constraint?.split("__")[1] ?? "id").replace(/^pk$/, "id");

  if (code === UNIQUE_VIOLATION) {
    const message = `Another record has the same ${field}`;
    return new DomainError("DUPLICATE_VALUE", message, { fields: [{ field, code: "DUPLICATE", message }] });
  }
  if (code === FOREIGN_KEY_VIOLATION) {
    const message = `${field} refers to no record of this company`;
    return new DomainError("NOT_FOUND", message, { fields: [{ field, code: "UNKNOWN_REFERENCE", message }] });
  }
  if (TRANSIENT_STATE_PATTERN.test(code)) {
    return new DomainError("SERVICE_UNAVAILABLE", `Database is temporarily unavailable (SQLSTATE ${code})`);
  }
  if (isConnectionFailure(getDriverError(error)))
    return new DomainError("SERVICE_UNAVAILABLE", "Database connection failed");
  return undefined;
}
