import { DEMO_PASSWORD } from "@traslia/dev/demo/demo-logins";
import { createApiClient } from "@traslia/dev/testing/api-client";
import { runWithConcurrentUpdate } from "@traslia/dev/testing/concurrent-update";
import { readEmailedLink } from "@traslia/dev/testing/mail-links";
import { runDueJobs, runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { addTestUser, createTestCompany, signInTestUser } from "@traslia/dev/testing/test-company";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { accountEndpoints } from "@traslia/shared/contract/account";
import { authEndpoints } from "@traslia/shared/contract/auth";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { signupEndpoints } from "@traslia/shared/contract/signup";
import { userEndpoints } from "@traslia/shared/contract/users";
import { DAY_MS, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { expect, it } from "vitest";

const server = await setUpTestServer();
const anonymous = createApiClient(server.url);
const company = await createTestCompany(server);
const { admin, code: companyCode } = company;
const password = "a new password";
const invalidLink = { status: 400, error: { code: "INVALID_LINK" } };

const acceptReset = (token) => anonymous.send(authEndpoints.acceptPasswordReset, { body: { token, password } });
const requestReset = (email) => anonymous.send(authEndpoints.requestPasswordReset, { body: { companyCode, email } });
const readEmailedToken = async (email) => (await readEmailedLink(server, email)).searchParams.get("token");
const getSessionStatus = async (user) => (await user.send(companyEndpoints.get)).status;

it("emails an invitation, retries a failed delivery, and revokes earlier links on a resend", async () => {
  const email = "omar@test.example";
  const acceptInvitation = (token) => anonymous.send(authEndpoints.acceptInvitation, { body: { token, password } });
  server.smtp.mode = "fail";
  const { id } = await admin.call(userEndpoints.invite, {
    body: { name: "Omar", email, role: "dispatcher", language: "en", sendEmail: true },
  });
  await runDueJobs(server);
  server.smtp.mode = "accept";
  const firstToken = await readEmailedToken(email);
  expect(server.smtp.listMessages(email)).toMatchObject([
    { text: expect.stringContaining(`Company code: ${companyCode}`) },
  ]);

  const { invitation } = await admin.call(userEndpoints.renewInvitation, { params: { id }, body: { sendEmail: true } });
  const secondToken = await readEmailedToken(email);
  expect(await acceptInvitation(firstToken)).toMatchObject(invalidLink);
  expect(await acceptReset(secondToken)).toMatchObject(invalidLink);
  expect(await acceptInvitation(secondToken)).toMatchObject({ data: { user: { id } } });
  expect(await acceptInvitation(invitation.token)).toMatchObject(invalidLink);
});

it("resets a password once and revokes the user's sessions", async () => {
  const dispatcher = await addTestUser(company, { role: "dispatcher" });
  const { email } = dispatcher.user;
  await requestReset(email);
  const token = await readEmailedToken(email);
  expect(await getSessionStatus(dispatcher)).toBe(200);

  const results = await Promise.all([acceptReset(token), acceptReset(token)]);
  expect(results.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect(await getSessionStatus(dispatcher)).toBe(401);
  await expect(signInTestUser(server, companyCode, email)).rejects.toThrow("INVALID_CREDENTIALS");
  expect(await anonymous.send(authEndpoints.login, { body: { companyCode, email, password } })).toMatchObject({
    status: 200,
  });
});

it.each(["password_hash = 'changed'", "active = false"])(
  "refuses a sign-in during which %s commits",
  async (assignments) => {
    const { id, email } = (await addTestUser(company, { role: "dispatcher" })).user;
    const { status } = await runWithConcurrentUpdate(server, { table: "users", id, assignments }, () =>
      anonymous.send(authEndpoints.login, { body: { companyCode, email, password: DEMO_PASSWORD } }),
    );
    expect(status).toBe(401);
  },
);

it("answers and limits reset requests identically for active, deactivated and unknown addresses", async () => {
  const [active, deactivated] = await Promise.all([1, 2].map(() => addTestUser(company, { role: "dispatcher" })));
  await admin.call(userEndpoints.update, { params: { id: deactivated.user.id }, body: { active: false } });
  const emails = [active.user.email, deactivated.user.email, "unknown@test.example"];
  for (const email of emails) {
    for (let index = 0; index < 10; index += 1)
      expect(await requestReset(email)).toMatchObject({ status: 200, data: null });
    expect(await requestReset(email)).toMatchObject({ status: 429 });
  }
  await runDueJobs(server);
  expect(emails.map((email) => server.smtp.listMessages(email).length)).toEqual([10, 0, 0]);
});

it.each([
  ["expiry", async () => server.clock.advanceTime(121 * MINUTE_MS)],
  ["a newer link", (params) => admin.call(userEndpoints.issueResetLink, { params })],
  ["an email change", (params) => admin.call(userEndpoints.update, { params, body: { email: "new@test.example" } })],
])("invalidates an admin's reset link after %s", async (_, invalidateLink) => {
  const { user } = await addTestUser(company, { role: "dispatcher" });
  const { token } = await admin.call(userEndpoints.issueResetLink, { params: { id: user.id } });
  expect(await anonymous.call(authEndpoints.inspectPasswordReset, { body: { token } })).toMatchObject({
    email: user.email,
  });
  await invalidateLink({ id: user.id });
  expect(await acceptReset(token)).toMatchObject(invalidLink);
});

it("keeps only the current session after a password change, and none after signing out everywhere", async () => {
  const laptop = await addTestUser(company, { role: "dispatcher" });
  const phone = await signInTestUser(server, companyCode, laptop.user.email);
  const { error } = await laptop.send(accountEndpoints.changePassword, {
    body: { currentPassword: "wrong", password },
  });
  expect(error.details.fields).toMatchObject([{ field: "currentPassword", code: "WRONG_PASSWORD" }]);

  await laptop.call(accountEndpoints.changePassword, { body: { currentPassword: DEMO_PASSWORD, password } });
  expect([await getSessionStatus(laptop), await getSessionStatus(phone)]).toEqual([200, 401]);
  await admin.call(userEndpoints.revokeSessions, { params: { id: laptop.user.id } });
  expect(await getSessionStatus(laptop)).toBe(401);
});

it("signs up a company with an unused code, only while SIGNUP_ENABLED is on", async () => {
  const body = {
    name: "Taxis Sur",
    taxId: "B12345674",
    adminName: "Eva",
    adminEmail: "eva@test.example",
    adminPassword: password,
  };
  const signUp = (code) => anonymous.send(signupEndpoints.create, { body: { ...body, code } });
  server.dependencies.config.isSignupEnabled = false;
  expect(await signUp("taxissur")).toMatchObject({ status: 403, error: { code: "SIGNUP_DISABLED" } });
  server.dependencies.config.isSignupEnabled = true;
  expect((await signUp(companyCode)).error.details.fields).toMatchObject([{ field: "code", code: "DUPLICATE" }]);
  expect((await signUp("taxissur")).data.user).toMatchObject({ role: "admin", company: { code: "TAXISSUR" } });
});

it("deletes expired sessions, tokens and request ids, and keeps current ones", async () => {
  const otherCompany = await createTestCompany(server);
  const inviteUser = (user, email) =>
    user.call(userEndpoints.invite, { body: { id: crypto.randomUUID(), name: "Eva", email, role: "admin" } });
  await inviteUser(otherCompany.admin, "first@test.example");
  server.clock.advanceTime(181 * DAY_MS);
  const currentAdmin = await signInTestUser(server, otherCompany.code, otherCompany.admin.user.email);
  await inviteUser(currentAdmin, "second@test.example");

  await runScheduledJobs(server, ["delete-expired-records"]);
  for (const tableName of ["sessions", "refresh_tokens", "link_tokens", "processed_requests"]) {
    const { rowCount } = await server.dependencies.pool.query(`select from ${tableName} where company_id = $1`, [
      otherCompany.id,
    ]);
    expect(rowCount, tableName).toBe(1);
  }
  expect(await getSessionStatus(currentAdmin)).toBe(200);
});
