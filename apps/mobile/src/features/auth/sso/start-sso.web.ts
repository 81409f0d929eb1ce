import { WEB_SSO_RETURN_PATH } from "@traslia/shared/contract/sso";
import { storeSsoRequest } from "./resume-sso";
import { createSsoRequest } from "./sso-request";

/** Redirects the page, because `Cross-Origin-Opener-Policy` disconnects a popup from its opener. */
export async function startSso(companyCode: string): Promise<void> {
  const { request, url } = await createSsoRequest(companyCode, window.location.origin + WEB_SSO_RETURN_PATH);
  storeSsoRequest(request);
  window.location.assign(url);
}
