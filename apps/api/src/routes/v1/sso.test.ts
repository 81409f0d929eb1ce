import { buildRequestPath, createApiClient } from "@traslia/dev/testing/api-client";
import { buildAuthorizationQuery, CODE_VERIFIER, followSsoRedirects } from "@traslia/dev/testing/sso-redirects";
import { addTestUser, createTestCompany } from "@traslia/dev/testing/test-company";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { authEndpoints } from "@traslia/shared/contract/auth";
import { ssoEndpoints } from "@traslia/shared/contract/sso";
import { userEndpoints } from "@traslia/shared/contract/users";
import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { expect, it } from "vitest";

const server = await setUpTestServer();
const anonymous = createApiClient(server.url);
const company = await createTestCompany(server);
const { admin } = company;
const connection = await server.identityProvider.loadConnection();
await admin.call(ssoEndpoints.saveSettings, { body: connection });

const AUTHORIZATION_QUERY = buildAuthorizationQuery(company.code);

/** Returns the query that the app receives. */
function authorizeUser(form, providerQuery = {}) {
  const url = new URL(buildRequestPath(ssoEndpoints.authorize, { query: AUTHORIZATION_QUERY }), server.url);
  return followSsoRedirects(url, { form, providerQuery });
}

function exchangeCode({ code }, codeVerifier = CODE_VERIFIER) {
  return anonymous.send(ssoEndpoints.exchangeCode, { body: { code, codeVerifier } });
}

it("matches an invited user by verified email once, and by subject afterwards", async () => {
  const email = "lucia@test.example";
  const { id } = await admin.call(userEndpoints.invite, { body: { name: "Lucía", email, role: "dispatcher" } });
  const response = await authorizeUser({ email: "Lucia@test.example", subject: "lucia" });
  expect(response).toEqual({ code: expect.any(String), state: "app-state" });
  expect((await exchangeCode(response)).data.user.id).toBe(id);
  expect((await admin.call(userEndpoints.get, { params: { id } })).activatedAt).not.toBeNull();

  expect((await exchangeCode(await authorizeUser({ email: admin.user.email, subject: "lucia" }))).data.user.id).toBe(
    id,
  );
  expect(await authorizeUser({ email, subject: "successor" })).toMatchObject({ error: "SSO_USER_UNKNOWN" });
});

it("refuses an unverified address, a deactivated user and another company's user", async () => {
  const { user } = await addTestUser(company, { role: "dispatcher" });
  const pendingResponse = await authorizeUser({ email: user.email });
  await admin.call(userEndpoints.update, { params: { id: user.id }, body: { active: false } });
  expect(await exchangeCode(pendingResponse)).toMatchObject({ error: { code: "INVALID_LINK" } });

  const foreignUser = (await addTestUser(await createTestCompany(server), { role: "admin" })).user;
  for (const form of [{ email: admin.user.email, isVerified: "" }, { email: user.email }, { email: foreignUser.email }])
    expect(await authorizeUser(form)).toEqual({ error: "SSO_USER_UNKNOWN", state: "app-state" });
});

it.each([{ nonce: "other" }, { code_challenge: "c".repeat(43) }])(
  "refuses a response to a request with %j",
  async (query) => {
    expect(await authorizeUser({ email: admin.user.email }, query)).toEqual({
      error: "SSO_FAILED",
      state: "app-state",
    });
  },
);

it.each([
  ["use", async (response) => expect(await exchangeCode(response)).toMatchObject({ status: 200 })],
  [
    "a wrong verifier",
    async (response) => expect(await exchangeCode(response, "w".repeat(43))).toMatchObject({ status: 400 }),
  ],
  ["expiry", async () => server.clock.advanceTime(3 * MINUTE_MS)],
])("invalidates the one-time code after %s", async (_, invalidateCode) => {
  const response = await authorizeUser({ email: admin.user.email });
  await invalidateCode(response);
  expect(await exchangeCode(response)).toMatchObject({ error: { code: "INVALID_LINK" } });
});

it("refuses an unlisted return URL and an unknown state", async () => {
  const sendRequest = (endpoint, query) =>
    fetch(server.url + buildRequestPath(endpoint, { query }), { redirect: "manual" });
  const authorization = await sendRequest(ssoEndpoints.authorize, {
    ...AUTHORIZATION_QUERY,
    redirect_uri: `${server.url}/sso/other`,
  });
  expect(authorization.status).toBe(400);
  const callback = await sendRequest(ssoEndpoints.callback, { state: `${company.id}_unknown`, code: "code" });
  expect(callback.headers.get("Location")).toBe(`${server.url}/sso?error=SSO_FAILED&state=`);
});

it("validates the settings, never returns the secret, and reports ssoEnabled", async () => {
  const { issuer, clientId } = connection;
  for (const [body, code] of [
    [{ ...connection, issuer: server.url }, "ISSUER_NOT_ALLOWED"],
    [{ ...connection, issuer: `${issuer}/missing` }, "ISSUER_UNREACHABLE"],
    [{ issuer, clientId: "other" }, "REQUIRED"],
  ])
    expect((await admin.send(ssoEndpoints.saveSettings, { body })).error.details.fields).toMatchObject([{ code }]);
  expect((await admin.call(ssoEndpoints.saveSettings, { body: { issuer, clientId } })).connection).toEqual({
    issuer,
    clientId,
  });

  const getTenant = () => anonymous.call(authEndpoints.getTenant, { params: { code: company.code } });
  expect(await getTenant()).toMatchObject({ ssoEnabled: true });
  await admin.call(ssoEndpoints.removeSettings);
  expect(await getTenant()).toMatchObject({ ssoEnabled: false });
  expect(await authorizeUser({ email: admin.user.email })).toMatchObject({ error: "SSO_FAILED" });
});
