import { createHash } from "node:crypto";
import { fillPlaceholders, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { Database } from "./pool";

type PreparableQuery<Prepared> = { toSQL: () => { sql: string }; prepare: (name: string) => Prepared };
type PreparedStatement = { execute: (placeholderValues: Record<string, unknown>) => Promise<unknown> };

const dialect = new PgDialect({ casing: "snake_case" });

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

/** Like `definePreparedQuery`, for a statement without a result that Drizzle's query builders cannot express. */
export function definePreparedStatement<Variant = void>(
  buildStatement: (variant: Variant) => SQL,
): (tx: Database, variant: Variant) => PreparedStatement {
  return definePreparedQuery((tx, variant: Variant) => {
    const query = dialect.sqlToQuery(buildStatement(variant));
    return {
      toSQL: () => query,
      prepare: (name): PreparedStatement => ({
        execute: (values) => tx.$client.query({ name, text: query.sql }, fillPlaceholders(query.params, values)),
      }),
    };
  });
}
