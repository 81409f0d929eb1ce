import { createApiClient } from "@traslia/dev/testing/api-client";
import { addTestUser, createTestCompany } from "@traslia/dev/testing/test-company";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { authEndpoints } from "@traslia/shared/contract/auth";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { userEndpoints } from "@traslia/shared/contract/users";
import { DAY_MS } from "@traslia/shared/domain/time/clock";
import { beforeEach, expect, it } from "vitest";

const server = await setUpTestServer();
const dispatcherFields = { name: "Raúl", email: "raul@test.example", role: "dispatcher" };
let company;

beforeEach(async () => {
  company = await createTestCompany(server);
});

const sendInvitation = (fields) =>
  company.admin.send(userEndpoints.invite, { body: { ...dispatcherFields, ...fields } });

function acceptInvitation({ invitation }) {
  return createApiClient(server.url).send(authEndpoints.acceptInvitation, {
    body: { token: invitation.token, password: "a long password" },
  });
}

it("accepts an invitation exactly once under concurrency", async () => {
  const { data: user } = await sendInvitation();
  const results = await Promise.all([acceptInvitation(user), acceptInvitation(user)]);
  expect(results.map(({ status }) => status).sort()).toEqual([200, 400]);
});

it("rejects an invitation after 7 days and accepts its renewal", async () => {
  const { data: user } = await sendInvitation();
  server.clock.advanceTime(7 * DAY_MS);
  expect((await acceptInvitation(user)).error.code).toBe("INVALID_LINK");

  const renewedUser = await company.admin.call(userEndpoints.renewInvitation, { params: { id: user.id } });
  expect((await acceptInvitation(renewedUser)).data.user).toMatchObject(dispatcherFields);
});

it("issues no invitation for a user who has a password", async () => {
  const result = await company.admin.send(userEndpoints.renewInvitation, { params: { id: company.admin.user.id } });
  expect(result.status).toBe(409);
});

it.each([
  [{ email: "ADMIN@test.example" }, 409, "email"],
  [{ role: "driver" }, 400, "driverId"],
  [{ role: "partner" }, 400, "agencyId"],
])("rejects an invitation with %o as %i on %s", async (fields, status, field) => {
  expect(await sendInvitation(fields)).toMatchObject({ status, error: { details: { fields: [{ field }] } } });
});

it("applies deactivation to the user's next request", async () => {
  const dispatcher = await addTestUser(company, { role: "dispatcher" });
  await company.admin.call(userEndpoints.update, { params: { id: dispatcher.user.id }, body: { active: false } });
  expect((await dispatcher.send(companyEndpoints.get)).status).toBe(401);
});

it.each([{ active: false }, { role: "dispatcher" }])("refuses %o until another admin can sign in", async (body) => {
  const request = { params: { id: company.admin.user.id }, body };
  const { data: invitedAdmin } = await sendInvitation({ role: "admin" });
  expect((await company.admin.send(userEndpoints.update, request)).error.code).toBe("LAST_ADMIN");

  await acceptInvitation(invitedAdmin);
  expect(await company.admin.call(userEndpoints.update, request)).toMatchObject(body);
});

it("revokes the sessions of an admin who becomes a dispatcher", async () => {
  const otherAdmin = await addTestUser(company, { role: "admin" });
  await company.admin.call(userEndpoints.update, { params: otherAdmin.user, body: { role: "dispatcher" } });
  expect((await otherAdmin.send(userEndpoints.list)).status).toBe(401);
});
