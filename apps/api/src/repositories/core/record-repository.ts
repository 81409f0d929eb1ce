import { randomUUID } from "node:crypto";
import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import { assertCurrentVersion, createNotFoundError, DomainError } from "@traslia/shared/domain/errors";
import { eq, getTableName, type SQL } from "drizzle-orm";
import type { PgColumn, SelectedFields } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import { FOREIGN_KEY_VIOLATION, getDatabaseError } from "../../db/database-errors";
import { definePreparedQuery } from "../../db/prepared-query";
import type { TenantContext } from "../../db/tenant-context";
import type { TenantTable } from "../../db/tenant-table";
import { isRepeatedRequest } from "../processed-requests";
import { selectPage } from "./select-page";
import { COMPANY_PLACEHOLDER, isAnyPlaceholderId, whereInCompany } from "./tenant-filter";

type VersionedTable = TenantTable & { version: PgColumn };

export type RecordRepository<Item, Values> = {
  list: (context: TenantContext, query: PageQuery, condition?: SQL) => Promise<Page<Item>>;
  listAll: (context: TenantContext, condition?: SQL) => Promise<Item[]>;
  listByIds: (context: TenantContext, ids: readonly (string | null)[]) => Promise<Item[]>;
  /** Throws `NOT_FOUND`, as do `lock`, `update` and `remove`. */
  get: (context: TenantContext, id: string) => Promise<Item>;
  /** Like `get`, and holds the row against other writers until the transaction ends. */
  lock: (context: TenantContext, id: string) => Promise<Item>;
  /** A repeat with the same `id` returns the existing record. */
  create: (context: TenantContext, values: Values) => Promise<Item>;
  /** Throws `VERSION_CONFLICT` if `changes.version` is stale. */
  update: (context: TenantContext, id: string, changes: Partial<Values> & { version?: number }) => Promise<Item>;
  /** Throws `RECORD_IN_USE` if another record refers to this one. */
  remove: (context: TenantContext, id: string) => Promise<{ id: string }>;
};

/** The queries that every editable record shares. `selection` may add derived fields to the table's columns. */
export function createRecordRepository<
  Table extends VersionedTable,
  Selection extends SelectedFields,
  Derived = unknown,
>(options: {
  table: Table;
  selection: Selection;
  sortColumn: PgColumn;
  isDescending?: boolean;
  /** `list` compares each with the query parameter of the same name, if that is present. */
  filterColumns?: readonly PgColumn[];
  /** Fields that a domain rule computes from the selected row. */
  deriveFields?: (row: SelectResultFields<Selection>, context: TenantContext) => Derived;
  /** Checks a rule across fields after each write. Throwing rolls the write back. */
  assertValid?: (row: NoInfer<SelectResultFields<Selection>>) => void;
}): RecordRepository<SelectResultFields<Selection> & Derived, Omit<Table["$inferInsert"], "companyId">> {
  type Item = SelectResultFields<Selection> & Derived;
  const table: VersionedTable = options.table;
  const selection: SelectedFields = options.selection;
  const tableName = getTableName(table);
  const sortColumns = [options.sortColumn, table.id];

  const getByIdsQuery = definePreparedQuery((tx, hasManyIds: boolean) =>
    tx
      .select(selection)
      .from(table)
      .where(whereInCompany(COMPANY_PLACEHOLDER, table, isAnyPlaceholderId(table.id, "ids", hasManyIds))),
  );

  function whereId(context: TenantContext, id: string): SQL | undefined {
    return whereInCompany(context, table, eq(table.id, id));
  }

  function toItems(context: TenantContext, rows: object[]): Item[] {
    return (rows as Item[]).map((row) => Object.assign(row, options.deriveFields?.(row, context)));
  }

  async function listByIds(context: TenantContext, ids: readonly (string | null)[]): Promise<Item[]> {
    const uniqueIds = [...new Set(ids)].filter((id) => id !== null);
    if (uniqueIds.length === 0) return [];
    const { tx, companyId, now } = context;
    return toItems(context, await getByIdsQuery(tx, uniqueIds.length > 1).execute({ companyId, now, ids: uniqueIds }));
  }

  async function get(context: TenantContext, id: string): Promise<Item> {
    const [item] = await listByIds(context, [id]);
    if (!item) throw createNotFoundError(tableName, id);
    return item;
  }

  async function getWritten(context: TenantContext, id: string): Promise<Item> {
    const item = await get(context, id);
    options.assertValid?.(item);
    return item;
  }

  async function lockVersion(context: TenantContext, id: string): Promise<number> {
    const [row] = await context.tx
      .select({ version: table.version })
      .from(table)
      .where(whereId(context, id))
      .for("no key update");
    if (!row) throw createNotFoundError(tableName, id);
    return row.version as number;
  }

  return {
    get,
    listByIds,
    async list(context, { limit, cursor, ...filter }, condition) {
      const filterConditions = (options.filterColumns ?? []).map((column) => {
        const value = (filter as Record<string, unknown>)[column.name];
        return value === undefined ? undefined : eq(column, value);
      });
      const where = whereInCompany(context, table, condition, ...filterConditions);
      const pageOptions = {
        limit,
        cursor,
        where,
        sortColumns,
        isDescending: options.isDescending,
        placeholderValues: { now: context.now },
      };
      const page = await selectPage(context.tx.select(selection).from(table), pageOptions);
      return { ...page, items: toItems(context, page.items) };
    },
    async listAll(context, condition) {
      const query = context.tx
        .select(selection)
        .from(table)
        .where(whereInCompany(context, table, condition));
      return toItems(context, await query.orderBy(...sortColumns).execute({ now: context.now }));
    },
    async lock(context, id) {
      await lockVersion(context, id);
      return get(context, id);
    },
    async create(context, values) {
      const { id: requestedId } = values as { id?: string };
      const id = requestedId ?? randomUUID();
      if (!(await isRepeatedRequest(context, requestedId))) {
        await context.tx.insert(table).values({ ...values, id, companyId: context.companyId });
      }
      return getWritten(context, id);
    },
    async update(context, id, { version: expectedVersion, ...changes }) {
      const version = await lockVersion(context, id);
      assertCurrentVersion({ id, version }, expectedVersion);
      await context.tx
        .update(table)
        .set({ ...changes, version: version + 1 })
        .where(whereId(context, id));
      return getWritten(context, id);
    },
    async remove(context, id) {
      await lockVersion(context, id);
      try {
        await context.tx.delete(table).where(whereId(context, id));
        return { id };
      } catch (error) {
        const cause = getDatabaseError(error);
        if (cause?.code !== FOREIGN_KEY_VIOLATION) throw error;
        throw new DomainError("RECORD_IN_USE", `Record ${id} in ${tableName} is referenced from ${cause.table}`);
      }
    },
  };
}
