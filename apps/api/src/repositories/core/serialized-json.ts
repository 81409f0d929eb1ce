import type { Page } from "@traslia/shared/contract/core/page";
import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/** The JSON text of a `Value`, which the router sends without parsing or validating it. */
export class SerializedJson<Value> {
  declare readonly valueType: Value;

  constructor(readonly text: string) {}
}

function selectJsonValue(column: PgColumn): SQL | PgColumn {
  const isInstant = column.getSQLType().startsWith("timestamp");
  return isInstant ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : column;
}

/**
 * Selects a row as JSON text with exactly the fields of a response schema's `shape`. For a long list, this spares
 * the process from mapping, validating and serialising every value.
 */
export function selectRowJson<Field extends string>(
  columns: Record<NoInfer<Field>, PgColumn>,
  shape: Record<Field, unknown>,
): SQL<string> {
  const fields = (Object.keys(shape) as Field[]).map(
    (field) => sql`${selectJsonValue(columns[field])} as ${sql.identifier(field)}`,
  );
  return sql`(select row_to_json(fields)::text from (select ${sql.join(fields, sql`, `)}) as fields)`;
}

export function serializePage<Item>({ items, nextCursor }: Page<{ json: string }>): SerializedJson<Page<Item>> {
  return new SerializedJson(
    `{"items":[${items.map(({ json }) => json).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`,
  );
}
