import { normalizeSearchText } from "@traslia/shared/domain/input/normalize-text";
import { and, sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** Matches the rows in whose `values` every word of `search` occurs, ignoring accents and case. */
export function buildSearchFilter(values: SQLWrapper[], search: string | null | undefined): SQL | undefined {
  if (!search) return undefined;
  const text = sql`lower(regexp_replace(
    normalize(concat_ws(' ', ${sql.join(values, sql`, `)}), NFD), '[\u0300-\u036f]', '', 'g'))`;
  return and(
    ...normalizeSearchText(search)
      .split(" ")
      .map((word) => sql`strpos(${text}, ${word}) > 0`),
  );
}
