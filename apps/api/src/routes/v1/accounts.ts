import { accountEndpoints } from "@traslia/shared/contract/account";
import { authEndpoints } from "@traslia/shared/contract/auth";
import { signupEndpoints } from "@traslia/shared/contract/signup";
import type { Dependencies } from "../../dependencies";
import { authorizeRequest } from "../../middlewares/authentication";
import { createAttemptLimiter, createFailedAttemptLimiter } from "../../middlewares/rate-limit";
import { changePassword } from "../../use-cases/auth/change-password";
import { inspectPasswordLink, redeemPasswordLink } from "../../use-cases/auth/redeem-password-link";
import { signUp } from "../../use-cases/companies/sign-up";
import { requestPasswordReset } from "../../use-cases/users/reset-password";
import { bindMultiTransactionEndpoint, bindPublicEndpoint, type Route } from "../bind-endpoint";
import { deliverSession } from "../refresh-cookie";

const PASSWORD_LINK_ENDPOINTS = [
  { purpose: "invitation", inspect: authEndpoints.inspectInvitation, accept: authEndpoints.acceptInvitation },
  { purpose: "password_reset", inspect: authEndpoints.inspectPasswordReset, accept: authEndpoints.acceptPasswordReset },
] as const;

export function createAccountRoutes({ pool }: Dependencies): Route[] {
  const limitAttempts = createAttemptLimiter(pool);
  const limitFailedAttempts = createFailedAttemptLimiter(pool);
  return [
    bindPublicEndpoint(authEndpoints.getOptions, ({ config, mail }) => ({
      signupEnabled: config.isSignupEnabled,
      mailEnabled: mail.isConfigured,
    })),
    bindPublicEndpoint(signupEndpoints.create, async (dependencies, { body: { useCookie, ...company } }, exchange) => {
      await limitAttempts(["signup", exchange.request.ip]);
      return deliverSession(exchange, await signUp(dependencies, company), useCookie);
    }),
    bindPublicEndpoint(authEndpoints.requestPasswordReset, async (dependencies, { body }) => {
      await limitAttempts(["password-reset", body.companyCode, body.email]);
      return requestPasswordReset(dependencies, body);
    }),
    ...PASSWORD_LINK_ENDPOINTS.flatMap(({ purpose, inspect, accept }) => [
      bindPublicEndpoint(inspect, (dependencies, { body }) => inspectPasswordLink(dependencies, { ...body, purpose })),
      bindPublicEndpoint(accept, async (dependencies, { body }, exchange) =>
        deliverSession(exchange, await redeemPasswordLink(dependencies, { ...body, purpose }), body.useCookie),
      ),
    ]),
    bindMultiTransactionEndpoint(accountEndpoints.changePassword, (session, { body }, { dependencies, request }) => {
      const { sub, sessionId } = authorizeRequest(dependencies, request, "account:use");
      return limitFailedAttempts(["password-change", sub], () => changePassword(session, sessionId, body));
    }),
  ];
}
