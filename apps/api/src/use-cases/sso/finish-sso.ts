import type { Session } from "@traslia/shared/contract/auth";
import { WEB_SSO_RETURN_PATH, type SsoCallbackQuery } from "@traslia/shared/contract/sso";
import { DomainError } from "@traslia/shared/domain/errors";
import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { calculatePKCECodeChallenge } from "openid-client";
import { CommittedRefusal, runInTenantTransaction } from "../../db/tenant-transaction";
import type { Dependencies } from "../../dependencies";
import { discoverProvider, fetchIdentity } from "../../gateways/oidc/oidc-client";
import { consumeLinkToken, createInvalidLinkError, insertLinkToken } from "../../repositories/link-tokens";
import { findSsoConnection } from "../../repositories/sso-connections";
import { userRepository } from "../../repositories/users";
import { issueTokens } from "../auth/issue-tokens";
import { runInTokenTransaction } from "../auth/run-in-token-transaction";
import { matchSsoUser } from "./match-sso-user";
import { buildReturnUrl, reportSsoFailure, type SsoRequest } from "./sso-request";
import { getCallbackUrl } from "./sso-settings";

const CODE_LIFETIME_MS = 2 * MINUTE_MS;

/** Returns the app's URL with a one-time code or an error code. */
export async function handleSsoCallback(dependencies: Dependencies, query: SsoCallbackQuery): Promise<string> {
  const { state } = query;
  // An unknown or expired `state` names no return URL, so the web app explains the failure.
  let app = { returnUrl: dependencies.config.publicUrl + WEB_SSO_RETURN_PATH, state: "", codeChallenge: "" };
  try {
    const tokenScope = { token: state, invalidTokenError: createInvalidLinkError() };
    const { companyId, request, connection } = await runInTokenTransaction(
      dependencies,
      tokenScope,
      async (context) => ({
        companyId: context.companyId,
        request: (await consumeLinkToken<SsoRequest>(context, "sso_request", state)).payload,
        connection: await findSsoConnection(context),
      }),
    );
    app = request.app;
    if (!connection) throw new DomainError("SSO_FAILED", `Company ${companyId} removed its SSO connection`);

    const provider = await discoverProvider(dependencies.ssoNetworkPolicy, connection);
    const responseUrl = new URL(`${getCallbackUrl(dependencies)}?${new URLSearchParams(query)}`);
    const identity = await fetchIdentity(provider, responseUrl, { ...request, state });
    const code = await runInTenantTransaction(dependencies, { companyId }, async (context) =>
      insertLinkToken(context, {
        purpose: "sso_code",
        subjectId: (await matchSsoUser(context, identity)).id,
        expiresAt: addMilliseconds(context.now, CODE_LIFETIME_MS),
        payload: app,
      }),
    );
    return buildReturnUrl(app, { code });
  } catch (error) {
    return reportSsoFailure(dependencies, app, error);
  }
}

export function exchangeSsoCode(
  dependencies: Dependencies,
  { code, codeVerifier }: { code: string; codeVerifier: string },
): Promise<Required<Session>> {
  return runInTokenTransaction(
    dependencies,
    { token: code, invalidTokenError: createInvalidLinkError() },
    async (context) => {
      const { subjectId, payload } = await consumeLinkToken<SsoRequest["app"]>(context, "sso_code", code);
      const user = await userRepository.get(context, subjectId);
      if (!user.active || payload.codeChallenge !== (await calculatePKCECodeChallenge(codeVerifier)))
        throw new CommittedRefusal("INVALID_LINK", "codeVerifier does not match, or the user is deactivated");
      return issueTokens(context, user);
    },
  );
}
