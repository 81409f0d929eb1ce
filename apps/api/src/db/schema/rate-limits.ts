import { bigint, integer, pgSchema, varchar } from "drizzle-orm/pg-core";

/** Tables that belong to no company. The tenant role has no access to this schema. */
export const platformSchema = pgSchema("platform");

/** The layout that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = platformSchema.table("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
