import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import { and, eq, getTableColumns, isNotNull, isNull } from "drizzle-orm";
import { type UserRow, users } from "../db/schema/users";
import type { TenantContext } from "../db/tenant-context";
import { createRecordRepository } from "./core/record-repository";
import { whereInCompany } from "./core/tenant-filter";
import { agencyRepository } from "./customers";

const IS_NOT_ERASED = isNull(users.erasedAt);

export const userRepository = createRecordRepository({
  table: users,
  selection: getTableColumns(users),
  sortColumn: users.name,
});

export async function findUserByEmail(context: TenantContext, email: string): Promise<UserRow | undefined> {
  const [user] = await userRepository.listAll(context, eq(users.email, email));
  return user;
}

export async function findUserBySsoSubject(
  context: TenantContext,
  issuer: string,
  subject: string,
): Promise<UserRow | undefined> {
  const [user] = await userRepository.listAll(context, and(eq(users.ssoIssuer, issuer), eq(users.ssoSubject, subject)));
  return user;
}

/** Ids of the admins who can sign in. The lock stops two of them from demoting each other concurrently. */
export async function lockActiveAdminIds(context: TenantContext): Promise<string[]> {
  const admins = await context.tx
    .select({ id: users.id })
    .from(users)
    .where(
      whereInCompany(context, users, eq(users.role, "admin"), eq(users.active, true), isNotNull(users.activatedAt)),
    )
    .orderBy(users.id)
    .for("no key update");
  return admins.map((admin) => admin.id);
}

export function listUsers(context: TenantContext, query: PageQuery): Promise<Page<UserRow>> {
  return userRepository.list(context, query, IS_NOT_ERASED);
}

export async function listAgencyUsers(
  context: TenantContext,
  agencyId: string,
  query: PageQuery,
): Promise<Page<UserRow>> {
  const agency = await agencyRepository.get(context, agencyId);
  return userRepository.list(context, query, and(eq(users.agencyId, agency.id), IS_NOT_ERASED));
}
