import { QueryBuilder } from "drizzle-orm/pg-core";

/** Builds subqueries without a connection. */
export const subqueryBuilder = new QueryBuilder({ casing: "snake_case" });
