import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** `values` in lower case and without accents. Immutable, unlike `concat_ws`, as a generated column requires. */
export function buildSearchText(...values: SQLWrapper[]): SQL {
  const texts = values.map((value) => sql`coalesce(${value}, '')`);
  return sql`lower(regexp_replace(normalize(${sql.join(texts, sql` || ' ' || `)}, nfd), '[\\u0300-\\u036f]', '', 'g'))`;
}

export function buildColumnSearchText(...columnNames: string[]): SQL {
  return buildSearchText(...columnNames.map(sql.identifier));
}
