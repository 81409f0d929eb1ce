import { API_BASE_PATH } from "@traslia/shared/contract/core/endpoint";
import { ssoEndpoints, type SsoSettings, type SsoSettingsInput } from "@traslia/shared/contract/sso";
import { createValidationError } from "@traslia/shared/domain/errors";
import type { TenantContext, UserSession } from "../../db/tenant-context";
import type { Dependencies } from "../../dependencies";
import { ForbiddenUrlError } from "../../gateways/oidc/network-policy";
import { discoverProvider } from "../../gateways/oidc/oidc-client";
import { findSsoConnection, saveSsoConnection } from "../../repositories/sso-connections";

export function getCallbackUrl({ config }: Dependencies): string {
  return config.apiUrl + API_BASE_PATH + ssoEndpoints.callback.path;
}

export async function getSsoSettings(context: TenantContext): Promise<SsoSettings> {
  return { callbackUrl: getCallbackUrl(context.dependencies), connection: await findSsoConnection(context) };
}

export async function saveSsoSettings(session: UserSession, input: SsoSettingsInput): Promise<SsoSettings> {
  const { issuer, clientId } = input;
  const stored = await session.runInTransaction(findSsoConnection);
  // The stored secret is never sent to another issuer.
  const isSameClient = stored?.issuer === issuer && stored.clientId === clientId;
  const clientSecret = input.clientSecret ?? (isSameClient ? stored.clientSecret : null);
  if (!clientSecret)
    throw createValidationError({
      field: "clientSecret",
      code: "REQUIRED",
      message: "Required for a new issuer or clientId",
    });

  const connection = { issuer, clientId, clientSecret };
  await discoverProvider(session.dependencies.ssoNetworkPolicy, connection).catch((error: unknown) => {
    throw createValidationError(
      error instanceof ForbiddenUrlError
        ? { field: "issuer", code: "ISSUER_NOT_ALLOWED", message: error.message }
        : {
            field: "issuer",
            code: "ISSUER_UNREACHABLE",
            message: "Must serve a valid OpenID Connect discovery document",
          },
    );
  });
  return session.runInTransaction(async (context) => {
    if (input.clientSecret) await saveSsoConnection(context, connection);
    return getSsoSettings(context);
  });
}
