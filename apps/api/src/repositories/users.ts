import { and, eq, getTableColumns, isNotNull, isNull } from "drizzle-orm";
import { users, type UserRow } from "../db/schema/users";
import type { TenantContext } from "../db/tenant-context";
import { createRecordRepository } from "./core/record-repository";
import { whereInCompany } from "./core/tenant-filter";

export const IS_NOT_ERASED = isNull(users.erasedAt);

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
