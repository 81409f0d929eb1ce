import type { Session } from "@traslia/shared/contract/auth";
import { storeSession } from "./session-state";
import { revokePendingSession } from "./sign-out";
import { USES_REFRESH_COOKIE } from "./token-storage";

/** Opens the session that `requestSession` obtains. Its request body must include `transport`. */
export async function signIn(requestSession: (transport: { useCookie: boolean }) => Promise<Session>): Promise<void> {
  // The new refresh token replaces the one that an earlier sign-out still has to revoke.
  await revokePendingSession();
  await storeSession(await requestSession({ useCookie: USES_REFRESH_COOKIE }));
}
