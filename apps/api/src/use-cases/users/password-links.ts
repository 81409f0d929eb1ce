import type { PasswordLink } from "@traslia/shared/contract/users";
import { DomainError } from "@traslia/shared/domain/errors";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import type { PasswordLinkPurpose } from "../../db/schema/link-tokens";
import type { TenantContext, TenantSession } from "../../db/tenant-context";
import { buildPasswordLinkEmail } from "../../emails/password-link-email";
import { defineJob } from "../../jobs/core/define-job";
import { insertLinkToken } from "../../repositories/link-tokens";
import { userRepository } from "../../repositories/users";

const LINK_SETTINGS = {
  invitation: { path: "invitation", lifetimeMs: 7 * DAY_MS },
  password_reset: { path: "reset-password", lifetimeMs: 120 * MINUTE_MS },
};

type LinkEmailRequest = { purpose: PasswordLinkPurpose; userId: string | null };

export const passwordLinkEmailJob = defineJob<LinkEmailRequest>("send-password-link");

export async function createPasswordLink(
  context: TenantContext,
  purpose: PasswordLinkPurpose,
  userId: string,
): Promise<PasswordLink> {
  const { path, lifetimeMs } = LINK_SETTINGS[purpose];
  const expiresAt = addMilliseconds(context.now, lifetimeMs);
  const token = await insertLinkToken(context, { purpose, subjectId: userId, expiresAt });
  const url = `${context.dependencies.config.publicUrl}/${path}?company=${context.company.code}&token=${token}`;
  return { token, url, expiresAt };
}

export function enqueueLinkEmail(context: TenantContext, data: LinkEmailRequest): Promise<void> {
  if (!context.dependencies.mail.isConfigured)
    throw new DomainError(
      "MAIL_NOT_CONFIGURED",
      `Sending a link of purpose ${data.purpose} requires SMTP_URL and MAIL_FROM`,
    );
  return passwordLinkEmailJob.enqueueJobs(context, [{ data }]);
}

/** Creates its own token, so that the job table holds none. Using any link of the user revokes the others. */
export async function sendLinkEmail(session: TenantSession, { purpose, userId }: LinkEmailRequest): Promise<void> {
  const message = await session.runInTransaction(async (context) => {
    const [user] = await userRepository.listByIds(context, [userId]);
    if (!user?.active || (purpose === "invitation" && user.activatedAt)) return null;
    return buildPasswordLinkEmail(context.company, user, purpose, await createPasswordLink(context, purpose, user.id));
  });
  if (message) await session.dependencies.mail.sendMail(message);
}
