import type { IncomingMessage } from "node:http";
import { assertPermission, type Permission } from "@traslia/shared/domain/permissions";
import type { Request } from "express";
import type { Dependencies } from "../dependencies";
import type { AccessTokenClaims } from "../security/access-tokens";

export function readBearerToken(request: IncomingMessage): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

/** Verifies the bearer token and its role. The tenant transaction then checks that the session is still live. */
export function authorizeRequest(
  { accessTokens, clock }: Dependencies,
  request: Request,
  permission: Permission,
): AccessTokenClaims {
  const claims = accessTokens.verifyToken(readBearerToken(request), clock.now());
  assertPermission(claims.role, permission);
  return claims;
}
