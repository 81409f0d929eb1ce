import { normalizeSearchText } from "@traslia/shared/domain/input/normalize-text";
import { sql, type SQL } from "drizzle-orm";
import { services } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { isAnyId } from "./core/tenant-filter";

const MAX_INDEXED_MATCH_COUNT = 1000;

/**
 * A condition for the services that contain every word of `search`. Few matches are looked up in the trigram index.
 * With many, a scan in order of start fills a page sooner.
 */
export async function buildSearchCondition(
  { tx }: TenantContext,
  search: string | null | undefined,
): Promise<SQL | undefined> {
  if (!search) return undefined;
  const words = normalizeSearchText(search).split(/[ .()-]+/);
  const patterns = sql`${sql.param(words.map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`))}::text[]`;

  const { rows } = await tx.execute<{ id: string }>(
    sql`select search_service_ids(${patterns}, ${MAX_INDEXED_MATCH_COUNT + 1}) as id`,
  );
  const ids = rows.map(({ id }) => id);
  // Under row-level security PostgreSQL estimates one row for a bare LIKE and sorts the company's whole history.
  // COALESCE gets the default selectivity of 0.5, which selects the ordered index scan.
  return ids.length > MAX_INDEXED_MATCH_COUNT
    ? sql`coalesce(${services.searchText} like all (${patterns}), false)`
    : isAnyId(services.id, ids);
}
