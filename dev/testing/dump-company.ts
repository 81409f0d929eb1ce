import type { Pool } from "pg";
import type { LocalServer } from "../server/start-local-server";

type RowsByTable = Record<string, Record<string, unknown>[]>;

export async function listTenantTableNames(pool: Pool): Promise<string[]> {
  const { rows: tables } = await pool.query<{ name: string }>(
    "select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'company_id'",
  );
  return tables.map(({ name }) => name);
}

/** The rows of one company, by table. `getClause` continues the condition on `company_id`. */
export async function dumpCompany(
  { dependencies: { pool } }: LocalServer,
  companyId: string,
  getClause: (tableName: string) => string = () => "order by id",
): Promise<RowsByTable> {
  const tableNames = await listTenantTableNames(pool);
  const rowsByTable: RowsByTable = {};
  for (const name of tableNames) {
    const { rows } = await pool.query<Record<string, unknown>>(
      `select * from ${name} where company_id = $1 ${getClause(name)}`,
      [companyId],
    );
    rowsByTable[name] = rows;
  }
  return rowsByTable;
}
