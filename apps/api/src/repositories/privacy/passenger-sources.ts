import type { PgColumn } from "drizzle-orm/pg-core";
import { actionReviews } from "../../db/schema/action-reviews";
import { auditEntries } from "../../db/schema/audit-entries";
import { expenses } from "../../db/schema/expenses";
import { handovers } from "../../db/schema/handovers";
import { incidents } from "../../db/schema/incidents";
import { quotes } from "../../db/schema/quotes";
import { transferRequests } from "../../db/schema/transfer-requests";
import type { TenantTable } from "../../db/tenant-table";

export type BookingSource = { table: TenantTable; nameColumns: PgColumn[]; dateColumn: PgColumn };

/** Records other than services that name a passenger. Retention counts from `dateColumn`. */
export const BOOKING_SOURCES: BookingSource[] = [
  { table: quotes, nameColumns: [quotes.passengerName], dateColumn: quotes.start },
  {
    table: transferRequests,
    nameColumns: [transferRequests.passengerName, transferRequests.amendment],
    dateColumn: transferRequests.start,
  },
];

/** Rows that belong to a service or booking and may repeat its passenger. */
export const DEPENDENT_SOURCES: { table: TenantTable; parentColumn: PgColumn }[] = [
  { table: auditEntries, parentColumn: auditEntries.entityId },
  ...[incidents, expenses, handovers, actionReviews].map((table) => ({ table, parentColumn: table.serviceId })),
];
