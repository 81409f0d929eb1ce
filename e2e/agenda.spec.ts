import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import { addTestDriver, addTestService } from "@traslia/dev/testing/test-records";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import { fillFields, getButton, pressButton, saveForm } from "./support/actions";
import { dragByMouse, dragByTouch } from "./support/drag";
import { expect, test } from "./support/fixtures";

function expectStoredService(company, { id }, fields) {
  return expect.poll(() => company.admin.call(serviceEndpoints.get, { params: { id } })).toMatchObject(fields);
}

test("acceptance check 2: a new company adds a vehicle and a driver and assigns a service", async ({
  openApp,
  company,
}) => {
  const page = await openApp("/", { ...company.admin, width: PHONE_WIDTH });
  await pressButton(page, "Add a vehicle");
  await fillFields(page, { Plate: "1234-bcd", Seats: "7", Model: "Mercedes Vito" });
  await saveForm(page);
  await pressButton(page, "Add a driver");
  await fillFields(page, { Name: "Nuria Campos" });
  await saveForm(page);
  await pressButton(page, "Create the first service");
  await fillFields(page, {
    Time: "1240",
    Pickup: "Málaga Airport (AGP)",
    "Drop-off": "Hotel Miramar, Marbella",
    "Passenger name": "Becker",
  });
  await saveForm(page);

  await pressButton(page, /^Nuria Campos/);
  await pressButton(page, /^1234 BCD/);
  await expect
    .poll(async () => (await company.admin.call(serviceEndpoints.list)).items)
    .toMatchObject([{ state: "assigned", start: "2027-08-07T10:40:00.000Z" }]);
  await page.reload();
  await expect(getButton(page, "12:40 · AGP → Marbella Nuria Campos · 1234 BCD Assigned")).toBeVisible();
});

test("shows the conflict before a service drops on a driver's row, and undoes the drop", async ({
  openApp,
  company,
}) => {
  const { assignment } = await addTestDriver(company);
  await addTestService(company, { ...assignment, start: "2027-08-07T11:30:00+02:00" });
  const service = await addTestService(company);
  const page = await openApp("/agenda", company.admin);

  const drop = await dragByMouse(
    getButton(page, /^12:00/),
    page.getByRole("button", { name: /^Nuria Campos/ }).first(),
  );
  await expect(page.getByText("The driver overlaps with their service at 11:30.")).toBeVisible();
  await drop();
  await expect(
    getButton(page.getByRole("group", { name: "Nuria Campos" }), /^12:00.*Assigned · Overlaps/),
  ).toBeVisible();
  await expectStoredService(company, service, assignment);

  await pressButton(page, "Undo");
  await expect(page.getByText("Change undone")).toBeVisible();
  await expectStoredService(company, service, { state: "draft", driverId: null, vehicleId: null });
});

test("moves a service between vehicle rows and back to the unassigned panel", async ({ openApp, company }) => {
  const [driver, otherDriver] = [await addTestDriver(company), await addTestDriver(company, "Omar Benali")];
  const service = await addTestService(company, driver.assignment);
  const page = await openApp("/agenda?view=vehicle", company.admin);

  await (
    await dragByMouse(getButton(page, /^12:00/), page.getByText(formatPlate(otherDriver.vehicle.plate)))
  )();
  await expectStoredService(company, service, { ...driver.assignment, vehicleId: otherDriver.vehicle.id });
  await (
    await dragByMouse(getButton(page, /^12:00/), page.getByText("Everything is assigned"))
  )();
  await expectStoredService(company, service, { state: "draft" });
});

for (const [pointerName, drag, width] of [
  ["touch", dragByTouch, PHONE_WIDTH],
  ["mouse", dragByMouse, PHONE_WIDTH],
  ["mouse", dragByMouse, 1440],
]) {
  test(`drags a driver chip onto a service by ${pointerName} at ${width} px`, async ({ openApp, company }) => {
    const [driver, otherDriver] = [await addTestDriver(company), await addTestDriver(company, "Omar Benali")];
    const service = await addTestService(company, driver.assignment);
    const page = await openApp("/agenda?view=table", { ...company.admin, width });

    await pressButton(page, "Drag");
    await (
      await drag(page.getByRole("group", { name: "Drivers" }).getByText("Omar Benali"), getButton(page, /^12:00/))
    )();
    await expectStoredService(company, service, otherDriver.assignment);
  });
}

test("rolls back an assignment that another dispatcher overtook", async ({ openApp, company }) => {
  await addTestDriver(company);
  const service = await addTestService(company);
  const page = await openApp("/agenda", company.admin);
  await page.route(`**/services/${service.id}`, async (route) => {
    await company.admin.call(serviceEndpoints.update, { params: { id: service.id }, body: { notes: "Changed" } });
    await route.continue();
  });

  await pressButton(page, /^Nuria Campos.*Free/);
  await expect(page.getByText("Someone else has just changed this.")).toBeVisible();
  await pressButton(page, "Close");
  await expect(page.getByText("1 unassigned")).toBeVisible();
});

test("opens a day from the week and keeps it through a reload", async ({ openApp, company }) => {
  await addTestService(company, { start: "2027-08-08T00:15:00+02:00" });
  const page = await openApp("/agenda", company.admin);
  await page.getByRole("radio", { name: "Week" }).click();
  await pressButton(page, "Sun 8 Aug 1 service 1 unassigned");
  await expect(page).toHaveURL(/date=2027-08-08/);
  await page.reload();
  await expect(getButton(page, /^00:15/)).toBeVisible();
});

test("opens the filtered agenda from a dashboard count, and returns with Back", async ({ openApp, company }) => {
  await addTestService(company, (await addTestDriver(company)).assignment);
  await addTestService(company, { start: "2027-08-07T15:00:00+02:00" });
  const page = await openApp("/dashboard", { ...company.admin, width: PHONE_WIDTH });

  await pressButton(page, "1 Unassigned");
  await expect(getButton(page, /^15:00/)).toBeVisible();
  await expect(getButton(page, /^12:00/)).toBeHidden();
  // Unlike a role query, this also matches a hidden page that is still mounted.
  await expect(page.locator("h1")).toHaveText(["Agenda"]);
  await page.goBack();
  await pressButton(page, "Nuria Campos Next at 12:00 Available");
  await expect(page.getByRole("heading", { name: "Nuria Campos" })).toBeVisible();
});

test("keeps the list's rows and scroll position while another screen covers it", async ({ openApp, company }) => {
  const serviceCount = 40;
  for (let index = 0; index < serviceCount; index += 1)
    await addTestService(company, { start: `2027-08-07T12:${10 + index}:00+02:00` });
  const page = await openApp("/agenda", { ...company.admin, width: PHONE_WIDTH });
  await getButton(page, /^12:11/).hover();
  await page.mouse.wheel(0, 1200);
  await expect(getButton(page, /^12:24/)).toBeInViewport();
  // react-native-web reports the end of a scroll 100 ms after its last event.
  await page.waitForTimeout(600);

  await pressButton(page, "New service");
  await expect(page.getByLabel("Passenger name")).toBeVisible();
  await pressButton(page, "Back");
  await expect(getButton(page, /^12:24/)).toBeInViewport();
  expect(await page.getByText(/^12:\d\d · /).count()).toBeLessThan(serviceCount);
});
