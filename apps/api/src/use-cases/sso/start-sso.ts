import { randomUUID } from "node:crypto";
import { NATIVE_SSO_RETURN_URL, WEB_SSO_RETURN_PATH, type SsoAuthorizationQuery } from "@traslia/shared/contract/sso";
import { createValidationError, DomainError } from "@traslia/shared/domain/errors";
import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { randomNonce, randomPKCECodeVerifier } from "openid-client";
import { runInTenantTransaction } from "../../db/tenant-transaction";
import type { Dependencies } from "../../dependencies";
import { buildAuthorizationUrl, discoverProvider } from "../../gateways/oidc/oidc-client";
import { insertLinkToken } from "../../repositories/link-tokens";
import { findSsoConnection } from "../../repositories/sso-connections";
import { getCompanyByCode } from "../auth/get-tenant";
import { reportSsoFailure, type SsoRequest } from "./sso-request";
import { getCallbackUrl } from "./sso-settings";

const REQUEST_LIFETIME_MS = 15 * MINUTE_MS;

function assertReturnUrl({ config }: Dependencies, returnUrl: string): void {
  const webUrls = [config.publicUrl, ...config.corsOrigins].map((origin) => origin + WEB_SSO_RETURN_PATH);
  if (![NATIVE_SSO_RETURN_URL, ...webUrls].includes(returnUrl))
    throw createValidationError({ field: "redirect_uri", code: "INVALID", message: "Must be a return URL of the app" });
}

/** Returns the URL to redirect to: the provider's, or the app's with an error code. */
export async function startSso(dependencies: Dependencies, query: SsoAuthorizationQuery): Promise<string> {
  assertReturnUrl(dependencies, query.redirect_uri);
  const app = { returnUrl: query.redirect_uri, state: query.state, codeChallenge: query.code_challenge };
  const request: SsoRequest = { nonce: randomNonce(), codeVerifier: randomPKCECodeVerifier(), app };
  try {
    const { id: companyId } = await getCompanyByCode(dependencies, query.client_id);
    const connection = await runInTenantTransaction(dependencies, { companyId }, findSsoConnection);
    if (!connection) throw new DomainError("SSO_FAILED", `Company ${companyId} has no SSO connection`);

    const provider = await discoverProvider(dependencies.ssoNetworkPolicy, connection);
    const state = await runInTenantTransaction(dependencies, { companyId }, (context) => {
      const expiresAt = addMilliseconds(context.now, REQUEST_LIFETIME_MS);
      return insertLinkToken(context, { purpose: "sso_request", subjectId: randomUUID(), expiresAt, payload: request });
    });
    return await buildAuthorizationUrl(provider, getCallbackUrl(dependencies), { ...request, state });
  } catch (error) {
    return reportSsoFailure(dependencies, app, error);
  }
}
