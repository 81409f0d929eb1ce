import { NATIVE_SSO_RETURN_URL } from "@traslia/shared/contract/sso";
import { markLinkAsUsed } from "@/navigation/used-links";
import { createSsoRequest, redeemSsoResponse } from "./sso-request";

/** Opens the system's authentication browser. Resolves without a session if the user closes it. */
export async function startSso(companyCode: string): Promise<void> {
  const { request, url } = await createSsoRequest(companyCode, NATIVE_SSO_RETURN_URL);
  // Android also delivers the return URL to the navigator.
  markLinkAsUsed(request.state);
  const result = await request.promptAsync({}, { url });
  if ("params" in result) await redeemSsoResponse(request, result.params);
}
