import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import { createValidationError, type DomainError } from "@traslia/shared/domain/errors";
import { and, asc, desc, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import { getDatabaseError } from "../../db/database-errors";

const DATA_EXCEPTION_CLASS = "22";

type PageableQuery<Row> = {
  where: (condition: SQL | undefined) => {
    orderBy: (...order: SQL[]) => {
      limit: (limit: number) => { execute: (placeholderValues?: Record<string, unknown>) => Promise<Row[]> };
    };
  };
};

export type PageOptions = PageQuery & {
  where: SQL | undefined;
  /** Non-null columns that are unique together. The query must select each under its own key. */
  sortColumns: readonly PgColumn[];
  isDescending?: boolean;
  placeholderValues?: Record<string, unknown>;
};

function createCursorError(): DomainError {
  return createValidationError({ field: "cursor", code: "INVALID", message: "Must be the nextCursor of this list" });
}

function encodeCursor(values: readonly unknown[]): string {
  return Buffer.from(JSON.stringify(values)).toString("base64url");
}

function decodeCursor(cursor: string, valueCount: number): (string | number)[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, "base64url").toString());
    return z
      .array(z.union([z.string(), z.number()]))
      .length(valueCount)
      .parse(values);
  } catch {
    throw createCursorError();
  }
}

/** `rows` holds up to `limit + 1` rows; the extra one shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  sortColumns: readonly PgColumn[],
  getFields: (row: Row) => unknown = (row) => row,
): Page<Row> {
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const lastFields = getFields(rows[limit - 1]!) as Record<string, unknown>;
  return { items: rows.slice(0, limit), nextCursor: encodeCursor(sortColumns.map(({ name }) => lastFields[name])) };
}

/** Offset pagination of a list that is computed in memory. */
export function slicePage<Item>(items: readonly Item[], { limit, cursor }: PageQuery): Page<Item> {
  const startIndex = cursor ? Number(decodeCursor(cursor, 1)[0]) : 0;
  if (!Number.isInteger(startIndex) || startIndex < 0) throw createCursorError();
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? encodeCursor([endIndex]) : null,
  };
}

/** Keyset pagination. */
export async function selectPage<Row>(query: PageableQuery<Row>, options: PageOptions): Promise<Page<Row>> {
  return toPage(await selectPageRows(query, options), options.limit, options.sortColumns);
}

/** The rows that `toPage` takes. */
export async function selectPageRows<Row>(query: PageableQuery<Row>, options: PageOptions): Promise<Row[]> {
  const { where, sortColumns, isDescending, cursor, limit } = options;
  const isAfterCursor = cursor
    ? sql`${sortColumns} ${sql.raw(isDescending ? "<" : ">")} ${decodeCursor(cursor, sortColumns.length)}`
    : undefined;
  try {
    return await query
      .where(and(where, isAfterCursor))
      .orderBy(...sortColumns.map(isDescending ? desc : asc))
      .limit(limit + 1)
      .execute(options.placeholderValues);
  } catch (error) {
    throw cursor && getDatabaseError(error)?.code?.startsWith(DATA_EXCEPTION_CLASS) ? createCursorError() : error;
  }
}
