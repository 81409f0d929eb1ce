import { SPAIN_COUNTRY_CODE } from "@traslia/shared/domain/countries";
import { CLIENT_KINDS, TAX_ID_TYPES } from "@traslia/shared/domain/customers/tax-id-types";
import { LANGUAGES } from "@traslia/shared/domain/languages";
import { boolean, text, uuid } from "drizzle-orm/pg-core";
import { percentage, recordVersion } from "../columns";
import { defineTenantTable } from "../tenant-table";

function createCustomerColumns() {
  return {
    version: recordVersion(),
    name: text().notNull(),
    email: text(),
    phone: text(),
    notes: text(),
    active: boolean().notNull().default(true),
  };
}

export const clients = defineTenantTable(
  "clients",
  {
    ...createCustomerColumns(),
    kind: text({ enum: CLIENT_KINDS }).notNull().default("company"),
    countryCode: text().notNull().default(SPAIN_COUNTRY_CODE),
    taxIdType: text({ enum: TAX_ID_TYPES }).notNull().default("nif"),
    taxId: text(),
    address: text(),
    language: text({ enum: LANGUAGES }).notNull().default("es"),
  },
  (table, { createEnumCheck, createIndex }) => [
    createEnumCheck(table.kind, CLIENT_KINDS),
    createEnumCheck(table.taxIdType, TAX_ID_TYPES),
    createEnumCheck(table.language, LANGUAGES),
    // With `id` in this index, PostgreSQL would scan all of it to look up one name by id.
    createIndex(table.name),
  ],
);

export const agencies = defineTenantTable(
  "agencies",
  {
    ...createCustomerColumns(),
    commissionRate: percentage().notNull(),
    billingClientId: uuid(),
  },
  (table, { createReference }) => [createReference(table.billingClientId, clients)],
);
