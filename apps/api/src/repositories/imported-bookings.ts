import type { Booking } from "@traslia/shared/contract/bookings";
import { addMilliseconds, DAY_MS } from "@traslia/shared/domain/time/clock";
import { and, eq, isNull, lt, sql, type SQL } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { upsertRows } from "../db/bulk-write";
import { importedBookings, type ImportedBookingRow } from "../db/schema/imports";
import { services } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { isAnyId, whereInCompany } from "./core/tenant-filter";

const RETENTION_MS = 30 * DAY_MS;

/** The ids of the agency's services with a reference of `bookings`, and of any service that has or had one's start. */
export async function listCandidateServiceIds(
  context: TenantContext,
  agencyId: string | null,
  bookings: readonly Booking[],
): Promise<string[]> {
  const references = bookings.flatMap(({ externalReference: text }) =>
    text ? [text, text.toUpperCase(), text.toLowerCase()] : [],
  );
  const anyReference = sql`any(${sql.param([...new Set(references)])}::text[])`;
  const anyStart = sql`any(${sql.param([...new Set(bookings.map(({ start }) => start))])}::timestamptz[])`;
  const isOwn = agencyId ? eq(services.agencyId, agencyId) : isNull(services.agencyId);
  const selectIds = (table: typeof services | typeof importedBookings, condition: SQL | undefined) =>
    context.tx
      .select({ id: table.id })
      .from(table)
      .where(whereInCompany(context, table, condition));

  const rows = await union(
    selectIds(services, and(eq(services.externalReference, anyReference), isOwn)),
    selectIds(services, eq(services.start, anyStart)),
    selectIds(importedBookings, eq(importedBookings.start, anyStart)),
  );
  return rows.map(({ id }) => id);
}

export function listImportedBookings(
  context: TenantContext,
  serviceIds: readonly string[],
): Promise<ImportedBookingRow[]> {
  return context.tx
    .select()
    .from(importedBookings)
    .where(whereInCompany(context, importedBookings, isAnyId(importedBookings.id, serviceIds)));
}

export function saveImportedBookings(
  { tx, companyId }: TenantContext,
  rows: readonly Pick<ImportedBookingRow, "id" | "booking" | "isTariffPrice">[],
): Promise<void> {
  return upsertRows(
    tx,
    importedBookings,
    rows.map(({ id, booking, isTariffPrice }) => ({ companyId, id, booking, isTariffPrice, start: booking.start })),
  );
}

export async function deletePastImportedBookings(context: TenantContext): Promise<void> {
  const isPast = lt(importedBookings.start, addMilliseconds(context.now, -RETENTION_MS));
  await context.tx.delete(importedBookings).where(whereInCompany(context, importedBookings, isPast));
}
