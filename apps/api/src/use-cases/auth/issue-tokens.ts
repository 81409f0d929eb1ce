import type { Session } from "@traslia/shared/contract/auth";
import { addMilliseconds, DAY_MS } from "@traslia/shared/domain/time/clock";
import type { RefreshTokenRow } from "../../db/schema/sessions";
import type { UserRow } from "../../db/schema/users";
import type { TenantContext } from "../../db/tenant-context";
import { insertRefreshToken, insertSession } from "../../repositories/sessions";

export const REFRESH_TOKEN_LIFETIME_MS = 60 * DAY_MS;

/** Continues the session of `parentToken`, or opens a new session without one. */
export async function issueTokens(
  context: TenantContext,
  user: UserRow,
  parentToken?: RefreshTokenRow,
): Promise<Required<Session>> {
  const { company, companyId, now, dependencies } = context;
  const sessionId = parentToken?.sessionId ?? (await insertSession(context, user.id));
  const expiresAt = addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS);
  return {
    accessToken: dependencies.accessTokens.signToken(
      { sub: user.id, companyId, role: user.role, sessionId },
      new Date(now),
    ),
    refreshToken: await insertRefreshToken(context, { sessionId, parentId: parentToken?.id ?? null, expiresAt }),
    user: { ...user, company },
  };
}
