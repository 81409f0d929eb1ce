import type { Session } from "@traslia/shared/contract/auth";
import type { PasswordLinkPurpose } from "../../db/schema/link-tokens";
import type { UserRow } from "../../db/schema/users";
import type { TenantContext } from "../../db/tenant-context";
import type { Dependencies } from "../../dependencies";
import { publishEntityChange } from "../../realtime/publish-events";
import { setAuditUser } from "../../repositories/audit-log";
import { createInvalidLinkError, deleteSubjectLinkTokens, lockLinkSubjectId } from "../../repositories/link-tokens";
import { deleteUserSessions } from "../../repositories/sessions";
import { userRepository } from "../../repositories/users";
import { issueTokens } from "./issue-tokens";
import { runInTokenTransaction } from "./run-in-token-transaction";

type LinkRequest = { purpose: PasswordLinkPurpose; token: string };

function runForLinkedUser<Result>(
  dependencies: Dependencies,
  { purpose, token }: LinkRequest,
  work: (context: TenantContext, user: UserRow) => Promise<Result> | Result,
): Promise<Result> {
  const invalidTokenError = createInvalidLinkError();
  return runInTokenTransaction(dependencies, { token, invalidTokenError }, async (context) => {
    const user = await userRepository.get(context, await lockLinkSubjectId(context, purpose, token));
    if (!user.active) throw invalidTokenError;
    return work(context, user);
  });
}

export function inspectPasswordLink(
  dependencies: Dependencies,
  request: LinkRequest,
): Promise<{ name: string; email: string; companyName: string }> {
  return runForLinkedUser(dependencies, request, ({ company }, { name, email }) => ({
    name,
    email,
    companyName: company.name,
  }));
}

/** Sets the password, revokes the user's links and sessions, and signs in. */
export function redeemPasswordLink(
  dependencies: Dependencies,
  request: LinkRequest & { password: string },
): Promise<Required<Session>> {
  return runForLinkedUser(dependencies, request, async (context, { id, activatedAt }) => {
    await setAuditUser(context, id);
    await deleteSubjectLinkTokens(context, id);
    const user = await userRepository.update(context, id, {
      passwordHash: await dependencies.passwordHasher.hashPassword(request.password),
      activatedAt: activatedAt ?? context.now,
    });
    if (activatedAt) await deleteUserSessions(context, id);
    publishEntityChange(context, "office", "users", [id]);
    return issueTokens(context, user);
  });
}
