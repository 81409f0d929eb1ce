const GOOGLE_ISSUER = "https://accounts.google.com";

/**
 * The address that the identity provider vouches for, if any. Microsoft Entra sends `xms_edov` in place of
 * `email_verified`. Google is authoritative only for Gmail and for Workspace accounts, which have `hd`.
 */
export function getVerifiedEmail(claims: Record<string, unknown>): string | null {
  if (typeof claims.email !== "string" || (claims.email_verified ?? claims.xms_edov) !== true) return null;
  // Lower-casing maps some non-ASCII letters to ASCII, which would match another person's address.
  if (!/^[!-~]+$/.test(claims.email)) return null;
  const email = claims.email.toLowerCase();
  return claims.iss !== GOOGLE_ISSUER || claims.hd || email.endsWith("@gmail.com") ? email : null;
}
