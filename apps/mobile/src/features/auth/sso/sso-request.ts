import { API_BASE_PATH } from "@traslia/shared/contract/core/endpoint";
import { ssoEndpoints } from "@traslia/shared/contract/sso";
import { DomainError } from "@traslia/shared/domain/errors";
import { AuthRequest } from "expo-auth-session";
import { randomUUID } from "expo-crypto";
import { callApi } from "@/services/api/call-api";
import { getDependencies } from "@/services/dependencies";
import { signIn } from "@/services/session/sign-in";

export type SsoResponse = { code?: string; state?: string; error?: string };

/** The server is the app's authorization server, and the company code is the client id. */
export async function createSsoRequest(
  companyCode: string,
  redirectUri: string,
): Promise<{ request: AuthRequest; url: string }> {
  const request = new AuthRequest({ clientId: companyCode, redirectUri, state: randomUUID() });
  const authorizationEndpoint = getDependencies().serverUrl + API_BASE_PATH + ssoEndpoints.authorize.path;
  return { request, url: await request.makeAuthUrlAsync({ authorizationEndpoint }) };
}

export async function redeemSsoResponse(
  { state: expectedState, codeVerifier }: { state?: string; codeVerifier?: string },
  { code, state, error }: SsoResponse,
): Promise<void> {
  if (error === "SSO_USER_UNKNOWN") throw new DomainError(error, "No active user matches the provider's identity");
  if (!code || !codeVerifier || state !== expectedState)
    throw new DomainError("SSO_FAILED", "Response has no code, or its state matches no request of this device");
  await signIn((transport) => callApi(ssoEndpoints.exchangeCode, { body: { code, codeVerifier, ...transport } }));
}
