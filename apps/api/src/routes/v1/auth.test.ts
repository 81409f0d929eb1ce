import { DEMO_PASSWORD } from "@traslia/dev/demo/demo-logins";
import { createApiClient } from "@traslia/dev/testing/api-client";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { authEndpoints } from "@traslia/shared/contract/auth";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { DAY_MS, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { beforeEach, describe, expect, it } from "vitest";

const server = await setUpTestServer();
const anonymous = createApiClient(server.url);
let company;

beforeEach(async () => {
  company = await createTestCompany(server);
});

function sendLogin(fields) {
  const body = { companyCode: company.code, email: company.admin.user.email, password: DEMO_PASSWORD, ...fields };
  return anonymous.send(authEndpoints.login, { body });
}

const sendRefresh = (refreshToken) => anonymous.send(authEndpoints.refresh, { body: { refreshToken } });
const getAccessStatus = async (token) =>
  (await createApiClient(server.url, () => token).send(companyEndpoints.get)).status;

describe("company code", () => {
  it("resolves in lower case with surrounding spaces", async () => {
    const tenant = await anonymous.call(authEndpoints.getTenant, {
      params: { code: ` ${company.code.toLowerCase()} ` },
    });
    expect(tenant).toEqual({ code: company.code, name: "Traslados Prueba S.L.", ssoEnabled: false });
  });

  it("returns 404 when unknown", async () => {
    const result = await anonymous.send(authEndpoints.getTenant, { params: { code: "NOSUCHCODE" } });
    expect(result).toMatchObject({ status: 404, error: { code: "UNKNOWN_COMPANY_CODE" } });
  });
});

describe("login", () => {
  it("ignores case and surrounding spaces in the email and returns no password hash", async () => {
    const { data } = await sendLogin({ email: " Admin@TEST.example " });
    expect(data.user).toMatchObject({ role: "admin", companyId: company.id });
    expect(JSON.stringify(data)).not.toContain("argon2");
  });

  it("answers a wrong password, an unknown email and an unknown company identically", async () => {
    const results = [
      await sendLogin({ password: "incorrect" }),
      await sendLogin({ email: "nobody@test.example" }),
      await sendLogin({ companyCode: "NOSUCHCODE" }),
    ];
    const summaries = results.map(({ status, error }) => `${status} ${error.code} ${error.message}`);
    expect(new Set(summaries)).toEqual(
      new Set(["401 INVALID_CREDENTIALS companyCode, email or password is incorrect"]),
    );
  });

  it.each(["admin@test.example", "nobody@test.example"])("allows 10 of 12 parallel failures for %s", async (email) => {
    const results = await Promise.all(Array.from({ length: 12 }, () => sendLogin({ email, password: "incorrect" })));
    expect(results.filter(({ status }) => status === 401)).toHaveLength(10);

    const { status, headers } = await sendLogin({ email });
    expect(status).toBe(429);
    expect(Number(headers.get("Retry-After"))).toBeGreaterThan(800);
  });

  it("puts the refresh token only in an HttpOnly cookie with useCookie", async () => {
    const { data, headers } = await sendLogin({ useCookie: true });
    expect(data.refreshToken).toBeUndefined();
    expect(headers.get("Set-Cookie")).toMatch(/HttpOnly; SameSite=Strict/);

    const response = await fetch(`${server.url}/api/v1/auth/refresh`, {
      method: "POST",
      headers: { Cookie: headers.get("Set-Cookie").split(";")[0] },
    });
    expect(Object.keys((await response.json()).data)).toEqual(["accessToken", "user"]);
  });
});

describe("session", () => {
  it("expires the access token after 15 minutes and the refresh token after 60 days", async () => {
    const { data } = await sendLogin();
    server.clock.advanceTime(14 * MINUTE_MS);
    expect(await getAccessStatus(data.accessToken)).toBe(200);
    server.clock.advanceTime(MINUTE_MS);
    expect(await getAccessStatus(data.accessToken)).toBe(401);
    server.clock.advanceTime(60 * DAY_MS);
    expect((await sendRefresh(data.refreshToken)).status).toBe(401);
  });

  it("accepts a refresh token again when its response was lost", async () => {
    const { data } = await sendLogin();
    await sendRefresh(data.refreshToken);
    const retry = await sendRefresh(data.refreshToken);
    expect((await sendRefresh(retry.data.refreshToken)).status).toBe(200);
  });

  it("revokes the session when a token is reused after its successor", async () => {
    const { data: first } = await sendLogin();
    const { data: second } = await sendRefresh(first.refreshToken);
    const { data: third } = await sendRefresh(second.refreshToken);

    expect((await sendRefresh(first.refreshToken)).status).toBe(401);
    expect((await sendRefresh(third.refreshToken)).status).toBe(401);
    expect(await getAccessStatus(third.accessToken)).toBe(401);
  });

  it("ends only the session that signs out", async () => {
    const { data } = await sendLogin();
    await anonymous.call(authEndpoints.logout, { body: { refreshToken: data.refreshToken } });

    expect(await getAccessStatus(data.accessToken)).toBe(401);
    expect((await sendRefresh(data.refreshToken)).status).toBe(401);
    expect(await getAccessStatus(company.admin.getAccessToken())).toBe(200);
  });

  it.each(["malformed", "00000000-0000-4000-8000-000000000000_00"])("rejects refresh token %s", async (token) => {
    expect((await sendRefresh(token)).status).toBe(401);
  });
});
