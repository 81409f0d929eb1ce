import type { TenantContext } from "../../db/tenant-context";
import { recordAuditEvent } from "../../repositories/audit-log";
import { deleteUserSessions } from "../../repositories/sessions";
import { userRepository } from "../../repositories/users";

export async function revokeSessions(context: TenantContext, userId: string): Promise<null> {
  await recordAuditEvent(context, "revoke_sessions", await userRepository.get(context, userId));
  await deleteUserSessions(context, userId);
  return null;
}
