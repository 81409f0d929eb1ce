/** The browser keeps the refresh token in an `HttpOnly` cookie, which scripts neither read nor write. */
export const USES_REFRESH_COOKIE = true;

export function readRefreshToken(): Promise<undefined> {
  return Promise.resolve(undefined);
}

export function writeRefreshToken(): Promise<void> {
  return Promise.resolve();
}
