import { DomainError } from "@traslia/shared/domain/errors";
import type { Dependencies } from "../../dependencies";

/** Stored between the redirect to the provider and its callback. */
export type SsoRequest = {
  nonce: string;
  codeVerifier: string;
  /** The app's own request, whose state and PKCE challenge bind the one-time code to the device that began it. */
  app: { returnUrl: string; state: string; codeChallenge: string };
};

export function buildReturnUrl(
  { returnUrl, state }: SsoRequest["app"],
  result: { code: string } | { error: string },
): string {
  return `${returnUrl}?${new URLSearchParams({ ...result, state })}`;
}

/** Logs `error` and returns the URL at which the app explains it. */
export function reportSsoFailure({ logger }: Dependencies, app: SsoRequest["app"], error: unknown): string {
  logger.warn({ err: error, providerError: (error as { error?: unknown }).error }, "Single sign-on failed");
  const isUnknownUser = error instanceof DomainError && error.code === "SSO_USER_UNKNOWN";
  return buildReturnUrl(app, { error: isUnknownUser ? "SSO_USER_UNKNOWN" : "SSO_FAILED" });
}
