import { FILE_PURPOSES } from "@traslia/shared/contract/files";
import { integer, text, uuid } from "drizzle-orm/pg-core";
import { binary, instant } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { users } from "./users";

export const files = defineTenantTable(
  "files",
  {
    purpose: text({ enum: FILE_PURPOSES }).notNull(),
    fileName: text().notNull(),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    bytes: binary().notNull(),
    thumbnailUrl: text(),
    uploaderId: uuid(),
    uploadedAt: instant().notNull(),
  },
  (table, { createEnumCheck, createReference }) => [
    createEnumCheck(table.purpose, FILE_PURPOSES),
    createReference(table.uploaderId, users),
  ],
);

export type FileRow = typeof files.$inferSelect;
