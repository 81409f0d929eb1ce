import type { PasswordLink } from "@traslia/shared/contract/users";
import { DomainError } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { runInTenantTransaction } from "../../db/tenant-transaction";
import type { Dependencies } from "../../dependencies";
import { recordAuditEvent } from "../../repositories/audit-log";
import { deleteLinkTokens } from "../../repositories/link-tokens";
import { findUserByEmail, userRepository } from "../../repositories/users";
import { getCompanyByCode } from "../auth/get-tenant";
import { createPasswordLink, enqueueLinkEmail } from "./password-links";

/** Runs the same statements for a known and an unknown `email`, so that timing reveals no account. */
export async function requestPasswordReset(
  dependencies: Dependencies,
  { companyCode, email }: { companyCode: string; email: string },
): Promise<null> {
  const { id: companyId } = await getCompanyByCode(dependencies, companyCode);
  await runInTenantTransaction(dependencies, { companyId }, async (context) => {
    const user = await findUserByEmail(context, email);
    await enqueueLinkEmail(context, { purpose: "password_reset", userId: user?.id ?? null });
  });
  return null;
}

/** Replaces any earlier reset link of the user. */
export async function issueResetLink(context: TenantContext, userId: string): Promise<PasswordLink> {
  const user = await userRepository.get(context, userId);
  if (!user.active) throw new DomainError("INVALID_TRANSITION", `User ${userId} is deactivated`);
  await deleteLinkTokens(context, "password_reset", userId);
  await recordAuditEvent(context, "issue_reset_link", user);
  return createPasswordLink(context, "password_reset", userId);
}
