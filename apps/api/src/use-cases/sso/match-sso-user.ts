import { DomainError } from "@traslia/shared/domain/errors";
import type { UserRow } from "../../db/schema/users";
import type { TenantContext } from "../../db/tenant-context";
import type { SsoIdentity } from "../../gateways/oidc/oidc-client";
import { publishEntityChange } from "../../realtime/publish-events";
import { setAuditUser } from "../../repositories/audit-log";
import { deleteLinkTokens } from "../../repositories/link-tokens";
import { findUserByEmail, findUserBySsoSubject, userRepository } from "../../repositories/users";

/** The first sign-in matches by verified email and stores the subject, so a reassigned address cannot take the account. */
export async function matchSsoUser(
  context: TenantContext,
  { issuer, subject, verifiedEmail }: SsoIdentity,
): Promise<UserRow> {
  const linkedUser = await findUserBySsoSubject(context, issuer, subject);
  if (linkedUser?.active) return linkedUser;

  const user = !linkedUser && verifiedEmail ? await findUserByEmail(context, verifiedEmail) : undefined;
  if (!user?.active || user.ssoIssuer === issuer)
    throw new DomainError(
      "SSO_USER_UNKNOWN",
      `No active user matches the subject; email verified: ${verifiedEmail !== null}`,
    );

  await setAuditUser(context, user.id);
  await deleteLinkTokens(context, "invitation", user.id);
  publishEntityChange(context, "office", "users", [user.id]);
  return userRepository.update(context, user.id, {
    ssoIssuer: issuer,
    ssoSubject: subject,
    activatedAt: user.activatedAt ?? context.now,
  });
}
