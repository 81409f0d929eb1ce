import { addMilliseconds, DAY_MS } from "@traslia/shared/domain/time/clock";
import { linkTokens } from "../db/schema/link-tokens";
import type { ServiceRow } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { deriveOpaqueToken, hashOpaqueToken } from "../security/opaque-tokens";

/** How far a service can be postponed and keep its link. The effective expiry is `getStatusLinkExpiry`. */
const MAX_POSTPONEMENT_MS = 400 * DAY_MS;

/** Returns the same token on every call, so that every copy of a voucher holds one link. */
export async function saveStatusToken(
  { tx, companyId, dependencies }: TenantContext,
  service: ServiceRow,
): Promise<string> {
  const purpose = "passenger_status";
  const token = deriveOpaqueToken(companyId, dependencies.config.encryptionKey, `${purpose}:${service.id}`);
  const expiresAt = addMilliseconds(service.start, MAX_POSTPONEMENT_MS);
  await tx
    .insert(linkTokens)
    .values({ companyId, purpose, subjectId: service.id, tokenHash: hashOpaqueToken(token), expiresAt })
    .onConflictDoUpdate({ target: [linkTokens.companyId, linkTokens.tokenHash], set: { expiresAt } });
  return token;
}
