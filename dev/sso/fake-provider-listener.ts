import { generateKeyPairSync, randomUUID } from "node:crypto";
import type { IncomingMessage, RequestListener, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import type { SsoConnection } from "@traslia/api/gateways/oidc/oidc-client";
import Provider, { type AccountClaims } from "oidc-provider";

const LIFETIME_SECONDS = 600;

const LOGIN_PAGE = `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
<title>Development identity provider</title>
<form method="post" style="font: 16px sans-serif; display: grid; gap: 16px; max-width: 320px; margin: 15vh auto">
  <h1>Development identity provider</h1>
  <label>Email <input name="email" type="email" required autofocus></label>
  <label>Subject <input name="subject" placeholder="Defaults to the email"></label>
  <label><input name="isVerified" type="checkbox" checked> Verified address</label>
  <button>Authenticate</button>
</form>`;

/** Signs in any address that is typed in its form. */
export function createProviderListener(
  { issuer, clientId, clientSecret }: SsoConnection,
  callbackUrl: string,
): RequestListener {
  const claimsBySubject = new Map<string, AccountClaims>();
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uris: [callbackUrl],
        token_endpoint_auth_method: "client_secret_post",
      },
    ],
    claims: { email: ["email", "email_verified"], profile: ["name"] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, accountId) => ({ accountId, claims: () => claimsBySubject.get(accountId)! }),
    jwks: { keys: [generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey.export({ format: "jwk" })] },
    pkce: { required: () => true },
    ttl: Object.fromEntries(
      ["AccessToken", "Grant", "IdToken", "Interaction", "Session"].map((name) => [name, LIFETIME_SECONDS]),
    ),
  });
  const handleProtocolRequest = provider.callback();

  async function finishLogin(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { email = "", subject, isVerified } = Object.fromEntries(new URLSearchParams(await text(request)));
    const accountId = subject || email;
    claimsBySubject.set(accountId, { sub: accountId, email, email_verified: Boolean(isVerified) });
    const grant = new provider.Grant({ accountId, clientId });
    grant.addOIDCScope("openid email profile");
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  }

  return (request, response) => {
    // Without its session cookie, the provider shows the form at every sign-in.
    request.headers.cookie = request.headers.cookie?.replace(/\b_session[^;]*;?/g, "");
    if (!request.url?.startsWith("/interaction/")) void handleProtocolRequest(request, response);
    else if (request.method === "GET") response.setHeader("Content-Type", "text/html").end(LOGIN_PAGE);
    else finishLogin(request, response).catch((error: unknown) => response.writeHead(400).end(String(error)));
  };
}
