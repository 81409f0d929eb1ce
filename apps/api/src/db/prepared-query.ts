import { createHash } from "node:crypto";
import type { Database } from "./pool";

type PreparableQuery<Prepared> = { toSQL: () => { sql: string }; prepare: (name: string) => Prepared };

/**
 * Builds a query with `sql.placeholder` values once per connection, and lets PostgreSQL keep its plan.
 * A query whose SQL depends on `variant` is prepared once per distinct JSON value of it.
 */
export function definePreparedQuery<Prepared, Variant = void>(
  buildQuery: (tx: Database, variant: Variant) => PreparableQuery<Prepared>,
): (tx: Database, variant: Variant) => Prepared {
  const queriesByConnection = new WeakMap<Database, Map<string, Prepared>>();
  return (tx, variant) => {
    const queries = queriesByConnection.get(tx) ?? new Map<string, Prepared>();
    const variantKey = JSON.stringify(variant);
    const cachedQuery = queries.get(variantKey);
    if (cachedQuery) return cachedQuery;

    const query = buildQuery(tx, variant);
    const preparedQuery = query.prepare(createHash("sha1").update(query.toSQL().sql).digest("hex"));
    queriesByConnection.set(tx, queries.set(variantKey, preparedQuery));
    return preparedQuery;
  };
}
