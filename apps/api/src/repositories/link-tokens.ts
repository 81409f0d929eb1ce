import { DomainError } from "@traslia/shared/domain/errors";
import { eq, gt, type SQL } from "drizzle-orm";
import { linkTokens, type LinkPurpose } from "../db/schema/link-tokens";
import type { TenantContext } from "../db/tenant-context";
import { decryptSecret, encryptSecret } from "../security/encryption";
import { generateOpaqueToken, hashOpaqueToken } from "../security/opaque-tokens";
import { whereInCompany } from "./core/tenant-filter";

export function createInvalidLinkError(): DomainError {
  return new DomainError("INVALID_LINK", "token is unknown, used or expired");
}

export async function insertLinkToken(
  { tx, companyId, dependencies }: TenantContext,
  { payload, ...link }: { purpose: LinkPurpose; subjectId: string; expiresAt: string; payload?: object },
): Promise<string> {
  const token = generateOpaqueToken(companyId);
  const encryptedPayload = payload && encryptSecret({ companyId, dependencies }, JSON.stringify(payload));
  await tx.insert(linkTokens).values({ ...link, companyId, encryptedPayload, tokenHash: hashOpaqueToken(token) });
  return token;
}

function whereValidToken(context: TenantContext, purpose: LinkPurpose, token: string): SQL | undefined {
  return whereInCompany(
    context,
    linkTokens,
    eq(linkTokens.tokenHash, hashOpaqueToken(token)),
    eq(linkTokens.purpose, purpose),
    gt(linkTokens.expiresAt, context.now),
  );
}

/** Deletes a valid token and returns what it was stored with. Throws `INVALID_LINK`. */
export async function consumeLinkToken<Payload = null>(
  context: TenantContext,
  purpose: LinkPurpose,
  token: string,
): Promise<{ subjectId: string; payload: Payload }> {
  const [link] = await context.tx
    .delete(linkTokens)
    .where(whereValidToken(context, purpose, token))
    .returning();
  if (!link) throw createInvalidLinkError();
  return {
    subjectId: link.subjectId,
    payload: link.encryptedPayload && JSON.parse(decryptSecret(context, link.encryptedPayload)),
  };
}

/** The `subjectId` of a valid token. The lock lets a caller use the link exactly once. Throws `INVALID_LINK`. */
export async function lockLinkSubjectId(context: TenantContext, purpose: LinkPurpose, token: string): Promise<string> {
  const [link] = await context.tx
    .select()
    .from(linkTokens)
    .where(whereValidToken(context, purpose, token))
    .for("update");
  if (!link) throw createInvalidLinkError();
  return link.subjectId;
}

export async function deleteLinkTokens(context: TenantContext, purpose: LinkPurpose, subjectId: string): Promise<void> {
  await context.tx
    .delete(linkTokens)
    .where(whereInCompany(context, linkTokens, eq(linkTokens.subjectId, subjectId), eq(linkTokens.purpose, purpose)));
}

export async function deleteSubjectLinkTokens(context: TenantContext, subjectId: string): Promise<void> {
  await context.tx.delete(linkTokens).where(whereInCompany(context, linkTokens, eq(linkTokens.subjectId, subjectId)));
}
