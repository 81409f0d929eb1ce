import { createHash } from "node:crypto";
import { FAKE_SESSIONS } from "@traslia/dev/fake-api/fake-sessions";
import { systemClock } from "@traslia/shared/domain/time/clock";
import { openAuthSessionAsync } from "expo-web-browser";
import { setDependencies } from "@/services/dependencies";
import { readRefreshToken } from "@/services/session/token-storage";
import { startSso } from "./start-sso";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    digestStringAsync: async (algorithm, text, { encoding }) => crypto.hash(algorithm, text, encoding),
  };
});

const httpAdapter = jest.fn(async () => ({ status: 200, data: { data: FAKE_SESSIONS.driver } }));
setDependencies({ serverUrl: "https://traslia.example", clock: systemClock, httpAdapter });
beforeEach(() => jest.clearAllMocks());

function mockRedirect(params) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => ({
    type: "success",
    url: `${returnUrl}?${new URLSearchParams({ state: new URL(url).searchParams.get("state"), ...params })}`,
  }));
}

it("exchanges the returned code with the verifier of its challenge and stores the session", async () => {
  mockRedirect({ code: "one-time-code" });
  await startSso("COSTADEMO");

  const { code, codeVerifier } = JSON.parse(httpAdapter.mock.calls[0][0].data);
  expect(code).toBe("one-time-code");
  expect(Object.fromEntries(new URL(openAuthSessionAsync.mock.calls[0][0]).searchParams)).toMatchObject({
    client_id: "COSTADEMO",
    redirect_uri: "traslia://sso",
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
  });
  expect(await readRefreshToken()).toBe(FAKE_SESSIONS.driver.refreshToken);
});

it("sends no request after a state mismatch, a refusal or a dismissal", async () => {
  mockRedirect({ code: "one-time-code", state: "other" });
  await expect(startSso("COSTADEMO")).rejects.toMatchObject({ code: "SSO_FAILED" });
  mockRedirect({ error: "SSO_USER_UNKNOWN" });
  await expect(startSso("COSTADEMO")).rejects.toMatchObject({ code: "SSO_USER_UNKNOWN" });
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  await startSso("COSTADEMO");
  expect(httpAdapter).not.toHaveBeenCalled();
});
