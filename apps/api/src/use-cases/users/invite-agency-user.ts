import type { NewAgencyUser } from "@traslia/shared/contract/agency-users";
import type { InvitedUser } from "@traslia/shared/contract/users";
import type { UserContext } from "../../db/tenant-context";
import { agencyRepository } from "../../repositories/customers";
import { findUserByEmail } from "../../repositories/users";
import { inviteUser } from "./invite-user";
import { renewInvitation } from "./issue-invitation";

/**
 * A repeat is recognised by `email`. The body's `id` is not passed on, because the id of an invited admin
 * would return that admin's link to a dispatcher.
 */
export async function inviteAgencyUser(
  context: UserContext,
  agencyId: string,
  { name, email, language, sendEmail }: NewAgencyUser,
): Promise<InvitedUser> {
  await agencyRepository.lock(context, agencyId);
  const user = await findUserByEmail(context, email);
  const isInvited = user?.agencyId === agencyId && user.active && !user.activatedAt;
  return isInvited
    ? renewInvitation(context, user.id, sendEmail)
    : inviteUser(context, { name, email, language, sendEmail, role: "partner", agencyId });
}
