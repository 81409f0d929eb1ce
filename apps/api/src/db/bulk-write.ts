import { pickChangedFields } from "@traslia/shared/domain/changed-fields";
import { getTableColumns, sql, type Placeholder, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import { escapeIdentifier } from "pg";
import type { Database } from "./pool";
import { definePreparedStatement } from "./prepared-query";

type InsertVariant = { keys: string[]; isUpsert: boolean };

const insertStatementsByTable = new Map<PgTable, ReturnType<typeof defineInsertStatement>>();

function listColumnKeys(table: PgTable, rows: readonly object[]): string[] {
  return Object.keys(getTableColumns(table)).filter((key) => rows.some((row) => key in row));
}

/** Rows travel as one JSON parameter, which avoids PostgreSQL's limit of 65,535 parameters per statement. */
function buildSource(table: PgTable, keys: readonly string[], rowsJson: string | Placeholder): SQL {
  const definitions = keys.map((key) => `${escapeIdentifier(key)} ${getTableColumns(table)[key]!.getSQLType()}`);
  return sql`json_to_recordset(${rowsJson}) as source (${sql.raw(definitions.join())})`;
}

function defineInsertStatement(table: PgTable) {
  return definePreparedStatement(({ keys, isUpsert }: InsertVariant) => {
    const columnNames = keys.map((key) => escapeIdentifier(toSnakeCase(key)));
    const source = buildSource(table, keys, sql.placeholder("rowsJson"));
    const insert = sql`insert into ${table} (${sql.raw(columnNames.join())}) select * from ${source}`;
    const assignments = columnNames.map((name) => `${name} = excluded.${name}`);
    return isUpsert ? sql`${insert} on conflict (company_id, id) do update set ${sql.raw(assignments.join())}` : insert;
  });
}

async function writeRows(tx: Database, table: PgTable, rows: readonly object[], isUpsert: boolean): Promise<void> {
  if (rows.length === 0) return;
  const getStatement = insertStatementsByTable.get(table) ?? defineInsertStatement(table);
  insertStatementsByTable.set(table, getStatement);
  await getStatement(tx, { keys: listColumnKeys(table, rows), isUpsert }).execute({ rowsJson: JSON.stringify(rows) });
}

/** Inserts any number of rows in one statement. A column takes its default only if no row names it. */
export function insertRows<Table extends PgTable>(
  tx: Database,
  table: Table,
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  return writeRows(tx, table, rows, false);
}

/** Inserts or replaces any number of whole rows of a tenant table in one statement. */
export function upsertRows<Table extends PgTable>(
  tx: Database,
  table: Table,
  rows: readonly Table["$inferSelect"][],
): Promise<void> {
  return writeRows(tx, table, rows, true);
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
  const source = buildSource(table, listColumnKeys(table, values), JSON.stringify(values));
  await tx.execute(
    sql`update ${table} set ${sql.raw(assignments.join())} from ${source} where ${table}.id = source.id`,
  );
}
