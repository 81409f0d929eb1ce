import { and, eq, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { TenantTable } from "../../db/tenant-table";

/** In a prepared query, stands in for the context that `whereInCompany` takes. */
export const COMPANY_PLACEHOLDER = { companyId: sql.placeholder("companyId") };

/** `context.now` in a prepared query or in the `selection` of a record repository. */
export const NOW_PLACEHOLDER = sql`${sql.placeholder("now")}::timestamptz`;

/** Row-level security already confines the query; the explicit filter lets PostgreSQL use the indexes. */
export function whereInCompany(
  { companyId }: { companyId: string | Placeholder },
  table: TenantTable,
  ...conditions: (SQL | undefined)[]
): SQL | undefined {
  return and(eq(table.companyId, companyId), ...conditions);
}

/** Join condition along the composite foreign key from `source.column` to `target`. */
export function joinByReference(source: TenantTable, column: PgColumn, target: TenantTable): SQL | undefined {
  return and(eq(target.companyId, source.companyId), eq(target.id, column));
}

/** Like `inArray`, with one parameter for any number of ids. */
export function isAnyId(column: PgColumn, ids: readonly (string | null)[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/**
 * `isAnyId` in a prepared query. PostgreSQL plans an array comparison again at each execution, which takes ten times
 * as long as reading one row, so `hasManyIds` must be a variant of the query.
 */
export function isAnyPlaceholderId(column: PgColumn, placeholderName: string, hasManyIds: boolean): SQL {
  const ids = sql.placeholder(placeholderName);
  return hasManyIds ? isAnyId(column, ids) : sql`${column} = (${ids}::uuid[])[1]`;
}
