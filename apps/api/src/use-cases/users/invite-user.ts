import type { InvitedUser, NewUser } from "@traslia/shared/contract/users";
import { resolveRoleLinks } from "@traslia/shared/domain/users/role-links";
import type { TenantContext } from "../../db/tenant-context";
import { userRepository } from "../../repositories/users";
import { requestReminderPass } from "../reminders/request-reminder-pass";
import { issueInvitation } from "./issue-invitation";

/** Tokens are stored hashed, so a repeated request returns the same user with a new link. */
export async function inviteUser(context: TenantContext, { sendEmail, ...input }: NewUser): Promise<InvitedUser> {
  const user = await userRepository.create(context, { ...input, ...resolveRoleLinks(input) });
  await requestReminderPass(context);
  return issueInvitation(context, user.id, sendEmail);
}
