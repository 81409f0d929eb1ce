import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import { addTestDriver, addTestService, listTestServices } from "@traslia/dev/testing/test-records";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { chooseFile, fillFields, getButton, pressButton, saveForm } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openUrl } from "./support/open-url";

const BOOKING_LIST = `Ref;Fecha;Hora;Pasajero;Pax;Origen;Destino
A1;07/08/2027;12:00;Ana Gil;2;AGP;Nerja
A2;07/08/2027;12:10;Luis Paz;3;AGP;Marbella
A3;07/08/2027;16:00;Eva Sanz;2;Marbella;AGP
A4;07/08/2027;16:10;Owen Clarke;4;Nerja;AGP
A5;07/08/2027;20:00;Coro de Leeds;20;AGP;Ronda`;

async function listStates(company) {
  return (await listTestServices(company)).map(({ state }) => state);
}

test("goes from an agency's file to an applied plan to the driver's Today", async ({ openApp, company }) => {
  const drivers = [await addTestDriver(company), await addTestDriver(company, "Omar Benali")];
  const page = await openApp("/agenda", { ...company.admin, width: 1440 });
  await pressButton(page, "Import");
  await chooseFile(getButton(page, "Choose file"), {
    name: "sunway.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(BOOKING_LIST),
  });
  await pressButton(page, "Import 5 rows");

  await pressButton(page, "Plan day");
  const planner = page.getByRole("dialog", { name: "Plan day" });
  await expect(planner.getByRole("group").getByRole("button", { name: /Proposed$/ })).toHaveCount(4);
  await expect(planner.getByText("20 pax · No vehicle has that many seats")).toBeVisible();
  expect(await listStates(company)).toEqual(Array(5).fill("draft"));

  const nerjaRow = planner.getByRole("group").filter({ hasText: "AGP → Nerja" });
  await expect(nerjaRow).toContainText("Nerja → AGP");
  const driverName = await nerjaRow.getAttribute("aria-label");
  await pressButton(page, "Apply plan");
  await expect(page.getByText("Plan applied: 4 services assigned")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "4 assigned" })).toBeVisible();

  const driverPage = await openApp("/", {
    ...drivers.find(({ user }) => user.name === driverName),
    width: PHONE_WIDTH,
  });
  await expect(driverPage.getByText("Ana Gil")).toBeVisible();
  await expect(driverPage.getByText("16:10")).toBeVisible();
  await expect(driverPage.getByText("Marbella")).toBeHidden();
});

test("on a phone, counts the depot, notices a change, replans, applies and undoes", async ({ openApp, company }) => {
  await addTestDriver(company);
  const service = await addTestService(company);
  const page = await openApp("/settings/dispatch", { ...company.admin, width: PHONE_WIDTH });
  await fillFields(page, { Depot: "Nave 7" });
  await pressButton(page, "Save");
  await expect(page.getByText("This address is not recognised. Add its town.")).toBeVisible();
  await fillFields(page, { Depot: "AGP" });
  await saveForm(page);

  await openUrl(page, "/planner");
  await expect(page.getByRole("heading", { name: "Nuria Campos" })).toBeVisible();
  await expect(page.getByText("Empty km").locator("..")).toContainText(/^5[01]Empty/);
  await company.admin.call(serviceEndpoints.update, { params: service, body: { start: "2027-08-07T15:00:00+02:00" } });
  await expect(page.getByText("The day has changed since this proposal.")).toBeVisible();
  await expect(getButton(page, "Apply plan")).toBeHidden();

  await pressButton(page, "Plan again");
  await pressButton(page, "Apply plan");
  await pressButton(page, "Undo");
  await expect(page.getByText("Plan undone")).toBeVisible();
  expect(await listStates(company)).toEqual(["draft"]);

  await page.goto("/planner");
  await pressButton(page, "Apply plan");
  await expect.poll(() => listStates(company)).toEqual(["assigned"]);
  await page.goto("/planner");
  await expect(page.getByText("Nothing to plan")).toBeVisible();
  await page.getByRole("radio", { name: "Unconfirmed too" }).click();
  await expect(page.getByRole("heading", { name: "Nuria Campos" })).toBeVisible();
  await pressButton(page, "Undo plan");
  await pressButton(page, "Yes, undo");
  await expect(getButton(page, "Propose a plan")).toBeVisible();
  expect(await listStates(company)).toEqual(["draft"]);
});
