import type { Session } from "@traslia/shared/contract/auth";
import { API_BASE_PATH } from "@traslia/shared/contract/core/endpoint";
import { parse as parseCookies } from "cookie";
import type { CookieOptions } from "express";
import { REFRESH_TOKEN_LIFETIME_MS } from "../use-cases/auth/issue-tokens";
import type { HttpExchange } from "./bind-endpoint";

const COOKIE_NAME = "traslia_refresh_token";

function getCookieOptions({ dependencies }: HttpExchange): CookieOptions {
  const secure = dependencies.config.publicUrl.startsWith("https:");
  return { httpOnly: true, sameSite: "strict", secure, path: `${API_BASE_PATH}/auth` };
}

export function readRefreshCookie({ request }: HttpExchange): string {
  return parseCookies(request.headers.cookie ?? "")[COOKIE_NAME] ?? "";
}

export function clearRefreshCookie(exchange: HttpExchange): void {
  exchange.response.clearCookie(COOKIE_NAME, getCookieOptions(exchange));
}

/** With `useCookie`, moves the refresh token from the response body into the cookie. */
export function deliverSession(
  exchange: HttpExchange,
  session: Required<Session>,
  useCookie: boolean | undefined,
): Session {
  if (!useCookie) return session;
  exchange.response.cookie(COOKIE_NAME, session.refreshToken, {
    ...getCookieOptions(exchange),
    maxAge: REFRESH_TOKEN_LIFETIME_MS,
  });
  return { ...session, refreshToken: undefined };
}
