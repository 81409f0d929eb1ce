import { pickChangedFields } from "@traslia/shared/domain/changed-fields";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import { escapeIdentifier } from "pg";
import type { Database } from "./pool";

/** Rows travel as one JSON parameter, which avoids PostgreSQL's limit of 65,535 parameters per statement. */
function buildSource(table: PgTable, rows: readonly object[]): { source: SQL; columnNames: string[] } {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => rows.some((row) => key in row));
  const columnNames = columns.map(([key]) => escapeIdentifier(toSnakeCase(key)));
  const definitions = columns.map(([key, column]) => `${escapeIdentifier(key)} ${column.getSQLType()}`);
  return {
    source: sql`json_to_recordset(${JSON.stringify(rows)}) as source (${sql.raw(definitions.join())})`,
    columnNames,
  };
}

function buildInsert(table: PgTable, rows: readonly object[]): { statement: SQL; columnNames: string[] } {
  const { source, columnNames } = buildSource(table, rows);
  return { statement: sql`insert into ${table} (${sql.raw(columnNames.join())}) select * from ${source}`, columnNames };
}

/** Inserts any number of rows in one statement. A column takes its default only if no row names it. */
export async function insertRows<Table extends PgTable>(
  tx: Database,
  table: Table,
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  if (rows.length > 0) await tx.execute(buildInsert(table, rows).statement);
}

/** Inserts or replaces any number of whole rows of a tenant table in one statement. */
export async function upsertRows<Table extends PgTable>(
  tx: Database,
  table: Table,
  rows: readonly Table["$inferSelect"][],
): Promise<void> {
  if (rows.length === 0) return;
  const { statement, columnNames } = buildInsert(table, rows);
  const assignments = columnNames.map((name) => `${name} = excluded.${name}`);
  await tx.execute(sql`${statement} on conflict (company_id, id) do update set ${sql.raw(assignments.join())}`);
}

/** Writes the columns that `transform` changes in any of the locked `rows`, in one statement. */
export async function updateRows<Row extends Record<string, unknown>>(
  tx: Database,
  table: PgTable,
  rows: readonly Row[],
  transform: (row: Row) => Row,
): Promise<void> {
  const updates = rows
    .map((row) => ({ row, changes: pickChangedFields(row, transform(row)) }))
    .filter(({ changes }) => Object.keys(changes).length > 0);
  const keys = [...new Set(updates.flatMap(({ changes }) => Object.keys(changes)))];
  if (keys.length === 0) return;

  const values = updates.map(({ row, changes }) =>
    Object.fromEntries(["id", ...keys].map((key) => [key, key in changes ? changes[key] : row[key]])),
  );
  const assignments = keys.map((key) => `${escapeIdentifier(toSnakeCase(key))} = source.${escapeIdentifier(key)}`);
  if ("version" in table) assignments.push("version = version + 1");
  await tx.execute(
    sql`update ${table} set ${sql.raw(assignments.join())} from ${buildSource(table, values).source} where ${table}.id = source.id`,
  );
}
