import { authEndpoints } from "@traslia/shared/contract/auth";
import { ApiError } from "../api/api-error";
import { sendRequest } from "../api/send-request";
import { runExclusively } from "../run-exclusively";
import { clearSession, getSessionUserId, getStoredAccessToken, storeSession } from "./session-state";
import { readRefreshToken } from "./token-storage";

let pendingRefresh: Promise<string> | undefined;

/** Serialises every use of the refresh token, which browser tabs and background tasks share. */
export function runWithTokenLock<Result>(task: () => Promise<Result>): Promise<Result> {
  return runExclusively("refresh-token", task);
}

export function assertSessionUser(userId: string | undefined): void {
  if (!userId || getSessionUserId() !== userId) {
    throw new ApiError("UNAUTHENTICATED", `Session of user ${userId} has ended`, { status: 401 });
  }
}

async function refreshAccessToken(userId: string | undefined): Promise<string> {
  assertSessionUser(userId);
  const body = { refreshToken: await readRefreshToken() };
  const session = await sendRequest(authEndpoints.refresh, { body }).catch((error: unknown) => {
    // Only a 401 ends the session; a network failure leaves it for the next attempt.
    if (error instanceof ApiError && error.status === 401 && getSessionUserId() === userId) clearSession();
    throw error;
  });

  assertSessionUser(userId);
  await storeSession(session);
  // Another tab may have replaced the cookie with a different user's.
  assertSessionUser(userId);
  return session.accessToken;
}

/** An access token other than `rejectedToken`. Concurrent callers share one refresh. */
export function getAccessToken(rejectedToken?: string): Promise<string> {
  const accessToken = getStoredAccessToken();
  if (accessToken && accessToken !== rejectedToken) return Promise.resolve(accessToken);

  const userId = getSessionUserId();
  return (pendingRefresh ??= runWithTokenLock(() => refreshAccessToken(userId)).finally(
    () => (pendingRefresh = undefined),
  ));
}
