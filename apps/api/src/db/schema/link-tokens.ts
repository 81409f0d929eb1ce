import { text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";

const LINK_PURPOSES = [
  "invitation",
  "password_reset",
  "sso_request",
  "sso_code",
  "company_export",
  "passenger_status",
] as const;
export type LinkPurpose = (typeof LINK_PURPOSES)[number];
export type PasswordLinkPurpose = Extract<LinkPurpose, "invitation" | "password_reset">;

/** Hashed tokens of links that work without a session. */
export const linkTokens = defineTenantTable(
  "link_tokens",
  {
    purpose: text({ enum: LINK_PURPOSES }).notNull(),
    /** The record that the link gives access to; its table depends on `purpose`. */
    subjectId: uuid().notNull(),
    tokenHash: text().notNull(),
    encryptedPayload: text(),
    expiresAt: instant().notNull(),
  },
  (table, { createEnumCheck, createIndex, createUniqueIndex }) => [
    createEnumCheck(table.purpose, LINK_PURPOSES),
    createUniqueIndex(table.tokenHash),
    createIndex(table.subjectId),
  ],
);
