require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digestStringAsync: async (algorithm, text) => require("node:crypto").createHash(algorithm).update(text).digest("hex"),
}));
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK: "AFTER_FIRST_UNLOCK",
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void values.delete(key)),
  };
});
// The test renderer has no layout, without which FlashList renders no item.
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("expo-linking", () => ({ createURL: (path) => `traslia:/${path}`, openURL: jest.fn() }));
jest.mock("expo-notifications", () => require("@traslia/dev/testing/fake-expo-notifications").fakeExpoNotifications);
jest.mock("expo-location", () => require("@traslia/dev/testing/fake-expo-location").fakeExpoLocation);
jest.mock("react-native-webview", () => ({ WebView: jest.fn(() => null) }));
