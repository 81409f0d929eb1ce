import { createTestCompany } from "@traslia/dev/testing/test-company";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { expect, it } from "vitest";

const { admin } = await createTestCompany(await setUpTestServer());

it("checks a partial update against the client's stored tax identity", async () => {
  const params = await admin.call(clientEndpoints.create, {
    body: { name: "Sunway GmbH", countryCode: "DE", taxId: "123 456 788" },
  });
  const sendUpdate = (body) => admin.send(clientEndpoints.update, { params, body });

  expect((await sendUpdate({ countryCode: "FR" })).error.details.fields).toMatchObject([{ field: "taxId" }]);
  expect((await sendUpdate({ countryCode: "XX" })).error.details.fields).toMatchObject([{ field: "countryCode" }]);
  expect((await sendUpdate({ language: "en" })).data).toMatchObject({ taxId: "DE123456788", language: "en" });
  expect((await sendUpdate({ name: "Stale", version: 1 })).error.code).toBe("VERSION_CONFLICT");
});
