import { createApiClient } from "@traslia/dev/testing/api-client";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver, addTestService, advanceTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { authEndpoints } from "@traslia/shared/contract/auth";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { voucherEndpoints } from "@traslia/shared/contract/vouchers";
import { beforeEach, expect, it } from "vitest";

const server = await setUpTestServer();
const company = await createTestCompany(server);
const { admin } = company;
const driver = await addTestDriver(company);
beforeEach(() => server.clock.setTime("2027-08-07T08:00:00Z"));

async function addLinkedService(fields, language = "en") {
  const params = { id: (await addTestService(company, { durationMinutes: 60, ...fields })).id };
  return { params, ...(await admin.call(voucherEndpoints.getStatusLink, { params, query: { language } })) };
}

const readPage = async (url) => (await fetch(url)).text();

async function getStatusAt(url, instant) {
  server.clock.setTime(instant);
  return (await fetch(url)).status;
}

it("shows time, pickup and state, then the vehicle and the driver's first name, and nothing else", async () => {
  const { params, url } = await addLinkedService({
    ...driver.assignment,
    price: 98.76,
    notes: "VIP",
    officeNotes: "Late payer",
  });
  const bookedPage = await readPage(url);
  expect(bookedPage).toMatch(/Your transfer is booked.*12:00.*Saturday 7 August.*Aeropuerto de Málaga/s);
  expect(bookedPage).not.toContain("Nuria");

  await advanceTestService(driver, params.id, "started");
  const startedPage = await readPage(url);
  expect(startedPage).toMatch(/Your driver is on the way.*Nuria.*Mercedes Clase V.*\d{4}\sMBC/s);
  expect(startedPage).not.toMatch(/Campos|Becker|Miramar|98\.76|€|VIP|Late payer|\+4477/);
});

it("renders in Spanish and escapes typed text", async () => {
  const page = await readPage((await addLinkedService({ pickup: "<b>Bar & Co</b>" }, "es")).url);
  expect(page).toContain("Su traslado está reservado");
  expect(page).toContain("&lt;b&gt;Bar &amp; Co&lt;/b&gt;");
});

it("keeps one link across voucher downloads, and stores only its hash", async () => {
  const { params, url } = await addLinkedService();
  for (const language of ["es", "en"]) {
    const { bytes } = await admin.call(voucherEndpoints.getPdf, { params, query: { language } });
    expect(bytes.toString("latin1")).toContain(url.replace(/en$/, language));
  }
  expect((await fetch(url)).status).toBe(200);
  const { rows } = await server.dependencies.pool.query("select * from link_tokens where subject_id = $1", [params.id]);
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(/_(\w+)/.exec(url)[1]);
});

it("follows a postponed service, and expires a day after its planned end", async () => {
  const { params, url } = await addLinkedService();
  await admin.call(serviceEndpoints.update, { params, body: { start: "2027-09-20T16:30:00Z" } });
  expect(await getStatusAt(url, "2027-09-21T17:29:00Z")).toBe(200);
  expect(await readPage(url)).toContain("18:30");
  expect(await getStatusAt(url, "2027-09-21T17:31:00Z")).toBe(404);
});

it("expires two hours after the service closes", async () => {
  const { params, url } = await addLinkedService(driver.assignment);
  await advanceTestService(driver, params.id, "started");
  server.clock.setTime("2027-08-07T10:40:00Z");
  await driver.call(serviceEndpoints.performAction, {
    params,
    body: { type: "close", endKm: 1060, occurredAt: "2027-08-07T10:40:00Z" },
  });
  expect(await getStatusAt(url, "2027-08-07T12:39:00Z")).toBe(200);
  expect(await getStatusAt(url, "2027-08-07T12:41:00Z")).toBe(404);
});

it("says that a service is cancelled, and issues no voucher for it", async () => {
  const { params, url } = await addLinkedService();
  await admin.call(serviceEndpoints.cancel, { params, body: { reason: "Storm" } });
  expect(await readPage(url)).toContain("This transfer is cancelled");
  expect(await admin.send(voucherEndpoints.getPdf, { params })).toMatchObject({ status: 409 });
});

it("explains a damaged link, and does not take a status token as an invitation", async () => {
  const token = new URL((await addLinkedService()).url).searchParams.get("token");
  for (const query of ["", "token=x", `token=${token.slice(0, -1)}`, "token=a&token=b&language=fr"]) {
    const response = await fetch(`${server.url}/trip?${query}`);
    expect([response.status, await response.text()]).toEqual([404, expect.stringContaining("ya no está disponible")]);
  }
  const { error } = await createApiClient(server.url).send(authEndpoints.inspectInvitation, { body: { token } });
  expect(error.code).toBe("INVALID_LINK");
});
