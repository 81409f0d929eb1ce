import type { Session } from "@traslia/shared/contract/auth";
import type { UserRow } from "../../db/schema/users";
import type { TenantContext } from "../../db/tenant-context";
import type { Dependencies } from "../../dependencies";
import { publishEntityChange } from "../../realtime/publish-events";
import { createInvalidLinkError, deleteLinkTokens, lockLinkSubjectId } from "../../repositories/link-tokens";
import { userRepository } from "../../repositories/users";
import { hashPassword } from "../../security/passwords";
import { issueTokens } from "./issue-tokens";
import { runInTokenTransaction } from "./run-in-token-transaction";

function runForInvitedUser<Result>(
  dependencies: Dependencies,
  token: string,
  work: (context: TenantContext, user: UserRow) => Promise<Result> | Result,
): Promise<Result> {
  const invalidTokenError = createInvalidLinkError();
  return runInTokenTransaction(dependencies, { token, invalidTokenError }, async (context) => {
    const user = await userRepository.get(context, await lockLinkSubjectId(context, "invitation", token));
    if (!user.active) throw invalidTokenError;
    return work(context, user);
  });
}

export function inspectInvitation(
  dependencies: Dependencies,
  token: string,
): Promise<{ name: string; email: string; companyName: string }> {
  return runForInvitedUser(dependencies, token, ({ company }, { name, email }) => ({
    name,
    email,
    companyName: company.name,
  }));
}

export function acceptInvitation(
  dependencies: Dependencies,
  { token, password }: { token: string; password: string },
): Promise<Required<Session>> {
  return runForInvitedUser(dependencies, token, async (context, { id }) => {
    await deleteLinkTokens(context, "invitation", id);
    const user = await userRepository.update(context, id, {
      passwordHash: await hashPassword(password),
      activatedAt: context.now,
    });
    publishEntityChange(context, "office", "users", [id]);
    return issueTokens(context, user);
  });
}
