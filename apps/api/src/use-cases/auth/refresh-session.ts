import type { Session } from "@traslia/shared/contract/auth";
import { CommittedRefusal, createEndedSessionError } from "../../db/tenant-transaction";
import type { Dependencies } from "../../dependencies";
import { deleteSession, lockRefreshToken, supersedeOtherTokens } from "../../repositories/sessions";
import { userRepository } from "../../repositories/users";
import { issueTokens } from "./issue-tokens";
import { runInTokenTransaction } from "./run-in-token-transaction";

/**
 * A token stays valid until one of its successors is used, so a lost response does not end the session.
 * Presenting it after that indicates a copied token and revokes the session.
 */
export function refreshSession(dependencies: Dependencies, token: string): Promise<Required<Session>> {
  const invalidTokenError = createEndedSessionError();
  return runInTokenTransaction(dependencies, { token, invalidTokenError }, async (context) => {
    const refreshToken = await lockRefreshToken(context, token);
    const user = refreshToken && (await userRepository.get(context, refreshToken.userId));
    if (!refreshToken || !user?.active) throw invalidTokenError;

    if (refreshToken.isSuperseded) {
      await deleteSession(context, refreshToken.sessionId);
      throw new CommittedRefusal("UNAUTHENTICATED", "refreshToken was reused; its session is revoked");
    }
    await supersedeOtherTokens(context, refreshToken);
    return issueTokens(context, user, refreshToken);
  });
}
