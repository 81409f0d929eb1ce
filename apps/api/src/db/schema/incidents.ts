import { text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { createServiceRecordColumns, createServiceRecordConstraints } from "../service-record-table";
import { defineTenantTable } from "../tenant-table";
import { files } from "./files";

export const incidents = defineTenantTable(
  "incidents",
  {
    ...createServiceRecordColumns(),
    text: text().notNull(),
    photoFileId: uuid(),
    at: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table, builders) => [
    ...createServiceRecordConstraints(table, builders),
    builders.createReference(table.photoFileId, files),
    builders.createIndex(table.photoFileId),
    builders.createIndex(table.receivedAt),
  ],
);
