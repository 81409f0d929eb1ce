import { authEndpoints } from "@traslia/shared/contract/auth";
import type { Dependencies } from "../../dependencies";
import { createFailedAttemptLimiter } from "../../middlewares/rate-limit";
import { getTenant } from "../../use-cases/auth/get-tenant";
import { refreshSession } from "../../use-cases/auth/refresh-session";
import { signIn } from "../../use-cases/auth/sign-in";
import { signOut } from "../../use-cases/auth/sign-out";
import { bindPublicEndpoint, type Route } from "../bind-endpoint";
import { clearRefreshCookie, deliverSession, readRefreshCookie } from "../refresh-cookie";

export function createAuthRoutes({ pool }: Dependencies): Route[] {
  const limitFailedAttempts = createFailedAttemptLimiter(pool);
  return [
    bindPublicEndpoint(authEndpoints.getTenant, (dependencies, { params }) => getTenant(dependencies, params.code)),
    bindPublicEndpoint(authEndpoints.login, async (dependencies, { body }, exchange) => {
      const attemptKey = ["login", body.companyCode, body.email, exchange.request.ip];
      return deliverSession(
        exchange,
        await limitFailedAttempts(attemptKey, () => signIn(dependencies, body)),
        body.useCookie,
      );
    }),
    bindPublicEndpoint(authEndpoints.refresh, async (dependencies, { body }, exchange) => {
      const session = await refreshSession(dependencies, body.refreshToken ?? readRefreshCookie(exchange));
      // A token that came from the cookie never returns in a body that page scripts can read.
      return deliverSession(exchange, session, body.useCookie || !body.refreshToken);
    }),
    bindPublicEndpoint(authEndpoints.logout, (dependencies, { body }, exchange) => {
      clearRefreshCookie(exchange);
      return signOut(dependencies, body.refreshToken ?? readRefreshCookie(exchange));
    }),
  ];
}
