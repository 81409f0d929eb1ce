import { loadDemoCompany } from "@traslia/dev/demo/load-demo-company";
import { DEMO_COMPANY_CODE, DEMO_EMAILS } from "@traslia/dev/demo/demo-logins";
import { addTestUser, createTestCompany, signInTestUser } from "@traslia/dev/testing/test-company";
import { installTestCertificate, issueTestInvoice, setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { addTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { auditLogEndpoints } from "@traslia/shared/contract/audit-log";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { ssoEndpoints } from "@traslia/shared/contract/sso";
import { userEndpoints } from "@traslia/shared/contract/users";
import { expect, it } from "vitest";

const server = await setUpTestServer();

async function listEntries({ admin }, category) {
  return (await admin.call(auditLogEndpoints.list, { query: { category } })).items;
}

it("records changes to users with their author and the injected clock's time", async () => {
  server.clock.setTime("2027-08-07T08:00:00Z");
  const company = await createTestCompany(server);
  const params = { id: (await addTestUser(company, { role: "dispatcher", name: "Raúl" })).user.id };
  await company.admin.call(userEndpoints.update, { params, body: { role: "admin" } });
  await company.admin.call(userEndpoints.update, { params, body: { role: "admin" } });
  await company.admin.call(userEndpoints.revokeSessions, { params });

  expect(await listEntries(company, "users")).toMatchObject([
    { action: "revoke_sessions", subject: "Raúl", userName: "Ana Admin" },
    {
      userName: "Ana Admin",
      at: expect.stringContaining("2027-08-07T08"),
      changes: { role: { from: "dispatcher", to: "admin" } },
    },
    { userName: "Raúl", changes: { passwordHash: { from: false, to: true } } },
    { action: "create", subject: "Raúl" },
  ]);
});

it("records settings and certificates without their secrets", async () => {
  const company = await createTestCompany(server);
  await company.admin.call(companyEndpoints.update, { body: { defaultVat: 21 } });
  await company.admin.call(ssoEndpoints.saveSettings, { body: await server.identityProvider.loadConnection() });
  await company.admin.call(ssoEndpoints.removeSettings);
  await installTestCertificate(company);

  expect(await listEntries(company, "settings")).toMatchObject([
    { entity: "certificate", changes: { encryptedPrivateKey: { from: false, to: true } } },
    { entity: "sso", action: "delete", changes: { encryptedClientSecret: { from: true, to: false } } },
    { entity: "sso", action: "create", changes: { encryptedClientSecret: { from: false, to: true } } },
    { entity: "company", changes: { defaultVat: { from: 10, to: 21 } } },
  ]);
});

it("records prices, commission rates and invoices, and omits operational changes", async () => {
  const company = await setUpInvoicing(await createTestCompany(server));
  const { id, contractNumber } = await addTestService(company, { price: 50 });
  for (const body of [{ price: 60, notes: "Child seat" }, { pickup: "Nerja" }])
    await company.admin.call(serviceEndpoints.update, { params: { id }, body });
  await company.admin.call(agencyEndpoints.create, { body: { name: "Sol Travel", commissionRate: 12.5 } });
  const { fullNumber, total } = await issueTestInvoice(company);

  const entries = await listEntries(company, "money");
  expect(entries).toMatchObject([
    { subject: fullNumber, userName: "Ana Admin", changes: { total: { to: total } } },
    { subject: "Sol Travel", changes: { commissionRate: { to: 12.5 } } },
    { subject: contractNumber },
  ]);
  expect(entries[2].changes).toEqual({ price: { from: 50, to: 60 } });
});

it("names the demo company's payments, settlements, quotes, tariffs and pay terms", async () => {
  server.clock.setTime("2027-08-02T08:00:00Z");
  await loadDemoCompany(server.dependencies, { dayRange: 3 });
  const entries = await listEntries(
    { admin: await signInTestUser(server, DEMO_COMPANY_CODE, DEMO_EMAILS.admin) },
    "money",
  );
  expect([...new Set(entries.map(({ entity }) => entity))]).toEqual(
    expect.arrayContaining(["payments", "settlements", "quotes", "tariffs", "drivers"]),
  );
  expect(entries.filter(({ subject }) => !subject)).toEqual([]);
});
