import { DomainError } from "@traslia/shared/domain/errors";
import { eq, gt } from "drizzle-orm";
import { linkTokens, type LinkPurpose } from "../db/schema/link-tokens";
import type { TenantContext } from "../db/tenant-context";
import { generateOpaqueToken, hashOpaqueToken } from "../security/opaque-tokens";
import { whereInCompany } from "./core/tenant-filter";

export function createInvalidLinkError(): DomainError {
  return new DomainError("INVALID_LINK", "token is unknown, used or expired");
}

export async function insertLinkToken(
  { tx, companyId }: TenantContext,
  link: { purpose: LinkPurpose; subjectId: string; expiresAt: string },
): Promise<string> {
  const token = generateOpaqueToken(companyId);
  await tx.insert(linkTokens).values({ ...link, companyId, tokenHash: hashOpaqueToken(token) });
  return token;
}

/** The `subjectId` of a valid token. The lock lets a caller use the link exactly once. Throws `INVALID_LINK`. */
export async function lockLinkSubjectId(context: TenantContext, purpose: LinkPurpose, token: string): Promise<string> {
  const [link] = await context.tx
    .select()
    .from(linkTokens)
    .where(
      whereInCompany(
        context,
        linkTokens,
        eq(linkTokens.tokenHash, hashOpaqueToken(token)),
        eq(linkTokens.purpose, purpose),
        gt(linkTokens.expiresAt, context.now),
      ),
    )
    .for("update");
  if (!link) throw createInvalidLinkError();
  return link.subjectId;
}

export async function deleteLinkTokens(context: TenantContext, purpose: LinkPurpose, subjectId: string): Promise<void> {
  await context.tx
    .delete(linkTokens)
    .where(whereInCompany(context, linkTokens, eq(linkTokens.subjectId, subjectId), eq(linkTokens.purpose, purpose)));
}
