import { upsertRows } from "../db/bulk-write";
import { ssoConnections } from "../db/schema/sso-connections";
import type { TenantContext } from "../db/tenant-context";
import type { SsoConnection } from "../gateways/oidc/oidc-client";
import { decryptSecret, encryptSecret } from "../security/encryption";
import { whereInCompany } from "./core/tenant-filter";

export async function findSsoConnection(context: TenantContext): Promise<SsoConnection | null> {
  const [row] = await context.tx.select().from(ssoConnections).where(whereInCompany(context, ssoConnections));
  if (!row) return null;
  return {
    issuer: row.issuer,
    clientId: row.clientId,
    clientSecret: decryptSecret(context, row.encryptedClientSecret),
  };
}

export function saveSsoConnection(context: TenantContext, { clientSecret, ...fields }: SsoConnection): Promise<void> {
  const { tx, companyId } = context;
  const encryptedClientSecret = encryptSecret(context, clientSecret);
  return upsertRows(tx, ssoConnections, [{ ...fields, companyId, id: companyId, encryptedClientSecret }]);
}

export async function deleteSsoConnection(context: TenantContext): Promise<void> {
  await context.tx.delete(ssoConnections).where(whereInCompany(context, ssoConnections));
}

export async function hasSsoConnection(context: TenantContext): Promise<boolean> {
  return (await context.tx.$count(ssoConnections, whereInCompany(context, ssoConnections))) > 0;
}
