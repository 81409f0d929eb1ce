import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import { addTestDriver, addTestService, getTestService } from "@traslia/dev/testing/test-records";
import { fillFields, getButton, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("acceptance check 3: Today lists only the driver's own services", async ({ openApp, company }) => {
  const [driver, otherDriver] = [await addTestDriver(company), await addTestDriver(company, "Omar Benali")];
  await addTestService(company, { ...driver.assignment, notes: "Wait with a sign", officeNotes: "Late payer" });
  await addTestService(company, { ...driver.assignment, start: "2027-08-08T05:59:00+02:00", dropoff: "Mijas" });
  await addTestService(company, { ...driver.assignment, start: "2027-08-08T06:00:00+02:00", dropoff: "Nerja" });
  await addTestService(company, { ...otherDriver.assignment, dropoff: "Ronda" });
  const page = await openApp("/", { ...driver, width: PHONE_WIDTH });

  for (const text of [
    "12:00",
    "Aeropuerto de Málaga (AGP)",
    "Familia Becker · 2 pax",
    "Wait with a sign",
    "Tomorrow",
    "05:59 · AGP → Mijas",
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(page.getByText(/Ronda|Nerja|Late payer/)).toHaveCount(0);
});

test("acceptance check 4: close is refused while end km is below start km", async ({ openApp, company }) => {
  const driver = await addTestDriver(company);
  const { id } = await addTestService(company, driver.assignment);
  const page = await openApp("/", { ...driver, width: PHONE_WIDTH });

  await pressButton(page, "Confirm");
  await pressButton(page, "Start service");
  await fillFields(page, { "Start km": "84.210" });
  await pressButton(page, "Start service");
  await pressButton(page, "Close service");
  await fillFields(page, { "End km": "84200" });
  await pressButton(page, "Close service");
  await expect(page.getByText("End km cannot be below start km (84,210).")).toBeVisible();
  await expect.poll(() => getTestService(company, { id })).toMatchObject({ state: "started" });

  await fillFields(page, { "End km": "84278" });
  await pressButton(page, "Close service");
  await expect
    .poll(() => getTestService(company, { id }))
    .toMatchObject({ state: "closed", startKm: 84210, endKm: 84278 });

  // The close screen's URL now shows the closed service, without the form.
  await expect(page).toHaveURL("/today");
  await page.goForward();
  await expect(page.getByRole("heading", { name: "Service", exact: true })).toBeVisible();
  await expect(getButton(page, "Close service")).toBeHidden();
});

test("a declined service returns to the office with its reason", async ({ openApp, company }) => {
  const driver = await addTestDriver(company);
  await addTestService(company, driver.assignment);
  const page = await openApp("/", { ...driver, width: PHONE_WIDTH });
  await pressButton(page, "Decline service");
  await fillFields(page, { Reason: "Off sick" });
  await pressButton(page, "Decline service");
  await expect(page.getByText("You have no services today")).toBeVisible();

  await expect((await openApp("/agenda", company.admin)).getByText("Declined by the driver: Off sick")).toBeVisible();
});

test("a driver with nothing left today sees when work resumes", async ({ company, openApp }) => {
  const driver = await addTestDriver(company);
  await addTestService(company, { ...driver.assignment, start: "2027-08-09T07:30:00+02:00" });
  const page = await openApp("/", { ...driver, width: PHONE_WIDTH });

  await page.getByText(/^Next: .*9 Aug at 07:30$/).click();
  await expect(page).toHaveURL(/\/upcoming$/);
});
