import { boolean, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { users } from "./users";

/** One signed-in device. Deleting the row revokes its access and refresh tokens. */
export const sessions = defineTenantTable(
  "sessions",
  { userId: uuid().notNull(), createdAt: instant().notNull() },
  (table, { createIndex, createReference }) => [
    createReference(table.userId, users).onDelete("cascade"),
    createIndex(table.userId),
  ],
);

export const refreshTokens = defineTenantTable(
  "refresh_tokens",
  {
    sessionId: uuid().notNull(),
    /** The token that was exchanged for this one. */
    parentId: uuid(),
    tokenHash: text().notNull(),
    expiresAt: instant().notNull(),
    isSuperseded: boolean().notNull().default(false),
  },
  (table, { createIndex, createReference, createUniqueIndex }) => [
    createReference(table.sessionId, sessions).onDelete("cascade"),
    createUniqueIndex(table.tokenHash),
    createIndex(table.sessionId, table.isSuperseded),
  ],
);

export type RefreshTokenRow = typeof refreshTokens.$inferSelect;
