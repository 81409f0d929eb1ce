import * as SecureStore from "expo-secure-store";

const REFRESH_TOKEN_KEY = "traslia.refreshToken";

/** Background tasks read the token while the phone is locked. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const USES_REFRESH_COOKIE: boolean = false;

export async function readRefreshToken(): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(REFRESH_TOKEN_KEY, STORE_OPTIONS)) ?? undefined;
}

export function writeRefreshToken(token: string | undefined): Promise<void> {
  return token
    ? SecureStore.setItemAsync(REFRESH_TOKEN_KEY, token, STORE_OPTIONS)
    : SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY, STORE_OPTIONS);
}
