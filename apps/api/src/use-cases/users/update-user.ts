import type { User, UserChanges } from "@traslia/shared/contract/users";
import { DomainError } from "@traslia/shared/domain/errors";
import { resolveRoleLinks } from "@traslia/shared/domain/users/role-links";
import type { TenantContext } from "../../db/tenant-context";
import { deleteSubjectLinkTokens } from "../../repositories/link-tokens";
import { deleteUserSessions } from "../../repositories/sessions";
import { lockActiveAdminIds, userRepository } from "../../repositories/users";
import { requestReminderPass } from "../reminders/request-reminder-pass";

const ACCESS_FIELDS = ["active", "role", "driverId", "agencyId"] as const;

export async function updateUser(context: TenantContext, userId: string, changes: UserChanges): Promise<User> {
  const adminIds = await lockActiveAdminIds(context);
  const user = await userRepository.lock(context, userId);
  if (user.erasedAt) throw new DomainError("INVALID_TRANSITION", `User ${userId} was erased`);
  const nextUser = { ...user, ...changes };

  const remainsAdmin = nextUser.active && nextUser.role === "admin";
  if (!remainsAdmin && adminIds.every((id) => id === userId)) {
    throw new DomainError("LAST_ADMIN", `User ${userId} is the last active admin`);
  }

  // Links and the SSO identity were granted to the holder of the previous address.
  const isIdentityRevoked = !nextUser.active || nextUser.email !== user.email;
  if (isIdentityRevoked) await deleteSubjectLinkTokens(context, userId);
  const updatedUser = await userRepository.update(context, userId, {
    ...changes,
    ...resolveRoleLinks(nextUser),
    ...(isIdentityRevoked && { ssoIssuer: null, ssoSubject: null }),
  });
  // Access tokens carry the role, and devices cache what it could read.
  if (ACCESS_FIELDS.some((field) => updatedUser[field] !== user[field])) await deleteUserSessions(context, userId);
  await requestReminderPass(context);
  return updatedUser;
}
