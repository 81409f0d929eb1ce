import { LANGUAGES } from "@traslia/shared/domain/languages";
import { ROLES } from "@traslia/shared/domain/permissions";
import { boolean, date, text, uuid } from "drizzle-orm/pg-core";
import { instant, recordVersion } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { agencies } from "./customers";
import { drivers } from "./drivers";

export const users = defineTenantTable(
  "users",
  {
    version: recordVersion(),
    role: text({ enum: ROLES }).notNull(),
    name: text().notNull(),
    email: text().notNull(),
    phone: text(),
    driverId: uuid(),
    agencyId: uuid(),
    active: boolean().notNull().default(true),
    passwordHash: text(),
    ssoIssuer: text(),
    ssoSubject: text(),
    activatedAt: instant(),
    erasedAt: instant(),
    /** The language in which the user last ran the app. */
    language: text({ enum: LANGUAGES }).notNull().default("es"),
    /** The local date of the latest expiry email. */
    expiryEmailDate: date(),
  },
  (table, { createEnumCheck, createReference, createUniqueIndex }) => [
    createEnumCheck(table.role, ROLES),
    createEnumCheck(table.language, LANGUAGES),
    createReference(table.driverId, drivers),
    createReference(table.agencyId, agencies),
    createUniqueIndex(table.email),
    createUniqueIndex(table.driverId),
    createUniqueIndex(table.ssoIssuer, table.ssoSubject),
  ],
);

export type UserRow = typeof users.$inferSelect;
