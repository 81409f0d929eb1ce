import { addTestUser, createTestCompany } from "@traslia/dev/testing/test-company";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { allEndpoints } from "@traslia/shared/contract/all-endpoints";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { expect, it } from "vitest";

const server = await setUpTestServer({ RATE_LIMIT_PER_MINUTE: "20" });

it.each([
  ["malformed JSON", "/drivers", '{"name":', 400],
  ["an array body", "/drivers", "[]", 400],
  ["a body over 1 MB", "/drivers", JSON.stringify({ name: "x".repeat(1_100_000) }), 413],
  ["a malformed path", "/services/%E0%A4%A/cancel", "{}", 400],
  ["an unknown path", "/unknown", "{}", 404],
])("answers %s with an error envelope", async (_title, path, body, status) => {
  const { admin } = await createTestCompany(server);
  const headers = { Authorization: `Bearer ${admin.getAccessToken()}`, "Content-Type": "application/json" };
  const response = await fetch(`${server.url}/api/v1${path}`, { method: "POST", headers, body });

  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({
    success: false,
    error: { referenceId: expect.stringMatching(/^[\da-f-]{36}$/) },
  });
});

it("limits each user separately to RATE_LIMIT_PER_MINUTE", async () => {
  const company = await createTestCompany(server);
  const dispatcher = await addTestUser(company, { role: "dispatcher" });
  const results = await Promise.all(Array.from({ length: 22 }, () => dispatcher.send(companyEndpoints.get)));

  expect(results.filter(({ status }) => status === 429)).toHaveLength(2);
  expect((await company.admin.send(companyEndpoints.get)).status).toBe(200);
});

it("documents every endpoint in openapi.json", async () => {
  const { paths } = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(allEndpoints.length);
  expect(paths["/vehicles"].post.requestBody.content["application/json"].schema.required).toEqual([
    "plate",
    "model",
    "seats",
  ]);
});
