import { drawDemoLogo } from "@traslia/dev/demo/demo-logo";
import { addClosedTestService, readExportedRows } from "@traslia/dev/testing/finance-records";
import { addTestDriver } from "@traslia/dev/testing/test-records";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { quoteEndpoints } from "@traslia/shared/contract/quotes";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { expectAccessible } from "./support/accessibility";
import {
  chooseFile,
  downloadFile,
  fillFields,
  getButton,
  pressButton,
  saveForm,
  selectOption,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openUrl } from "./support/open-url";

test("acceptance check 8: an accepted quote creates a draft service linked to it", async ({
  openApp,
  company,
  server,
}) => {
  const { admin } = company;
  const page = await openApp("/settings/company", admin);
  const logoButtons = page.getByRole("group", { name: "Logo" }).getByRole("button");
  await chooseFile(logoButtons, { name: "logo.png", mimeType: "image/png", buffer: await drawDemoLogo() });
  await expect(logoButtons).toHaveCount(2);
  await saveForm(page);

  await openUrl(page, "/quotes");
  await pressButton(page, "New quote");
  await fillFields(page, { Date: "20/08/2027", Time: "09:30", Pickup: "Puerto", "Drop-off": "Ronda" });
  await pressButton(page, "Add client");
  await selectOption(page, "Country", "Austria");
  await fillFields(page, { Name: "Alpen Reisen", "Document number": "U13585628", Email: "alpen@test.example" });
  await pressButton(page, "Save");
  await expect(page.getByText("This value is not valid.")).toBeVisible();
  await fillFields(page, { "Document number": "U13585627" });
  await pressButton(page, "Save");
  await expect(getButton(page, "Client: Alpen Reisen")).toBeVisible();

  await pressButton(page, "Add agency");
  await fillFields(page, { Name: "Alpen Desk", Commission: "12,5" });
  await selectOption(page, "Bill to", "Alpen Reisen");
  await pressButton(page, "Save");
  await expect(getButton(page, "Agency: Alpen Desk")).toBeVisible();
  await fillFields(page, { "Price incl. VAT": "165" });
  await saveForm(page);

  await pressButton(page, "Send");
  await pressButton(page.getByRole("dialog", { name: "Send by email" }), "Send");
  await expect(page.getByText("Sent to alpen@test.example")).toBeVisible();
  expect(server.smtp.listMessages("alpen@test.example")).toHaveLength(1);
  expect((await downloadFile(page, "View PDF")).bytes.includes("/Subtype /Image")).toBe(true);

  await pressButton(page, "Accept and create service");
  await pressButton(page, "View service");
  await expect(getButton(page, /Quote · P-2027-00001/)).toBeVisible();

  const [quote] = (await admin.call(quoteEndpoints.list)).items;
  const { clientId, agencyId } = quote;
  expect((await admin.call(serviceEndpoints.list)).items).toMatchObject([
    { id: quote.serviceId, quoteId: quote.id, state: "draft", price: 150, clientId, agencyId },
  ]);
  expect((await admin.call(clientEndpoints.list)).items).toMatchObject([
    { id: clientId, countryCode: "AT", taxId: "ATU13585627" },
  ]);
  expect((await admin.call(agencyEndpoints.list)).items).toMatchObject([
    { id: agencyId, commissionRate: 12.5, billingClientId: clientId },
  ]);
});

test("the office settles a month and reads its report, and the driver sees their settlement", async ({
  openApp,
  company,
}) => {
  const driver = await addTestDriver(company);
  const agency = await company.admin.call(agencyEndpoints.create, { body: { name: "Sunway", commissionRate: 10 } });
  const start = "2027-07-20T10:00:00Z";
  await addClosedTestService(company, driver, { start, price: 200, agencyId: agency.id });
  await addClosedTestService(company, driver, { start, price: 50, paymentMethod: "cash", collectedAmount: 55 });

  const page = await openApp(`/drivers/${driver.assignment.driverId}/edit`, company.admin);
  await page.getByRole("radio", { name: "Percentage" }).click();
  await fillFields(page, { "Percentage of the price excl. VAT": "40" });
  await saveForm(page);

  await openUrl(page, "/settlements");
  await pressButton(page, "Settle");
  await pressButton(page, /Nuria Campos.*€45\.00/);
  await expect(page.getByText("40 % × €200.00")).toBeVisible();
  await pressButton(page, "Issue settlement");
  await pressButton(page, "Mark as paid");
  await saveForm(page);
  await expect(page.getByText("Paid on 07/08/2027")).toBeVisible();

  await pressButton(page, "Close");
  await expect(page.getByText("Nothing to settle")).toBeVisible();
  await page.getByRole("radio", { name: "Agencies" }).click();
  await pressButton(page, "Issue settlement");
  await pressButton(page, /L-2027-00002.*Sunway.*€20\.00/);
  await pressButton(page, "Void");
  await fillFields(page, { Reason: "Wrong month" });
  await pressButton(page, "Void settlement");
  await expect(page.getByText("Voided: Wrong month")).toBeVisible();

  await pressButton(page, "Close");
  await pressButton(page, "Commissions");
  await pressButton(page, "Previous month");
  await expect(page.getByText("10 % × €200.00")).toBeVisible();

  await openUrl(page, "/reports");
  await expect(page.getByRole("listitem", { name: "July 2027: Revenue €250.00" })).toBeVisible();
  await expectAccessible(page, "[role=main]");
  await page.getByRole("radio", { name: "By agency" }).click();
  await expect(page.getByRole("listitem", { name: "Sunway: Revenue €200.00" })).toBeVisible();
  const [firstRow] = await readExportedRows(await downloadFile(page, "Export to Excel"));
  expect(firstRow).toMatchObject({ Agency: "Sunway", "Revenue before tax": 200, Km: 60 });

  const driverPage = await openApp("/more", { ...driver, width: 390 });
  await driverPage.getByText("Settlements").click();
  await pressButton(driverPage, /L-2027-00001.*€45\.00/);
  await expect(driverPage.getByText("40 % × €200.00")).toBeVisible();
  expect((await downloadFile(driverPage, "PDF")).bytes.subarray(0, 5).toString()).toBe("%PDF-");
});
