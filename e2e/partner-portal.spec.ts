import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import { addClosedTestService } from "@traslia/dev/testing/finance-records";
import { disconnectPage } from "@traslia/dev/testing/offline-page";
import { runDueJobs } from "@traslia/dev/testing/run-jobs";
import { issueTestInvoice, setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { addTestDriver, advanceTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { addAcceptedTestRequest, addTestPartner } from "@traslia/dev/testing/test-requests";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import { expectAccessible } from "./support/accessibility";
import { downloadFile, fillFields, getField, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openUrl } from "./support/open-url";

const TRIP_FIELDS = {
  "Pickup time": "1630",
  Pickup: "Hotel Miramar, Marbella",
  "Drop-off": "Aeropuerto de Málaga (AGP)",
  Name: "Ingrid Solberg",
};

const getMenuItem = (page, name) => page.getByRole("navigation").getByText(name, { exact: true });
const expectText = (page, text) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true }).last()).toBeVisible();

test("acceptance check 10: an invited partner with a 10% rate sees 10 € for a closed 100 € service", async ({
  openApp,
  company,
  server,
}) => {
  const { admin } = company;
  const agency = await admin.call(agencyEndpoints.create, { body: { name: "Hotel Miramar", commissionRate: 10 } });
  const driver = await addTestDriver(company);
  const office = await openApp(`/agencies/${agency.id}`, admin);
  await pressButton(office, /^Invite to the portal/);
  await expect(office.getByRole("checkbox", { name: "Send the invitation by email" })).toBeChecked();
  await fillFields(office, { Name: "Elena Prieto", Email: "elena@miramar.example" });
  await pressButton(office, /invitation/);

  await expectText(office, /\/invitation\?/);
  await runDueJobs(server);
  const [invitation] = server.smtp.listMessages("elena@miramar.example");
  const portal = await openApp(/http\S+/.exec(invitation.text)[0], { width: PHONE_WIDTH });
  await openUrl(office, "/requests");
  await fillFields(portal, { Password: "concierge-2027" });
  await portal.keyboard.press("Enter");
  await expect(portal.getByRole("navigation")).toHaveText(/Request.*Transfers.*Commissions.*Invoices.*More/);
  await fillFields(portal, {
    ...TRIP_FIELDS,
    Passengers: "3",
    Phone: "+44 7700 900101",
    Flight: "dy 1803",
    Reference: "Room 204",
    Notes: "Golf bags",
  });
  await expectAccessible(portal);
  await pressButton(portal, "Send request");
  await expectText(portal, "Pending");

  await expectText(office, "New request");
  await expect(office.getByRole("navigation")).toHaveText(/Requests1/);
  await office.getByText("Ingrid Solberg · 3 pax · DY1803").click();
  await pressButton(office, "Accept");
  await fillFields(office, { "Price excl. VAT": "100" });
  await pressButton(office, "Accept request");
  await expectText(portal, "€110.00 (€100.00 excl. VAT)");
  await runDueJobs(server);
  expect(server.smtp.listMessages("elena@miramar.example").at(-1).subject).toContain("Request accepted");

  await pressButton(portal, "Voucher and link for the passenger");
  expect((await downloadFile(portal, "Voucher as PDF")).fileName).toMatch(/\.pdf$/);
  const passenger = await openApp(await portal.getByText(/\/trip\?/).innerText(), { width: PHONE_WIDTH });
  await expectText(passenger, "Your transfer is booked");

  const [service] = (await admin.call(serviceEndpoints.list, { query: {} })).items;
  await admin.call(serviceEndpoints.update, { params: { id: service.id }, body: driver.assignment });
  await advanceTestService(driver, service.id, "started");
  await expectText(portal, "Driver on the way");
  await expectText(portal, "Nuria Campos");
  await expectText(portal, /^\d{4}\sMBC · Mercedes/);
  await expectAccessible(portal);
  await passenger.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expectText(passenger, "Your driver is on the way");
  await expectText(passenger, "Nuria");
  await expectAccessible(passenger);

  await sendDriverAction(driver, service.id, { type: "close", endKm: 1060 });
  await expectText(portal, "Completed");
  await pressButton(portal, "Back");
  await expect(getField(portal, "Name")).toHaveValue("");
  await getMenuItem(portal, "Commissions").click();
  await expectText(portal, /Room 204 · 10\s%\s×\s€100.00/);
  await expect(portal.getByText("€10.00", { exact: true })).toHaveCount(2);
  expect((await downloadFile(portal, /Export/)).fileName).toMatch(/\.xlsx$/);
  await getMenuItem(portal, "Request").click();
  await expect(getField(portal, "Name")).toHaveValue("");
});

