import { sql, type SQL } from "drizzle-orm";
import type { TenantContext } from "../../db/tenant-context";

const PAGE_SIZE = 500;

export type ExportTable = {
  name: string;
  /** Without secrets and binary columns. */
  columnNames: string[];
  binaryColumnNames: string[];
  condition?: SQL;
};

export type ExportFile = { id: string; columnName: string; fileName: string | null };

/** Reads the catalogue, so that a new table needs no change here. Row-level security confines each to the company. */
export async function listExportTables({ tx }: TenantContext): Promise<ExportTable[]> {
  const { rows } = await tx.execute<ExportTable>(sql`
    select relname as name,
      array_agg(attname::text order by attnum) filter (where atttypid <> 'bytea'::regtype) as "columnNames",
      coalesce(array_agg(attname::text) filter (where atttypid = 'bytea'::regtype), '{}') as "binaryColumnNames"
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relrowsecurity
      and attnum > 0 and not attisdropped and not is_secret_column(attname)
    group by relname order by relname`);
  return rows;
}

/** The rows that follow `afterId`, each as JSON text. */
export async function readExportPage(
  { tx }: TenantContext,
  { name, columnNames, condition = sql`true` }: ExportTable,
  afterId: string | undefined,
): Promise<{ id: string; json: string }[]> {
  const columns = sql.join(
    columnNames.map((columnName) => sql.identifier(columnName)),
    sql`, `,
  );
  const { rows } = await tx.execute<{ id: string; json: string }>(sql`
    select id, row_to_json(page)::text as json from (
      select ${columns} from ${sql.identifier(name)}
      where (${condition}) and ${afterId ? sql`id > ${afterId}` : sql`true`} order by id limit ${PAGE_SIZE}
    ) as page order by id`);
  return rows;
}

export async function listExportFiles(
  { tx }: TenantContext,
  { name, columnNames, binaryColumnNames, condition = sql`true` }: ExportTable,
): Promise<ExportFile[]> {
  const fileName = columnNames.includes("file_name") ? sql`file_name` : sql`null`;
  const selections = binaryColumnNames.map(
    (columnName) => sql`
      select id, ${columnName}::text as "columnName", ${fileName} as "fileName" from ${sql.identifier(name)}
      where (${condition}) and ${sql.identifier(columnName)} is not null`,
  );
  return selections.length === 0 ? [] : (await tx.execute<ExportFile>(sql.join(selections, sql` union all `))).rows;
}

/** Empty if the row was deleted after it was listed. */
export async function readExportFile(
  { tx }: TenantContext,
  { name }: ExportTable,
  { id, columnName }: ExportFile,
): Promise<Buffer> {
  const { rows } = await tx.execute<{ bytes: Buffer | null }>(
    sql`select ${sql.identifier(columnName)} as bytes from ${sql.identifier(name)} where id = ${id}`,
  );
  return rows[0]?.bytes ?? Buffer.alloc(0);
}
