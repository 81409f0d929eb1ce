import type { AuditEntry } from "@traslia/shared/contract/audit-entries";
import type { EntityName } from "@traslia/shared/contract/core/entities";
import { bigint, jsonb, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { users } from "./users";

export const auditEntries = defineTenantTable(
  "audit_entries",
  {
    /** Orders entries that share one `at`. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    entity: text().$type<EntityName>().notNull(),
    entityId: uuid().notNull(),
    action: text().notNull(),
    userId: uuid(),
    at: instant().notNull(),
    occurredAt: instant(),
    reason: text(),
    changes: jsonb().$type<AuditEntry["changes"]>().notNull(),
  },
  (table, { createIndex, createReference }) => [
    createReference(table.userId, users),
    createIndex(table.entityId, table.sequenceNumber),
  ],
);
