import type { InvitedUser } from "@traslia/shared/contract/users";
import { DomainError } from "@traslia/shared/domain/errors";
import { addMilliseconds, DAY_MS } from "@traslia/shared/domain/time/clock";
import type { TenantContext } from "../../db/tenant-context";
import { deleteLinkTokens, insertLinkToken } from "../../repositories/link-tokens";
import { userRepository } from "../../repositories/users";

const INVITATION_LIFETIME_MS = 7 * DAY_MS;

/** Replaces any earlier invitation link of the user. */
export async function issueInvitation(context: TenantContext, userId: string): Promise<InvitedUser> {
  const user = await userRepository.get(context, userId);
  if (user.activatedAt)
    throw new DomainError("INVALID_TRANSITION", `User ${userId} has already accepted an invitation`);

  await deleteLinkTokens(context, "invitation", userId);
  const expiresAt = addMilliseconds(context.now, INVITATION_LIFETIME_MS);
  const token = await insertLinkToken(context, { purpose: "invitation", subjectId: userId, expiresAt });
  const url = `${context.dependencies.config.publicUrl}/invitation?token=${token}`;
  return { ...user, invitation: { token, url, expiresAt } };
}
