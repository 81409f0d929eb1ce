/** The browser keeps the refresh token in an `HttpOnly` cookie, which scripts neither read nor write. */
export const USES_REFRESH_COOKIE = true;

export function readRefreshToken(): Promise<undefined> {
  return Promise.resolve(undefined);
}

export function writeRefreshToken(): Promise<void> {
  return Promise.resolve();
}

/** Tabs share the cookie, so they exchange it one at a time. */
export async function runWithTokenLock<Result>(task: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request("traslia:refresh-token", task);
}
