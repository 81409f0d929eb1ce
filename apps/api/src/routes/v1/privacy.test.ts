import { DEMO_COMPANY_CODE, DEMO_EMAILS } from "@traslia/dev/demo/demo-logins";
import { addClosedTestService } from "@traslia/dev/testing/finance-records";
import { runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { findTablesContaining } from "@traslia/dev/testing/search-database";
import { createTestCompany, signInTestUser } from "@traslia/dev/testing/test-company";
import { addTestDriver, addTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { setUpDemoServer } from "@traslia/dev/testing/vitest-demo";
import { actionReviewEndpoints } from "@traslia/shared/contract/action-reviews";
import { documentEndpoints } from "@traslia/shared/contract/documents";
import { privacyEndpoints } from "@traslia/shared/contract/privacy";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { ssoEndpoints } from "@traslia/shared/contract/sso";
import { userEndpoints } from "@traslia/shared/contract/users";
import { strFromU8, unzipSync } from "fflate";
import { expect, it } from "vitest";

const { server, demoCompanyId } = await setUpDemoServer();
const { pool } = server.dependencies;
const [demoAdmin, demoDriver] = await Promise.all(
  [DEMO_EMAILS.admin, DEMO_EMAILS.driver].map((email) => signInTestUser(server, DEMO_COMPANY_CODE, email)),
);
const company = await createTestCompany(server);

function readArchive(bytes) {
  const entries = unzipSync(new Uint8Array(bytes));
  const tablePaths = Object.keys(entries).filter((path) => path.endsWith(".jsonl"));
  const readRows = (path) =>
    strFromU8(entries[path])
      .split("\n")
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  return {
    entries,
    tables: Object.fromEntries(tablePaths.map((path) => [path.replace(".jsonl", ""), readRows(path)])),
  };
}

it("streams every row and file of the company once, without secrets or another company's data", async () => {
  await demoAdmin.call(ssoEndpoints.saveSettings, { body: await server.identityProvider.loadConnection() });
  await pool.query(
    "insert into processed_requests (company_id, received_at) select $1, now() from generate_series(1, 1200)",
    [demoCompanyId],
  );
  const { url } = await demoAdmin.call(privacyEndpoints.createExportLink);
  const response = await fetch(url);
  expect(response.headers.get("Transfer-Encoding")).toBe("chunked");
  const { entries, tables } = readArchive(await response.arrayBuffer());

  const { rows: storedTables } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  expect(Object.keys(tables).sort()).toEqual(storedTables.map(({ tablename }) => tablename).sort());
  for (const name of ["services", "users", "invoices", "processed_requests"])
    expect(tables[name]).toHaveLength(
      (await pool.query(`select from ${name} where company_id = $1`, [demoCompanyId])).rowCount,
    );
  const [pdf] = (await pool.query("select id, bytes from invoice_pdfs limit 1")).rows;
  expect(pdf.bytes.equals(entries[`invoice_pdfs/${pdf.id}-document.pdf`])).toBe(true);

  const { rows: secrets } = await pool.query(`
    select password_hash as value from users where password_hash is not null union select token_hash from refresh_tokens
    union select encrypted_private_key from certificates union select encrypted_client_secret from sso_connections`);
  const text = JSON.stringify(tables);
  expect([company.id, ...secrets.map(({ value }) => value)].filter((value) => text.includes(value))).toEqual([]);
  expect((await fetch(url)).status).toBe(400);
});

it("exports one driver's data without passengers, prices or colleagues", async () => {
  const { id, driverId, email } = demoDriver.user;
  const { tables } = readArchive((await demoAdmin.call(privacyEndpoints.exportUser, { params: { id } })).bytes);
  expect(tables).toMatchObject({ users: [{ email }], drivers: [{ id: driverId }] });
  expect(new Set(tables.documents.map((document) => document.owner_id))).toEqual(new Set([driverId]));
  expect(tables.services[0]).toHaveProperty("contract_number");
  expect(JSON.stringify(tables)).not.toMatch(/"(passengers|price|search_text|password_hash)"/);
});

it("erases a deactivated driver, except from route sheets until their retention ends", async () => {
  const { admin } = company;
  const driver = await addTestDriver(company, "Zoe Quintana");
  const params = { id: driver.user.id };
  const pattern = `quintana|${driver.user.email}|LIC-7788`;
  const eraseDriver = () => admin.send(privacyEndpoints.eraseUser, { params });
  await admin.call(documentEndpoints.create, {
    body: { ownerType: "driver", ownerId: driver.user.driverId, type: "cap", number: "LIC-7788", expiry: "2040-01-01" },
  });
  await addClosedTestService(company, driver, { price: 50 });
  const openService = await addTestService(company, driver.assignment);
  const reviewedService = await addTestService(company, driver.assignment);
  const refusedAction = { id: crypto.randomUUID(), type: "close", endKm: 1060 };
  await sendDriverAction(driver, reviewedService.id, refusedAction);
  await admin.call(actionReviewEndpoints.apply, { body: { actionReviewIds: [refusedAction.id] } });

  expect(await eraseDriver()).toMatchObject({ error: { code: "INVALID_TRANSITION" } });
  await admin.call(userEndpoints.update, { params, body: { active: false } });
  expect(await eraseDriver()).toMatchObject({ error: { code: "ERASURE_BLOCKED" } });
  await admin.call(serviceEndpoints.update, { params: { id: openService.id }, body: { driverId: null } });
  expect(await eraseDriver()).toMatchObject({ status: 200 });

  expect(await findTablesContaining(company, pattern)).toEqual(["services"]);
  expect((await admin.call(userEndpoints.list)).items).toMatchObject([{ id: admin.user.id }]);
  expect(await admin.send(userEndpoints.update, { params, body: { active: true } })).toMatchObject({ status: 409 });
  server.clock.setTime("2028-09-01T08:00:00Z");
  await runScheduledJobs(server, ["enforce-retention"]);
  expect(await findTablesContaining(company, pattern)).toEqual([]);
});
