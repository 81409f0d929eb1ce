import type { Vehicle } from "@traslia/shared/contract/vehicles";
import { assertValidDocument, getDocumentStatus, type DocumentExpiries } from "@traslia/shared/domain/fleet/documents";
import { hasPermission } from "@traslia/shared/domain/permissions";
import { and, eq, getTableColumns, not, sql, type SQL } from "drizzle-orm";
import { documents } from "../db/schema/documents";
import { vehicles } from "../db/schema/vehicles";
import { subqueryBuilder } from "../db/subquery-builder";
import { getToday, type TenantContext, type UserContext } from "../db/tenant-context";
import type { TenantTable } from "../db/tenant-table";
import { createRecordRepository } from "./core/record-repository";
import { joinByReference, whereInCompany } from "./core/tenant-filter";
import { selectFileUrl } from "./files";

export const isCurrentDocument = not(documents.isSuperseded);

export function selectDocumentExpiries(ownerTable: TenantTable): SQL<DocumentExpiries> {
  return sql`${subqueryBuilder
    .select({
      expiries: sql`coalesce(jsonb_object_agg(${documents.type}, ${documents.expiry}), '{}')`,
    })
    .from(documents)
    .where(and(joinByReference(documents, documents.ownerId, ownerTable), isCurrentDocument))}`;
}

/** The latest transport authorisation of the `vehicles` row in the enclosing query. */
export const vehicleAuthorization = sql<Vehicle["authorization"]>`${subqueryBuilder
  .select({
    authorization: sql`json_build_object('kind', ${documents.authorizationKind}, 'number', ${documents.number})`,
  })
  .from(documents)
  .where(
    and(
      joinByReference(documents, documents.ownerId, vehicles),
      eq(documents.type, "authorization"),
      isCurrentDocument,
    ),
  )
  .limit(1)}`.inlineParams();

export const documentRepository = createRecordRepository({
  table: documents,
  selection: {
    ...getTableColumns(documents),
    fileUrl: selectFileUrl(documents.fileId),
  },
  sortColumn: documents.expiry,
  isDescending: true,
  filterColumns: [documents.ownerType, documents.ownerId],
  assertValid: assertValidDocument,
  deriveFields: ({ isSuperseded, expiry }, context) => ({
    status: isSuperseded
      ? ("superseded" as const)
      : getDocumentStatus(expiry, getToday(context), context.company.reminderDays),
  }),
});

/** Leaves one current document per type of `ownerId`. The id decides between equal expiries. */
export async function markSupersededDocuments({ tx, companyId }: TenantContext, ownerId: string): Promise<void> {
  await tx.execute(sql`
    update documents set is_superseded = rank > 1
    from (
      select id, row_number() over (partition by type order by expiry desc, id desc) as rank
      from documents where company_id = ${companyId} and owner_id = ${ownerId}
    ) as ranked
    where company_id = ${companyId} and documents.id = ranked.id and is_superseded <> (rank > 1)`);
}

/** Confines a caller outside the office to the documents of their own driver record, if any. */
function whereReadableDocument({ actor }: TenantContext): SQL | undefined {
  return actor && !hasPermission(actor.role, "fleet:manage")
    ? sql`${documents.ownerId} = ${actor.driverId}`
    : undefined;
}

export const listReadableDocuments: typeof documentRepository.list = (context, query) =>
  documentRepository.list(context, query, whereReadableDocument(context));

export async function isOnReadableDocument(context: UserContext, fileId: string): Promise<boolean> {
  const where = whereInCompany(context, documents, eq(documents.fileId, fileId), whereReadableDocument(context));
  return (await context.tx.$count(documents, where)) > 0;
}
