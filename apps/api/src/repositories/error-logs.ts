import { randomUUID } from "node:crypto";
import type { Page } from "@traslia/shared/contract/core/page";
import type { ErrorLog, ErrorLogQuery, NewErrorLog } from "@traslia/shared/contract/error-logs";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { normalizeIdentifier } from "@traslia/shared/domain/input/normalize-text";
import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { errorLogs } from "../db/schema/error-logs";
import { users } from "../db/schema/users";
import type { TenantContext, UserContext } from "../db/tenant-context";
import { selectPage } from "./core/select-page";
import { joinByReference, whereInCompany } from "./core/tenant-filter";

export function listErrorLogs(
  context: TenantContext,
  { reference, ...query }: ErrorLogQuery,
  ...conditions: SQL[]
): Promise<Page<ErrorLog>> {
  const entries = context.tx
    .select({ ...getTableColumns(errorLogs), userName: users.name })
    .from(errorLogs)
    .innerJoin(users, joinByReference(errorLogs, errorLogs.userId, users));
  const hasReference = reference
    ? sql`starts_with(upper(replace(${errorLogs.id}::text, '-', '')), ${normalizeIdentifier(reference)})`
    : undefined;
  return selectPage(entries, {
    ...query,
    where: whereInCompany(context, errorLogs, hasReference, ...conditions),
    sortColumns: [errorLogs.at, errorLogs.id],
    isDescending: true,
  });
}

export async function getErrorLog(context: TenantContext, id: string, ...conditions: SQL[]): Promise<ErrorLog> {
  const { items } = await listErrorLogs(context, { limit: 1 }, eq(errorLogs.id, id), ...conditions);
  if (!items[0]) throw createNotFoundError("error_logs", id);
  return items[0];
}

export async function insertErrorLog(context: UserContext, entry: NewErrorLog): Promise<ErrorLog> {
  const { tx, companyId, actor, now } = context;
  const { id = randomUUID(), at = now } = entry;
  await tx
    .insert(errorLogs)
    .values({ ...entry, id, at, companyId, userId: actor.id })
    .onConflictDoNothing();
  // Repeating the id of another user's entry must not return that entry.
  return getErrorLog(context, id, eq(errorLogs.userId, actor.id));
}
