import { DomainError } from "@traslia/shared/domain/errors";
import type { Role } from "@traslia/shared/domain/permissions";
import { createSigner, createVerifier } from "fast-jwt";

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

type SessionClaims = { sub: string; companyId: string; role: Role; sessionId: string };

export type AccessTokenClaims = SessionClaims & { exp: number };

export type AccessTokenCodec = {
  signToken: (claims: SessionClaims, now: Date) => string;
  /** Throws `UNAUTHENTICATED` for a malformed, forged or expired token. */
  verifyToken: (token: string, now: Date) => AccessTokenClaims;
};

export function createAccessTokenCodec(secret: string): AccessTokenCodec {
  const sign = createSigner({ key: secret, algorithm: "HS256" });
  // Expiry is compared below with the injected clock.
  const verify = createVerifier({
    key: secret,
    algorithms: ["HS256"],
    ignoreExpiration: true,
    requiredClaims: ["exp"],
  });

  function decodeToken(token: string): AccessTokenClaims {
    try {
      return verify(token) as AccessTokenClaims;
    } catch {
      throw new DomainError("UNAUTHENTICATED", "Access token is missing or invalid");
    }
  }

  return {
    signToken(claims, now) {
      const iat = Math.floor(now.getTime() / 1000);
      return sign({ ...claims, iat, exp: iat + ACCESS_TOKEN_LIFETIME_SECONDS });
    },
    verifyToken(token, now) {
      const claims = decodeToken(token);
      if (claims.exp * 1000 <= now.getTime()) throw new DomainError("UNAUTHENTICATED", "Access token has expired");
      return claims;
    },
  };
}
