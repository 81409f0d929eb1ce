import { normalizeSearchText } from "@traslia/shared/domain/input/normalize-text";
import { and, isNotNull, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { TenantContext } from "../../db/tenant-context";
import type { TenantTable } from "../../db/tenant-table";
import { whereInCompany } from "./tenant-filter";

/** The normalised `text` of the row of another table whose `relatedKey` equals `key`. */
type RelatedText = { key: PgColumn; relatedKey: PgColumn; text: SQLWrapper };

/** Matches the rows for which every word of `search` occurs in `searchText` or in one of `relatedTexts`. */
export function buildSearchFilter(
  context: TenantContext,
  search: string | null | undefined,
  searchText: PgColumn,
  relatedTexts: RelatedText[],
): SQL | undefined {
  if (!search) return undefined;
  const buildWordFilter = (word: string): SQL | undefined => {
    const hasWord = (text: SQLWrapper): SQL => sql`strpos(${text}, ${word}) > 0`;
    // Uncorrelated subqueries run once, not once per row.
    const relatedFilters = relatedTexts.map(({ key, relatedKey, text }) => {
      const table = relatedKey.table as TenantTable;
      const where = whereInCompany(context, table, isNotNull(relatedKey), hasWord(text));
      return sql`${key} in (select ${relatedKey} from ${table} where ${where})`;
    });
    return or(hasWord(searchText), ...relatedFilters);
  };
  return and(...normalizeSearchText(search).split(" ").map(buildWordFilter));
}
