import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";

/** Omits query parameters and PostgreSQL's `detail`, which hold users' data. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, ...serializeError(error.cause) };
  return error instanceof Error
    ? { type: error.name, message: error.message, stack: error.stack }
    : { message: String(error) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
