import type { Vehicle } from "@traslia/shared/contract/vehicles";
import { assertValidDocument, getDocumentStatus, type DocumentExpiries } from "@traslia/shared/domain/fleet/documents";
import { hasPermission } from "@traslia/shared/domain/permissions";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import { and, desc, eq, exists, getTableColumns, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { documents } from "../db/schema/documents";
import { vehicles } from "../db/schema/vehicles";
import { subqueryBuilder } from "../db/subquery-builder";
import type { TenantContext, UserContext } from "../db/tenant-context";
import type { TenantTable } from "../db/tenant-table";
import { createRecordRepository } from "./core/record-repository";
import { joinByReference, whereInCompany } from "./core/tenant-filter";
import { selectFileUrl } from "./files";

const renewals = alias(documents, "renewals");

/** Whether the `documents` row of the enclosing query has a renewal. The id decides between equal expiries. */
export const isDocumentSuperseded = exists(
  subqueryBuilder
    .select({ id: renewals.id })
    .from(renewals)
    .where(
      and(
        eq(renewals.companyId, documents.companyId),
        eq(renewals.ownerId, documents.ownerId),
        eq(renewals.type, documents.type),
        sql`(${renewals.expiry}, ${renewals.id}) > (${documents.expiry}, ${documents.id})`,
      ),
    ),
) as SQL<boolean>;

export function selectDocumentExpiries(ownerTable: TenantTable): SQL<DocumentExpiries> {
  // Of duplicate keys, `jsonb_object_agg` keeps the last.
  return sql`${subqueryBuilder
    .select({
      expiries: sql`coalesce(jsonb_object_agg(${documents.type}, ${documents.expiry} order by ${documents.expiry}), '{}')`,
    })
    .from(documents)
    .where(joinByReference(documents, documents.ownerId, ownerTable))}`;
}

/** The latest transport authorisation of the `vehicles` row in the enclosing query. */
export const vehicleAuthorization = sql<Vehicle["authorization"]>`${subqueryBuilder
  .select({
    authorization: sql`json_build_object('kind', ${documents.authorizationKind}, 'number', ${documents.number})`,
  })
  .from(documents)
  .where(and(joinByReference(documents, documents.ownerId, vehicles), eq(documents.type, "authorization")))
  .orderBy(desc(documents.expiry), desc(documents.id))
  .limit(1)}`;

export const documentRepository = createRecordRepository({
  table: documents,
  selection: {
    ...getTableColumns(documents),
    fileUrl: selectFileUrl(documents.fileId),
    isSuperseded: isDocumentSuperseded,
  },
  sortColumn: documents.expiry,
  isDescending: true,
  filterColumns: [documents.ownerType, documents.ownerId],
  assertValid: assertValidDocument,
  deriveFields: ({ isSuperseded, expiry }, { now, company }) => ({
    status: isSuperseded
      ? ("superseded" as const)
      : getDocumentStatus(expiry, getLocalDate(Date.parse(now), company.timeZone), company.reminderDays),
  }),
});

/** Confines a caller outside the office to the documents of their own driver record, if any. */
export function whereReadableDocument({ actor }: TenantContext): SQL | undefined {
  return actor && !hasPermission(actor.role, "fleet:manage")
    ? sql`${documents.ownerId} = ${actor.driverId}`
    : undefined;
}

export async function isOnReadableDocument(context: UserContext, fileId: string): Promise<boolean> {
  const where = whereInCompany(context, documents, eq(documents.fileId, fileId), whereReadableDocument(context));
  return (await context.tx.$count(documents, where)) > 0;
}
