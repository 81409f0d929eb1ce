import type { AuditEntry } from "@traslia/shared/contract/audit-entries";
import {
  CATEGORY_BY_AUDITED_ENTITY,
  SERVICE_MONEY_FIELDS,
  type AuditedEntity,
} from "@traslia/shared/contract/audit-log";
import type { EntityName } from "@traslia/shared/contract/core/entities";
import { isNotNull, sql } from "drizzle-orm";
import { bigint, jsonb, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { users } from "./users";

/** Of a service's history, only corrections to its amounts have a category. */
const CATEGORY_EXPRESSION = sql`case
  when entity = 'services' and (action in ('create', 'close', 'add_expense') or not changes ?| ${`{${SERVICE_MONEY_FIELDS}}`}) then null
  ${sql.join(Object.entries(CATEGORY_BY_AUDITED_ENTITY).map(([entity, category]) => sql` when entity = ${entity} then ${category}`))}
  end`.inlineParams();

export const auditEntries = defineTenantTable(
  "audit_entries",
  {
    /** Orders entries that share one `at`. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    entity: text().$type<EntityName | AuditedEntity>().notNull(),
    entityId: uuid().notNull(),
    /** The name or number of the record at the time. */
    subject: text(),
    /** Null for an entry that the audit log omits. */
    category: text().generatedAlwaysAs(CATEGORY_EXPRESSION),
    action: text().notNull(),
    userId: uuid(),
    at: instant().notNull(),
    occurredAt: instant(),
    reason: text(),
    changes: jsonb().$type<AuditEntry["changes"]>().notNull(),
  },
  (table, { createIndex, createPartialIndex, createReference }) => [
    createPartialIndex("logged", isNotNull(table.category), table.sequenceNumber, table.category),
    createReference(table.userId, users),
    createIndex(table.entityId, table.sequenceNumber),
  ],
);
