import { getVerifiedEmail } from "@traslia/shared/domain/users/verified-email";
import * as openid from "openid-client";
import type { NetworkPolicy } from "./network-policy";

const REQUEST_TIMEOUT_SECONDS = 8;
const REQUIRED_ENDPOINTS = ["authorization_endpoint", "token_endpoint", "jwks_uri"] as const;

export type SsoConnection = { issuer: string; clientId: string; clientSecret: string };
export type SsoIdentity = { issuer: string; subject: string; verifiedEmail: string | null };

type AuthorizationChecks = { state: string; nonce: string; codeVerifier: string };

/** Checks the issuer, every endpoint that will be used, and each later request against `policy`. */
export async function discoverProvider(
  policy: NetworkPolicy,
  { issuer, clientId, clientSecret }: SsoConnection,
): Promise<openid.Configuration> {
  // Given the URL of the discovery document, openid-client would skip the comparison of issuers.
  const issuerUrl = new URL(issuer.replace(/\/\.well-known\/.*/, ""));
  await policy.assertAllowedUrl(issuerUrl);
  const provider = await openid.discovery(issuerUrl, clientId, clientSecret, undefined, {
    timeout: REQUEST_TIMEOUT_SECONDS,
    execute: [openid.enableNonRepudiationChecks, ...policy.clientExtensions],
    async [openid.customFetch](url, options) {
      await policy.assertAllowedUrl(new URL(url));
      return policy.fetch(url, options);
    },
  });
  const metadata = provider.serverMetadata();
  for (const name of REQUIRED_ENDPOINTS) await policy.assertAllowedUrl(new URL(metadata[name] ?? ""));
  if (metadata.userinfo_endpoint) await policy.assertAllowedUrl(new URL(metadata.userinfo_endpoint));
  return provider;
}

export async function buildAuthorizationUrl(
  provider: openid.Configuration,
  callbackUrl: string,
  { state, nonce, codeVerifier }: AuthorizationChecks,
): Promise<string> {
  return openid.buildAuthorizationUrl(provider, {
    redirect_uri: callbackUrl,
    scope: "openid email profile",
    state,
    nonce,
    code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: "S256",
  }).href;
}

/** Redeems the authorization code in `responseUrl` and validates the ID token. */
export async function fetchIdentity(
  provider: openid.Configuration,
  responseUrl: URL,
  { state, nonce, codeVerifier }: AuthorizationChecks,
): Promise<SsoIdentity> {
  const tokens = await openid.authorizationCodeGrant(provider, responseUrl, {
    expectedState: state,
    expectedNonce: nonce,
    pkceCodeVerifier: codeVerifier,
  });
  const claims = tokens.claims()!;
  // In the code flow, OpenID Connect lets a provider return the email claims from UserInfo only.
  const needsUserInfo =
    (claims.email_verified ?? claims.xms_edov) === undefined && provider.serverMetadata().userinfo_endpoint;
  const emailClaims = needsUserInfo ? await openid.fetchUserInfo(provider, tokens.access_token, claims.sub) : claims;
  return {
    issuer: claims.iss,
    subject: claims.sub,
    verifiedEmail: getVerifiedEmail({ ...emailClaims, iss: claims.iss }),
  };
}
