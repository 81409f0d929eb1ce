import { randomUUID } from "node:crypto";
import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import { assertCurrentVersion, createNotFoundError, DomainError } from "@traslia/shared/domain/errors";
import { eq, getTableName, sql, type SQL } from "drizzle-orm";
import type { PgColumn, SelectedFields } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import { FOREIGN_KEY_VIOLATION, getDatabaseError } from "../../db/database-errors";
import { definePreparedQuery } from "../../db/prepared-query";
import type { TenantContext } from "../../db/tenant-context";
import type { TenantTable } from "../../db/tenant-table";
import { isRepeatedRequest } from "../processed-requests";
import { selectPage } from "./select-page";
import { COMPANY_PLACEHOLDER, isAnyId, whereInCompany } from "./tenant-filter";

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
export function createRecordRepository<Table extends VersionedTable, Selection extends SelectedFields>(options: {
  table: Table;
  selection: Selection;
  sortColumn: PgColumn;
  isDescending?: boolean;
}): RecordRepository<SelectResultFields<Selection>, Omit<Table["$inferInsert"], "companyId">> {
  type Item = SelectResultFields<Selection>;
  const table: VersionedTable = options.table;
  const selection: SelectedFields = options.selection;
  const tableName = getTableName(table);
  const sortColumns = [options.sortColumn, table.id];

  const getByIdsQuery = definePreparedQuery((tx) =>
    tx
      .select(selection)
      .from(table)
      .where(whereInCompany(COMPANY_PLACEHOLDER, table, isAnyId(table.id, sql.placeholder("ids")))),
  );

  function whereId(context: TenantContext, id: string): SQL | undefined {
    return whereInCompany(context, table, eq(table.id, id));
  }

  async function listByIds({ tx, companyId }: TenantContext, ids: readonly (string | null)[]): Promise<Item[]> {
    const uniqueIds = [...new Set(ids)].filter((id) => id !== null);
    return uniqueIds.length > 0 ? ((await getByIdsQuery(tx).execute({ companyId, ids: uniqueIds })) as Item[]) : [];
  }

  async function get(context: TenantContext, id: string): Promise<Item> {
    const [item] = await listByIds(context, [id]);
    if (!item) throw createNotFoundError(tableName, id);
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
    async list(context, { limit, cursor }, condition) {
      const where = whereInCompany(context, table, condition);
      const pageOptions = { limit, cursor, where, sortColumns, isDescending: options.isDescending };
      return (await selectPage(context.tx.select(selection).from(table), pageOptions)) as Page<Item>;
    },
    async listAll(context, condition) {
      const query = context.tx.select(selection).from(table);
      return (await query.where(whereInCompany(context, table, condition)).orderBy(...sortColumns)) as Item[];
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
      return get(context, id);
    },
    async update(context, id, { version: expectedVersion, ...changes }) {
      const version = await lockVersion(context, id);
      assertCurrentVersion({ id, version }, expectedVersion);
      await context.tx
        .update(table)
        .set({ ...changes, version: version + 1 })
        .where(whereId(context, id));
      return get(context, id);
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
