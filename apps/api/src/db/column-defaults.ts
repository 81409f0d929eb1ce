import { getTableColumns } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

/** Each column's declared default, or null. The caller must override the required columns and SQL defaults. */
export function getColumnDefaults<Table extends PgTable>(table: Table): Table["$inferSelect"] {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, column]) => [key, column.default ?? null]),
  );
}
