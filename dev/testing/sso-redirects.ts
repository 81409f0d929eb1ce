import { hash } from "node:crypto";
import { NATIVE_SSO_RETURN_URL, type SsoAuthorizationQuery } from "@traslia/shared/contract/sso";

export const CODE_VERIFIER = "v".repeat(43);

type RedirectOptions = {
  /** The values of the provider's sign-in form. */
  form: Record<string, string>;
  /** Replaces parameters of the request to the provider. */
  providerQuery?: Record<string, string>;
  /** By default, the app's return URL. */
  isLastUrl?: (url: URL) => boolean;
};

export function buildAuthorizationQuery(companyCode: string): SsoAuthorizationQuery {
  return {
    client_id: companyCode,
    redirect_uri: NATIVE_SSO_RETURN_URL,
    state: "app-state",
    code_challenge: hash("sha256", CODE_VERIFIER, "base64url"),
    code_challenge_method: "S256",
  };
}

/** Follows the redirects as a browser would, and returns the query of the last URL without requesting it. */
export async function followSsoRedirects(
  startUrl: URL,
  { form, providerQuery = {}, isLastUrl = ({ protocol }) => protocol !== "http:" }: RedirectOptions,
): Promise<Record<string, string>> {
  const cookies: string[] = [];
  let url = startUrl;
  while (!isLastUrl(url)) {
    if (url.pathname === "/auth")
      for (const [name, value] of Object.entries(providerQuery)) url.searchParams.set(name, value);
    const response = await fetch(url, {
      redirect: "manual",
      headers: { Cookie: cookies.join("; ") },
      ...(url.pathname.startsWith("/interaction/") && {
        method: "POST",
        body: new URLSearchParams({ isVerified: "on", ...form }),
      }),
    });
    cookies.unshift(...response.headers.getSetCookie().map((cookie) => cookie.split(";")[0]!));
    const [location, text] = [response.headers.get("Location"), await response.text()];
    if (!location) throw new Error(`${url.pathname} returned ${response.status} without a Location: ${text}`);
    url = new URL(location, url);
  }
  return Object.fromEntries(url.searchParams);
}