test("a partner books a return, edits, withdraws and amends, and the office decides", async ({ openApp, company }) => {
  const partner = await addTestPartner(company);
  const accepted = await addAcceptedTestRequest(company, partner, { passengerName: "Hanna Vogel" });
  const portal = await openApp("/", { ...partner, width: PHONE_WIDTH });
  const office = await openApp("/requests", { ...company.admin, width: PHONE_WIDTH });

  await fillFields(portal, TRIP_FIELDS);
  await getMenuItem(portal, "Transfers").click();
  await expectText(portal, "Hanna Vogel · 2 pax");
  await getMenuItem(portal, "Request").click();
  await expect(getField(portal, "Name")).toHaveValue("Ingrid Solberg");
  for (const name of ["Add a return", "Remove the return", "Add a return"]) await pressButton(portal, name);
  await fillFields(portal, { "Return date": "06/08/2027", "Return time": "9:00" });
  await pressButton(portal, "Send request");
  await expectText(portal, "The return must be after the outbound trip.");
  await fillFields(portal, { "Return date": "14/08/2027" });
  await pressButton(portal, "Send request");
  await pressButton(portal, "Edit");
  await fillFields(portal, { Passengers: "12" });
  await pressButton(portal, "Save");

  await pressButton(office, /12 pax/);
  await pressButton(office, "Decline");
  await fillFields(office, { Reason: "No minibus" });
  await pressButton(office, "Decline request");
  await expectText(portal, "Request declined: No minibus");
  for (const name of ["See the return", "Withdraw", "Withdraw request"]) await pressButton(portal, name);
  await expectText(portal, "Withdrawn");

  await Promise.all([portal, office].map((page) => openUrl(page, `/requests/${accepted.id}`)));
  await pressButton(portal, "Ask for a change");
  await fillFields(portal, { "Pickup time": "18:15" });
  await pressButton(portal, "Send the change");
  await expectText(office, "07/08/2027 12:00 → 07/08/2027 18:15");
  await pressButton(office, "Accept");
  await pressButton(office, "Accept the change");
  await expectText(portal, "Today · 18:15");

  await pressButton(portal, "Ask to cancel");
  await pressButton(portal.getByRole("dialog"), "Ask to cancel");
  await pressButton(office, "Accept");
  await fillFields(office, { "Fee excl. VAT": "20" });
  await pressButton(office, "Accept the cancellation");
  await expectText(portal, "Cancelled");
  await expectText(portal, "€22.00 (€20.00 excl. VAT)");
});

test("a partner reads the agency's invoices and settlements, and its transfers offline", async ({
  openApp,
  company,
}) => {
  const partner = await addTestPartner(company);
  const { agencyId } = partner.user;
  const service = await addClosedTestService(company, await addTestDriver(company), { agencyId, price: 100 });
  const invoice = await issueTestInvoice(await setUpInvoicing(company), { serviceIds: [service.id] });
  const settlement = await company.admin.call(settlementEndpoints.issue, {
    body: { partyType: "agency", partyId: agencyId, from: "2027-08-01", to: "2027-08-07" },
  });
  await addAcceptedTestRequest(company, partner);
  const page = await openApp("/requests", { ...partner, hasServiceWorker: true });
  const refusedUrls = [];
  page.on("response", (response) => response.status() === 403 && refusedUrls.push(response.url()));
  await expectText(page, "Ingrid Solberg · 2 pax");

  for (const [menuItem, number] of [
    ["Invoices", invoice.fullNumber],
    ["Settlements", settlement.number],
  ]) {
    await getMenuItem(page, menuItem).click();
    await page.getByText(number).click();
    expect((await downloadFile(page, /PDF/)).fileName).toMatch(/\.pdf$/);
    await page.goBack();
  }
  expect(refusedUrls).toEqual([]);

  await disconnectPage(page);
  await page.goto("/requests");
  await expectText(page, "Ingrid Solberg · 2 pax");
  await expectText(page, /^Offline · data from/);
});
