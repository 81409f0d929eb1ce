import { loadDemoCompany } from "@traslia/dev/demo/load-demo-company";
import { DEMO_EMAILS } from "@traslia/dev/demo/demo-logins";
import { createApiClient } from "@traslia/dev/testing/api-client";
import { dumpCompany } from "@traslia/dev/testing/dump-company";
import { buildIdProbes } from "@traslia/dev/testing/id-probes";
import { signInTestUser } from "@traslia/dev/testing/test-company";
import { DEMO_INSTANT, setUpDemoServer } from "@traslia/dev/testing/vitest-demo";
import { allEndpoints } from "@traslia/shared/contract/all-endpoints";
import { hasPermission, ROLES } from "@traslia/shared/domain/permissions";
import { beforeEach, describe, expect, it } from "vitest";
import { createRoutes } from "./v1";

const { server, demoCompanyId: foreignCompanyId } = await setUpDemoServer();
beforeEach(() => server.clock.setTime(DEMO_INSTANT));

const ownCompanyId = await loadDemoCompany(server.dependencies, { code: "OWNCOMPANY", dayRange: 2 });
const ownRows = await dumpCompany(server, ownCompanyId);
const foreignRows = await dumpCompany(server, foreignCompanyId);
const foreignIds = new Set([
  foreignCompanyId,
  ...Object.values(foreignRows).flatMap((rows) => rows.map((row) => row.id)),
]);

const admin = await signInTestUser(server, "OWNCOMPANY", DEMO_EMAILS.admin);
const clientsByRole = {
  admin,
  dispatcher: await signInTestUser(server, "OWNCOMPANY", DEMO_EMAILS.dispatcher),
  driver: await signInTestUser(server, "OWNCOMPANY", DEMO_EMAILS.driver),
  partner: await signInTestUser(server, "OWNCOMPANY", DEMO_EMAILS.partner),
};

function findForeignIds(data) {
  return (JSON.stringify(data ?? null).match(/[\da-f-]{36}/g) ?? []).filter((id) => foreignIds.has(id));
}

it("binds exactly the endpoints of the contract", () => {
  const describeEndpoint = ({ method, path }) => `${method} ${path}`;
  const boundEndpoints = createRoutes(server.dependencies).map((route) => route.endpoint);
  expect(boundEndpoints.map(describeEndpoint).sort()).toEqual(allEndpoints.map(describeEndpoint).sort());
});

describe.each(allEndpoints.filter((endpoint) => endpoint.permission !== "public"))("$method $path", (endpoint) => {
  const allowedRoles = ROLES.filter((role) => hasPermission(role, endpoint.permission));
  const deniedRoles = ROLES.filter((role) => !allowedRoles.includes(role));
  const { ownRequest, probes } = buildIdProbes(endpoint, ownRows, foreignRows);

  it("returns 401 without a token", async () => {
    expect(await createApiClient(server.url).send(endpoint, ownRequest)).toMatchObject({ status: 401 });
  });

  it.each(deniedRoles)("returns 403 for role %s", async (role) => {
    expect(await clientsByRole[role].send(endpoint, ownRequest)).toMatchObject({ status: 403 });
  });

  it.each(probes.filter((probe) => probe.part !== "query"))(
    "returns 404 for another company's id in $part $field",
    async ({ request }) => {
      for (const role of allowedRoles) {
        const { status, error } = await clientsByRole[role].send(endpoint, request);
        expect(status, `${role}: ${error?.message}`).toBe(404);
      }
    },
  );

  it.each(endpoint.method === "GET" ? allowedRoles : [])(
    "returns no record of another company to role %s",
    async (role) => {
      for (const request of [ownRequest, ...probes.map((probe) => probe.request)]) {
        const { status, data, error } = await clientsByRole[role].send(endpoint, request);
        expect([200, 404, 409], error?.message).toContain(status);
        expect(findForeignIds(data)).toEqual([]);
      }
    },
  );
});

it("leaves the other company's rows unchanged and stores none of its ids", async () => {
  expect(await dumpCompany(server, foreignCompanyId)).toEqual(foreignRows);
  expect(findForeignIds(await dumpCompany(server, ownCompanyId))).toEqual([]);
});
