import type { Booking } from "@traslia/shared/contract/bookings";
import type { ImportCounts, ImportOptions, ImportProfile } from "@traslia/shared/contract/imports";
import { IMPORT_KINDS } from "@traslia/shared/domain/imports/import-fields";
import { boolean, jsonb, text } from "drizzle-orm/pg-core";
import { binary, instant } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { agencies } from "./customers";
import { services } from "./services";

export const imports = defineTenantTable(
  "imports",
  {
    kind: text({ enum: IMPORT_KINDS }).notNull(),
    fileName: text().notNull(),
    /** Null once applied. */
    content: binary(),
    options: jsonb().$type<ImportOptions>().notNull(),
    result: jsonb().$type<ImportCounts>(),
  },
  (table, { createEnumCheck }) => [createEnumCheck(table.kind, IMPORT_KINDS)],
);

/** `id` is the agency's. */
export const importProfiles = defineTenantTable(
  "import_profiles",
  { options: jsonb().$type<ImportProfile>().notNull() },
  (table, { createReference }) => [createReference(table.id, agencies).onDelete("cascade")],
);

/** A service as its latest list had it, which distinguishes the list's changes from the office's. `id` is the service's. */
export const importedBookings = defineTenantTable(
  "imported_bookings",
  { start: instant().notNull(), booking: jsonb().$type<Booking>().notNull(), isTariffPrice: boolean().notNull() },
  (table, { createIndex, createReference }) => [
    createReference(table.id, services).onDelete("cascade"),
    createIndex(table.start),
  ],
);

export type ImportRecord = typeof imports.$inferSelect;
export type ImportedBookingRow = typeof importedBookings.$inferSelect;
