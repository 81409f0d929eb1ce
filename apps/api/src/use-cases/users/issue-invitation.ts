import type { InvitedUser } from "@traslia/shared/contract/users";
import { DomainError } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { recordAuditEvent } from "../../repositories/audit-log";
import { deleteLinkTokens } from "../../repositories/link-tokens";
import { userRepository } from "../../repositories/users";
import { createPasswordLink, enqueueLinkEmail } from "./password-links";

/** Replaces any earlier invitation link of the user. */
export async function issueInvitation(context: TenantContext, userId: string, sendEmail = false): Promise<InvitedUser> {
  const user = await userRepository.get(context, userId);
  if (user.activatedAt)
    throw new DomainError("INVALID_TRANSITION", `User ${userId} has already accepted an invitation`);

  await deleteLinkTokens(context, "invitation", userId);
  if (sendEmail) await enqueueLinkEmail(context, { purpose: "invitation", userId });
  return {
    ...user,
    invitation: { ...(await createPasswordLink(context, "invitation", userId)), isEmailed: sendEmail },
  };
}

export async function renewInvitation(
  context: TenantContext,
  userId: string,
  sendEmail?: boolean,
): Promise<InvitedUser> {
  const user = await issueInvitation(context, userId, sendEmail);
  await recordAuditEvent(context, "renew_invitation", user);
  return user;
}
