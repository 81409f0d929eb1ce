import { authEndpoints } from "@traslia/shared/contract/auth";
import { useSessionStore } from "@/store/session-store";
import { hasErrorCode } from "../api/api-error";
import { sendRequest } from "../api/send-request";
import { runWithTokenLock } from "./access-token";
import { clearSession } from "./session-state";
import { readRefreshToken, writeRefreshToken } from "./token-storage";

export function revokePendingSession(): Promise<void> {
  return runWithTokenLock(async () => {
    if (!useSessionStore.getState().isRevocationPending) return;
    await sendRequest(authEndpoints.logout, { body: { refreshToken: await readRefreshToken() } }).catch(
      (error: unknown) => {
        if (!hasErrorCode(error, "UNAUTHENTICATED")) throw error;
      },
    );
    if (!useSessionStore.getState().user) await writeRefreshToken(undefined);
    useSessionStore.setState({ isRevocationPending: false });
  });
}

/** Takes effect on the device at once. If the server is unreachable, the session is revoked at the next connection. */
export function signOut(): void {
  useSessionStore.setState({ isRevocationPending: true });
  clearSession();
  revokePendingSession().catch(() => undefined);
}
