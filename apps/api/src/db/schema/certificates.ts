import { text } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";

/** At most one row per company, whose `id` is the company's. */
export const certificates = defineTenantTable("certificates", {
  subjectName: text().notNull(),
  issuerName: text().notNull(),
  expiresAt: instant().notNull(),
  uploadedAt: instant().notNull(),
  certificatePem: text().notNull(),
  /** The certificate, then its issuers. */
  chainPem: text().notNull(),
  encryptedPrivateKey: text().notNull(),
});

export type CertificateRow = typeof certificates.$inferSelect;
