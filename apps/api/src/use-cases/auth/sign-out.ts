import { createEndedSessionError } from "../../db/tenant-transaction";
import type { Dependencies } from "../../dependencies";
import { deleteSession, lockRefreshToken } from "../../repositories/sessions";
import { runInTokenTransaction } from "./run-in-token-transaction";

/** Succeeds again for a session that is already revoked. */
export function signOut(dependencies: Dependencies, token: string): Promise<null> {
  return runInTokenTransaction(
    dependencies,
    { token, invalidTokenError: createEndedSessionError() },
    async (context) => {
      const refreshToken = await lockRefreshToken(context, token);
      if (refreshToken) await deleteSession(context, refreshToken.sessionId);
      return null;
    },
  );
}
