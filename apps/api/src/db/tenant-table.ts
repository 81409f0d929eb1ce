import { sql, type BuildExtraConfigColumns, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import {
  check,
  foreignKey,
  index,
  pgPolicy,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
  type PgColumn,
  type PgColumnBuilderBase,
  type PgTable,
  type PgTableExtraConfigValue,
} from "drizzle-orm/pg-core";
import { CURRENT_COMPANY_ID } from "./columns";
import { companies } from "./schema/companies";

export type TenantTable = PgTable & { companyId: PgColumn; id: PgColumn };

function createTenantColumns() {
  return {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    id: uuid().notNull().defaultRandom(),
  };
}

/** `column in (…)` with literal values, as checks and partial indexes require. */
export function isOneOf(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}

/** `company_id` leads every key. Names follow `<table>__<column>__<kind>`, from which errors name the field. */
function createConstraintBuilders(tableName: string, companyId: PgColumn) {
  const getName = (columns: PgColumn[], kind: string): string =>
    `${tableName}__${columns.map((column) => toSnakeCase(column.name)).join("_")}__${kind}`;
  return {
    createReference: (column: PgColumn, target: TenantTable) =>
      foreignKey({
        name: getName([column], "fk"),
        columns: [companyId, column],
        foreignColumns: [target.companyId, target.id],
      }),
    createIndex: (...columns: PgColumn[]) => index(getName(columns, "index")).on(companyId, ...columns),
    createPartialIndex: (kind: string, condition: SQL, ...columns: PgColumn[]) =>
      index(getName(columns, kind))
        .on(companyId, ...columns)
        .where(condition),
    createUniqueIndex: (...columns: PgColumn[]) => uniqueIndex(getName(columns, "unique")).on(companyId, ...columns),
    createEnumCheck: (column: PgColumn, values: readonly string[]) =>
      check(getName([column], "check"), isOneOf(column, values)),
  };
}

export type ConstraintBuilders = ReturnType<typeof createConstraintBuilders>;

/** A table with `company_id`, `id`, their composite primary key, and row-level security. */
export function defineTenantTable<Name extends string, Columns extends Record<string, PgColumnBuilderBase>>(
  name: Name,
  columns: Columns,
  getConstraints: (
    table: BuildExtraConfigColumns<Name, ReturnType<typeof createTenantColumns> & Columns, "pg">,
    builders: ConstraintBuilders,
  ) => PgTableExtraConfigValue[] = () => [],
) {
  return pgTable(name, { ...createTenantColumns(), ...columns }, (table) => [
    primaryKey({ name: `${name}__pk`, columns: [table.companyId, table.id] }),
    pgPolicy("tenant_isolation", { using: sql`company_id = ${CURRENT_COMPANY_ID}` }),
    ...getConstraints(table, createConstraintBuilders(name, table.companyId)),
  ]);
}
