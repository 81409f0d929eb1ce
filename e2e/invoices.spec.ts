import { createPkcs12File, getCompanyCredentials } from "@traslia/dev/certificates/test-certificates";
import { runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { addBillingClient, setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { addTestDriver, addTestService, advanceTestService } from "@traslia/dev/testing/test-records";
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

async function previewAndIssueInvoice(page, expectedNumber) {
  await pressButton(page, "Preview");
  await expect(page.getByRole("heading", { name: "Preview" })).toBeVisible();
  await pressButton(page, "Issue invoice");
  await expect(page.getByRole("heading", { name: expectedNumber })).toBeVisible();
}

test("acceptance check 9: the second invoice's prevHash is the first's hash, and its column adds up to its total", async ({
  openApp,
  company,
  server,
}) => {
  const { client } = await setUpInvoicing(company);
  const service = await addTestService(company, { price: 40.9091, clientId: client.id });
  const page = await openApp(`/services/${service.id}`, company.admin);
  await pressButton(page, "Issue invoice");
  await previewAndIssueInvoice(page, "F-000001");
  const firstHash = await page.getByTestId("hash").innerText();
  expect(firstHash).toMatch(/^[\da-f]{64}$/);

  await openUrl(page, `/services/${service.id}/edit`);
  expect((await downloadFile(page, "Reopen invoice")).fileName).toBe("F-000001.pdf");

  await openUrl(page, "/invoices");
  await pressButton(page, "New invoice");
  await fillFields(page, { Description: "Espera", VAT: "21", "Price excl. VAT": "14,50" });
  await pressButton(page, "Add line");
  await fillFields(page, { Description: "Traslado", Quantity: "3", "Price incl. VAT": "45" });
  await previewAndIssueInvoice(page, "FS-000001");
  await expect(page.getByTestId("prevHash")).toHaveText(firstHash);
  await expect(page.getByTestId("line-amount")).toHaveText(["€17.55", "€135.00"]);
  await expect(page.getByTestId("invoice-total")).toHaveText("€152.55");

  await pressButton(page, "Replace with a full invoice");
  await selectOption(page, "Client", client.name);
  await previewAndIssueInvoice(page, "F-000002");
  await pressButton(page, "Rectify invoice");
  await page.getByRole("radio", { name: "Partial" }).click();
  await selectOption(page, "Line to correct", "2. Traslado");
  await fillFields(page, { Reason: "Fueron dos traslados", Quantity: "2" });
  await previewAndIssueInvoice(page, "FR-000001");
  await expect(page.getByTestId("invoice-total").last()).toHaveText("-€45.00");
  await pressButton(page, /^F-000002/);
  await pressButton(page, "Rectify invoice");
  for (const name of ["Partial", "Total"]) await page.getByRole("radio", { name }).click();
  await fillFields(page, { Reason: "Viaje anulado" });
  await previewAndIssueInvoice(page, "FR-000002");
  await expect(page.getByTestId("invoice-total").last()).toHaveText("-€107.55");

  await openUrl(page, "/invoices/verification");
  await expect(page.getByText("The chain is intact")).toBeVisible();
  await server.dependencies.pool.query(
    `set local session_replication_role = replica; update invoices set total = 1 where prev_hash = '${firstHash}'`,
  );
  await pressButton(page, "Check again");
  await expect(page.getByText("Invoice FS-000001 was altered")).toBeVisible();
});

test("sets up VERI*FACTU, invoices the month, corrects the rejected record, then emails and collects the invoice", async ({
  openApp,
  company,
  server,
}) => {
  const client = await addBillingClient(company, {
    name: "Ana Ruiz",
    kind: "person",
    taxId: "12345678Z",
    email: "ana.ruiz@test.example",
  });
  const driver = await addTestDriver(company);
  const fields = { price: 100, clientId: client.id, start: "2027-07-20T10:00:00Z" };
  await advanceTestService(driver, (await addTestService(company, { ...fields, ...driver.assignment })).id, "closed");
  await addTestService(company, fields);
  server.aeat.registry.unknownTaxIds.add(client.taxId);

  const page = await openApp("/invoices", { ...company.admin, width: 390 });
  await pressButton(page, "Set up");
  await page.getByRole("radio", { name: "VERI*FACTU" }).click();
  await fillFields(page, { "Registered address": "Calle Larios 1, Málaga" });
  await pressButton(page, "Digital certificate");
  const buffer = Buffer.from(await createPkcs12File(getCompanyCredentials(), "secreto").arrayBuffer());
  await chooseFile(getButton(page, "Upload certificate"), {
    name: "empresa.p12",
    mimeType: "application/x-pkcs12",
    buffer,
  });
  await fillFields(page, { "File password": "secreto" });
  await pressButton(page, "Install");
  await expect(page.getByText("Installed certificate")).toBeVisible();
  await pressButton(page, "Back");
  await saveForm(page);

  await pressButton(page, "Invoice a period");
  await expect(getButton(page, /Not closed/)).toContainText("1 service");
  await pressButton(page, "Issue 1 invoice");
  await pressButton(page, "Issue");
  await expect(page.getByText("1 invoice issued for €110.00.")).toBeVisible();
  await pressButton(page, "Email 1 invoice");
  await expect(getButton(page, /^F-000001 · Ana Ruiz.* Sent$/)).toBeVisible();
  await expect(getButton(page, "Email 1 invoice")).toBeHidden();
  await pressButton(page, "Back");
  await pressButton(page, /^Ana Ruiz/);
  await expect(page.getByText(/error 1110/)).toBeVisible();

  await pressButton(page, "Correct record");
  await page.getByRole("checkbox").click();
  await pressButton(page, "Send correction");
  await expect(page.getByText("Not sent yet")).toBeVisible();
  server.clock.advanceTime(60_000);
  await runScheduledJobs(server, ["verifactu-pending"]);
  await expect(page.getByText("Accepted", { exact: true })).toBeVisible();

  await pressButton(page, "Send");
  await pressButton(page.getByRole("dialog"), "Send");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText(/^Emailed on/)).toBeVisible();
  expect(server.smtp.listMessages(client.email)).toHaveLength(2);
  await pressButton(page, "Record payment");
  await saveForm(page);
  await expect(page.getByText("Paid", { exact: true }).last()).toBeVisible();
});
