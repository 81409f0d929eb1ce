import { text } from "drizzle-orm/pg-core";
import { defineTenantTable } from "../tenant-table";

/** At most one row per company, whose `id` is the company's. */
export const ssoConnections = defineTenantTable("sso_connections", {
  issuer: text().notNull(),
  clientId: text().notNull(),
  encryptedClientSecret: text().notNull(),
});
