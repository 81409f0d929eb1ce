import { randomUUID } from "node:crypto";
import { eq, gt, ne, sql } from "drizzle-orm";
import { refreshTokens, sessions, type RefreshTokenRow } from "../db/schema/sessions";
import type { TenantContext } from "../db/tenant-context";
import { generateOpaqueToken, hashOpaqueToken } from "../security/opaque-tokens";
import { joinByReference, whereInCompany } from "./core/tenant-filter";

export async function insertSession({ tx, companyId, now }: TenantContext, userId: string): Promise<string> {
  const id = randomUUID();
  await tx.insert(sessions).values({ companyId, id, userId, createdAt: now });
  return id;
}

export async function deleteSession(context: TenantContext, sessionId: string): Promise<void> {
  await context.tx.delete(sessions).where(whereInCompany(context, sessions, eq(sessions.id, sessionId)));
  context.pendingEvents.addEvent(`session:${sessionId}`, { target: "sessionRevoked" });
}

export async function deleteUserSessions(context: TenantContext, userId: string): Promise<void> {
  await context.tx.delete(sessions).where(whereInCompany(context, sessions, eq(sessions.userId, userId)));
  context.pendingEvents.addEvent(`user:${userId}`, { target: "sessionRevoked" });
}

export async function deleteOtherSessions(
  context: TenantContext,
  userId: string,
  currentSessionId: string,
): Promise<void> {
  const isOtherSession = whereInCompany(
    context,
    sessions,
    eq(sessions.userId, userId),
    ne(sessions.id, currentSessionId),
  );
  for (const { id } of await context.tx.delete(sessions).where(isOtherSession).returning())
    context.pendingEvents.addEvent(`session:${id}`, { target: "sessionRevoked" });
}

export async function insertRefreshToken(
  { tx, companyId }: TenantContext,
  values: Pick<RefreshTokenRow, "sessionId" | "parentId" | "expiresAt">,
): Promise<string> {
  const token = generateOpaqueToken(companyId);
  await tx.insert(refreshTokens).values({ ...values, companyId, tokenHash: hashOpaqueToken(token) });
  return token;
}

/** Finds an unexpired token. Its session is locked first, so that exchanges within one session run in sequence. */
export async function lockRefreshToken(
  context: TenantContext,
  token: string,
): Promise<(RefreshTokenRow & { userId: string }) | undefined> {
  const isToken = whereInCompany(
    context,
    refreshTokens,
    eq(refreshTokens.tokenHash, hashOpaqueToken(token)),
    gt(refreshTokens.expiresAt, context.now),
  );
  const [session] = await context.tx
    .select({ userId: sessions.userId })
    .from(refreshTokens)
    .innerJoin(sessions, joinByReference(refreshTokens, refreshTokens.sessionId, sessions))
    .where(isToken)
    .for("update", { of: sessions });
  const [refreshToken] = await context.tx.select().from(refreshTokens).where(isToken);
  return session && refreshToken && { ...refreshToken, ...session };
}

/** Supersedes every token of the session except `usedToken` and its direct successors. */
export async function supersedeOtherTokens(context: TenantContext, usedToken: RefreshTokenRow): Promise<void> {
  await context.tx
    .update(refreshTokens)
    .set({ isSuperseded: true })
    .where(
      whereInCompany(
        context,
        refreshTokens,
        eq(refreshTokens.sessionId, usedToken.sessionId),
        eq(refreshTokens.isSuperseded, false),
        ne(refreshTokens.id, usedToken.id),
        sql`${refreshTokens.parentId} is distinct from ${usedToken.id}`,
      ),
    );
}
