import { ERASED_NAME } from "@traslia/shared/domain/privacy/passenger-data";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import { and, eq, isNotNull, lt, notInArray, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { updateRows } from "../../db/bulk-write";
import { auditEntries } from "../../db/schema/audit-entries";
import { clients } from "../../db/schema/customers";
import { importedBookings, imports } from "../../db/schema/imports";
import { operations } from "../../db/schema/operations";
import { services, type ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import type { TenantTable } from "../../db/tenant-table";
import { isAnyId, whereInCompany } from "../core/tenant-filter";
import { type BookingSource, DEPENDENT_SOURCES } from "./passenger-sources";

const RETENTION_BATCH_SIZE = 500;

export type StoredRow = { id: string } & Record<string, unknown>;

/** `normalizeSearchText` in SQL, applied to the JSON form of `value`. */
function normalizeJson(value: SQLWrapper): SQL {
  const text = sql`regexp_replace(normalize(to_jsonb(${value})::text, nfd), '[\\u0300-\\u036f]', '', 'g')`;
  return sql`lower(regexp_replace(${text}, '([\\s\\u00a0]|\\\\[nrt])+', ' ', 'g'))`;
}

/** Selects candidates. `findPassengers` decides. */
function containsName(values: SQLWrapper[], name: string): SQL | undefined {
  const searchText = sql`btrim(${normalizeJson(sql`${name}::text`)}, '"')`;
  return or(...values.map((value) => sql`strpos(${normalizeJson(value)}, (select ${searchText})) > 0`));
}

async function lockRows<Row = StoredRow>(
  context: TenantContext,
  table: TenantTable,
  condition: SQL | undefined,
  limit?: number,
): Promise<Row[]> {
  const query = context.tx
    .select()
    .from(table)
    .where(whereInCompany(context, table, condition))
    .orderBy(table.id)
    .for("no key update");
  return (await (limit ? query.limit(limit) : query)) as Row[];
}

export function lockHistoryByName(context: TenantContext, name: string): Promise<(typeof auditEntries.$inferSelect)[]> {
  return lockRows(context, auditEntries, containsName([sql`${auditEntries.changes} -> 'passengers'`], name));
}

export function lockServicesByName(context: TenantContext, name: string, otherIds: string[]): Promise<ServiceRow[]> {
  return lockRows(context, services, or(isAnyId(services.id, otherIds), containsName([services.passengers], name)));
}

export function lockBookingsByName(
  context: TenantContext,
  { table, nameColumns }: BookingSource,
  name: string,
): Promise<StoredRow[]> {
  return lockRows(context, table, containsName(nameColumns, name));
}

export function lockClientsByName(context: TenantContext, name: string): Promise<(typeof clients.$inferSelect)[]> {
  return lockRows(context, clients, and(eq(clients.kind, "person"), containsName([clients.name], name)));
}

/** An uploaded spreadsheet cannot be searched in SQL, so every import that awaits review is discarded. */
export async function deleteTemporaryCopies(context: TenantContext, name: string): Promise<void> {
  await context.tx.delete(imports).where(whereInCompany(context, imports, isNotNull(imports.content)));
  await context.tx
    .delete(operations)
    .where(whereInCompany(context, operations, containsName([operations.input, operations.result], name)));
}

export async function deleteImportedBookings(context: TenantContext, serviceIds: string[]): Promise<void> {
  await context.tx
    .delete(importedBookings)
    .where(whereInCompany(context, importedBookings, isAnyId(importedBookings.id, serviceIds)));
}

function lockPastServices(context: TenantContext, before: string, condition: SQL): Promise<ServiceRow[]> {
  const isNotOpen = notInArray(services.state, [...OPEN_STATES]);
  return lockRows(context, services, and(lt(services.start, before), isNotOpen, condition), RETENTION_BATCH_SIZE);
}

/** One batch of the services that started before `before` and still name a passenger. */
export function lockExpiredServices(context: TenantContext, before: string): Promise<ServiceRow[]> {
  const hasName = sql`exists (select from jsonb_array_elements(${services.passengers}) as passenger where passenger ->> 'name' <> ${ERASED_NAME})`;
  return lockPastServices(context, before, hasName);
}

/** One batch of the services that started before `before` and whose route sheet names an erased person. */
export function lockExpiredRouteSheets(context: TenantContext, before: string): Promise<ServiceRow[]> {
  const parties = services.routeSheetParties;
  const hasErasedPerson = sql`(${parties} ? 'retainedPassengers'
    or (${parties} ->> 'driverName' <> ${ERASED_NAME} and driver_id in (select id from drivers where name = ${ERASED_NAME}))
    or (${parties} ->> 'clientName' <> ${ERASED_NAME} and client_id in (select id from clients where name = ${ERASED_NAME})))`;
  return lockPastServices(context, before, hasErasedPerson);
}

export function lockExpiredBookings(
  context: TenantContext,
  { table, nameColumns, dateColumn }: BookingSource,
  before: string,
): Promise<StoredRow[]> {
  return lockRows(
    context,
    table,
    sql`${dateColumn} < ${before}::timestamptz and ${nameColumns[0]}::text <> ${ERASED_NAME}`,
  );
}

export function updateBookings(
  { tx }: TenantContext,
  table: TenantTable,
  rows: readonly StoredRow[],
  transform: (row: StoredRow) => StoredRow,
): Promise<void> {
  return updateRows(tx, table, rows, transform);
}

/** Applies `transform` to every row of `DEPENDENT_SOURCES` that belongs to one of `parentIds`. */
export async function updateDependentRows(
  context: TenantContext,
  parentIds: readonly string[],
  transform: (row: StoredRow) => StoredRow,
): Promise<void> {
  for (const { table, parentColumn } of DEPENDENT_SOURCES) {
    await updateRows(context.tx, table, await lockRows(context, table, isAnyId(parentColumn, parentIds)), transform);
  }
}
