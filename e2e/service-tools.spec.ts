import { setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { addTestDriver, addTestService, advanceTestService, listTestServices } from "@traslia/dev/testing/test-records";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { fillFields, getField, pressButton, saveForm, selectOption } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openUrl } from "./support/open-url";

test("finds a service on another date, creates its return, repeats it and edits the series", async ({
  openApp,
  company,
}) => {
  await addTestService(company, { start: "2027-10-18T09:00:00+02:00", flightNumber: "FR2542", price: 50 });
  const page = await openApp("/agenda", company.admin);
  await pressButton(page, "Search services");
  await page.getByLabel("Search", { exact: true }).fill("fr 2542");
  await pressButton(page, /^18\/10\/2027/);

  await pressButton(page, "Create the return");
  await expect(getField(page, "Passenger name")).toHaveValue("Familia Becker");
  await fillFields(page, { Time: "19:00" });
  await saveForm(page);

  await openUrl(page, `/services/${(await listTestServices(company))[1].id}`);
  await pressButton(page, "Repeat");
  await fillFields(page, { Until: "1/11/2027" });
  await pressButton(page, "Create services");
  await expect(page.getByText("2 services created")).toBeVisible();
  await pressButton(page, "Edit");
  await page.getByRole("checkbox", { name: "Also apply to the following ones" }).click();
  await fillFields(page, { Time: "20:00" });
  await saveForm(page);

  const returnFields = { pickup: "Hotel Miramar, Marbella", flightNumber: null, price: 50 };
  const expectedStarts = ["2027-10-18T18:00:00.000Z", "2027-10-25T18:00:00.000Z", "2027-11-01T19:00:00.000Z"];
  expect((await listTestServices(company)).slice(1)).toMatchObject(
    expectedStarts.map((start) => ({ ...returnFields, start })),
  );
});

test("assigns a selection, delays its flight into a conflict, then invoices and cancels selections", async ({
  openApp,
  company,
}) => {
  await setUpInvoicing(company);
  const driver = await addTestDriver(company);
  const client = await company.admin.call(clientEndpoints.create, {
    body: { name: "Levante", taxId: "A12345674", address: "Colón 14" },
  });
  const billing = { clientId: client.id, price: 50 };
  const { id } = await addTestService(company, { ...billing, flightNumber: "FR2542" });
  const unselectedService = await addTestService(company, { ...billing, start: "2027-08-07T16:00:00+02:00" });
  await addTestService(company, { start: "2027-08-07T20:00:00+02:00" });

  const page = await openApp("/agenda/selection", company.admin);
  await expect(page.getByRole("checkbox", { name: /^12:00/ })).toBeVisible();
  await pressButton(page, "All");
  await pressButton(page, "Assign (3)");
  await selectOption(page, "Driver", "Nuria Campos");
  await pressButton(page, "Assign");
  await expect(page.getByText("3 services updated", { exact: true })).toBeVisible();

  await openUrl(page, "/agenda/flight-delay?flightNumber=FR2542");
  await fillFields(page, { Delay: "200" });
  await expect(page.getByText("The driver overlaps with their service at 16:00.")).toBeVisible();
  await pressButton(page, "Move and tell the drivers");
  await expect(page.getByText("1 service updated · 1 with warnings")).toBeVisible();

  for (const serviceId of [id, unselectedService.id]) await advanceTestService(driver, serviceId, "closed");
  await page.goto("/agenda/selection");
  await page.getByRole("checkbox", { name: /^20:00/ }).click();
  await pressButton(page, "Cancel (1)");
  await fillFields(page, { Reason: "Strike" });
  await pressButton(page, "Confirm cancellation");
  await page.getByRole("checkbox", { name: /^15:20/ }).click();
  await pressButton(page, "Invoice (1)");
  await pressButton(page, /^Issue/);
  await pressButton(page.getByRole("dialog", { name: /^Issue/ }), /^Issue/);

  await expect
    .poll(() => listTestServices(company))
    .toMatchObject([{ invoiceId: expect.any(String) }, { state: "closed", invoiceId: null }, { state: "cancelled" }]);
});
