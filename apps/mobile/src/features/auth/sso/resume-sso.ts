import type { AuthRequest } from "expo-auth-session";
import { getPendingLink, storePendingLink } from "@/navigation/pending-link";
import { markLinkAsUsed } from "@/navigation/used-links";
import { redeemSsoResponse, type SsoResponse } from "./sso-request";

const STORAGE_KEY = "traslia:sso-request";

export function storeSsoRequest({ state, codeVerifier }: AuthRequest): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ state, codeVerifier, pendingPath: getPendingLink() }));
}

/** Continues after the page has reloaded. A native process that restarted has no stored request, and fails with `SSO_FAILED`. */
export async function resumeSso(response: SsoResponse): Promise<void> {
  const { pendingPath, ...request } = JSON.parse(globalThis.sessionStorage?.getItem(STORAGE_KEY) ?? "{}");
  globalThis.sessionStorage?.removeItem(STORAGE_KEY);
  if (pendingPath) storePendingLink(pendingPath);
  if (response.code) markLinkAsUsed(response.code);
  await redeemSsoResponse(request, response);
}
