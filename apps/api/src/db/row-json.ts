import { is, sql, type SQL } from "drizzle-orm";
import { PgColumn } from "drizzle-orm/pg-core";

/** A timestamp as ISO 8601 text in UTC, as the contract carries it. */
export function selectInstantText(value: PgColumn | SQL): SQL<string> {
  return sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function selectJsonValue(value: PgColumn | SQL): PgColumn | SQL {
  const isInstant = is(value, PgColumn) && value.getSQLType().startsWith("timestamp");
  return isInstant ? selectInstantText(value) : value;
}

/**
 * Selects the keys of `shape` as one JSON object, with the values that Drizzle would return for `selection`.
 * On a hot path, parsing that costs a fraction of describing and mapping each column.
 */
export function selectRowJson<Row = unknown, Field extends string = string>(
  selection: Record<NoInfer<Field>, PgColumn | SQL>,
  shape: Record<Field, unknown> = selection,
): SQL<Row> {
  const fields = (Object.keys(shape) as Field[]).map(
    (field) => sql`${selectJsonValue(selection[field])} as ${sql.identifier(field)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(fields, sql`, `)}) as fields)`;
}
