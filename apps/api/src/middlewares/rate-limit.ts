import { createHash } from "node:crypto";
import { DomainError } from "@traslia/shared/domain/errors";
import { getTableConfig } from "drizzle-orm/pg-core";
import type { Pool } from "pg";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { rateLimits } from "../db/schema/rate-limits";

const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW_SECONDS = 15 * 60;

export type RequestLimiter = (key: string) => Promise<void>;
type AttemptLimiter = <Result>(keyParts: readonly unknown[], attempt: () => Promise<Result>) => Promise<Result>;

async function consumePoint(limiter: RateLimiterMemory | RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new DomainError("RATE_LIMITED", `Limit of ${limiter.points} per ${limiter.duration} s exceeded`, {
      params: { retryAfterSeconds },
    });
  }
}

/** Counts in this process, so that a request costs no extra query. */
export function createRequestLimiter(requestsPerMinute: number): RequestLimiter {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return (key) => consumePoint(limiter, key);
}

function createSharedLimiter(pool: Pool): RateLimiterPostgres {
  const { name: tableName, schema: schemaName } = getTableConfig(rateLimits);
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    schemaName,
    tableName,
    tableCreated: true,
    points: MAX_ATTEMPT_COUNT,
    duration: ATTEMPT_WINDOW_SECONDS,
  });
}

function hashKey(keyParts: readonly unknown[]): string {
  return createHash("sha256").update(JSON.stringify(keyParts)).digest("hex");
}

/** Counts every attempt in PostgreSQL, across instances. */
export function createAttemptLimiter(pool: Pool): (keyParts: readonly unknown[]) => Promise<void> {
  const limiter = createSharedLimiter(pool);
  return (keyParts) => consumePoint(limiter, hashKey(keyParts));
}

/** A success resets the count. An attempt counts before it runs, so parallel guesses cannot pass the limit. */
export function createFailedAttemptLimiter(pool: Pool): AttemptLimiter {
  const limiter = createSharedLimiter(pool);
  return async (keyParts, attempt) => {
    const key = hashKey(keyParts);
    await consumePoint(limiter, key);
    const result = await attempt();
    await limiter.delete(key);
    return result;
  };
}
