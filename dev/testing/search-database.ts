import { listTenantTableNames } from "./dump-company";
import type { TestCompany } from "./test-company";

/** The tables in which a row of the company matches the case-insensitive regular expression `pattern`. */
export async function findTablesContaining({ server, id }: TestCompany, pattern: string): Promise<string[]> {
  const { pool } = server.dependencies;
  const tableNames = await listTenantTableNames(pool);
  const selections = tableNames.map(
    (name) => `select '${name}' as name from ${name} as stored where company_id = $1 and stored::text ~* $2`,
  );
  const { rows } = await pool.query<{ name: string }>(`${selections.join(" union ")} order by name`, [id, pattern]);
  return rows.map(({ name }) => name);
}
