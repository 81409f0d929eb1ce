import * as SecureStore from "expo-secure-store";
import { readRefreshToken, writeRefreshToken } from "./token-storage";

it("keeps the refresh token in the keychain, readable after first unlock, until it is cleared", async () => {
  await writeRefreshToken("refresh-token");
  expect(await readRefreshToken()).toBe("refresh-token");
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK });

  await writeRefreshToken(undefined);
  expect(await readRefreshToken()).toBeUndefined();
});
