import { AUTHORIZATION_KINDS, DOCUMENT_OWNER_TYPES, DOCUMENT_TYPES } from "@traslia/shared/domain/fleet/documents";
import { isNotNull, sql } from "drizzle-orm";
import { boolean, date, text, uuid } from "drizzle-orm/pg-core";
import { recordVersion } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { drivers } from "./drivers";
import { files } from "./files";
import { vehicles } from "./vehicles";

export const documents = defineTenantTable(
  "documents",
  {
    version: recordVersion(),
    ownerType: text({ enum: DOCUMENT_OWNER_TYPES }).notNull(),
    ownerId: uuid().notNull(),
    // These two give the polymorphic `ownerId` its foreign keys.
    driverId: uuid().generatedAlwaysAs(sql`case when owner_type = 'driver' then owner_id end`),
    vehicleId: uuid().generatedAlwaysAs(sql`case when owner_type = 'vehicle' then owner_id end`),
    type: text({ enum: DOCUMENT_TYPES }).notNull(),
    number: text(),
    expiry: date().notNull(),
    authorizationKind: text({ enum: AUTHORIZATION_KINDS }),
    fileId: uuid(),
    /** Whether the owner has a document of this type that expires later. Set by `markSupersededDocuments`. */
    isSuperseded: boolean().notNull().default(false),
  },
  (table, { createEnumCheck, createIndex, createPartialIndex, createReference }) => [
    createEnumCheck(table.ownerType, DOCUMENT_OWNER_TYPES),
    createEnumCheck(table.type, DOCUMENT_TYPES),
    createEnumCheck(table.authorizationKind, AUTHORIZATION_KINDS),
    createReference(table.driverId, drivers).onDelete("cascade"),
    createReference(table.vehicleId, vehicles).onDelete("cascade"),
    createReference(table.fileId, files),
    createIndex(table.ownerId),
    createPartialIndex("current", sql`not ${table.isSuperseded}`, table.ownerId, table.type, table.expiry),
    createPartialIndex("current", sql`not ${table.isSuperseded}`, table.expiry),
    createPartialIndex("set", isNotNull(table.fileId), table.fileId),
  ],
);
