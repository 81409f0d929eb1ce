import { addTestUser, createTestCompany } from "@traslia/dev/testing/test-company";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { errorLogEndpoints } from "@traslia/shared/contract/error-logs";
import { expect, it } from "vitest";

const server = await setUpTestServer();
const body = { id: "3fa85f64-5717-4562-b3fc-2c963f66afa6", screen: "Agenda", message: "TypeError" };

it.each(["3FA8-5F64", "3fa85f64", body.id])(
  "stores a repeated entry once and finds it by reference %s",
  async (reference) => {
    const { admin } = await createTestCompany(server);
    for (const entry of [body, body, { ...body, id: undefined }])
      await admin.call(errorLogEndpoints.create, { body: entry });

    expect((await admin.call(errorLogEndpoints.list)).items).toHaveLength(2);
    expect((await admin.call(errorLogEndpoints.list, { query: { reference } })).items).toMatchObject([
      { ...body, userName: "Ana Admin" },
    ]);
  },
);

it("does not return another user's entry for a repeated id", async () => {
  const company = await createTestCompany(server);
  const dispatcher = await addTestUser(company, { role: "dispatcher" });
  await company.admin.call(errorLogEndpoints.create, { body });
  expect((await dispatcher.send(errorLogEndpoints.create, { body })).status).toBe(404);
});
