import { runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { addTestDocument } from "@traslia/dev/testing/test-documents";
import { addTestDriver, addTestService, advanceTestService } from "@traslia/dev/testing/test-records";
import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import { chooseFile, fillFields, getButton, pressButton, saveForm, selectOption } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("acceptance check 7: reminds the admin 30 days before the insurance expires, then blocks the vehicle", async ({
  openApp,
  company,
  server,
}) => {
  const { vehicle } = await addTestDriver(company);
  const plate = formatPlate(vehicle.plate);
  const service = await addTestService(company, { start: "2027-09-08T12:00:00+02:00" });
  const page = await openApp(`/vehicles/${vehicle.id}`, { ...company.admin, hasFakeTimers: true });
  async function reopenPageAt(instant, path) {
    // A reminder's banner shows once, and an app that stayed open would show it before the navigation.
    await page.goto("about:blank");
    server.clock.setTime(instant);
    await runScheduledJobs(server, ["due-reminders", "expiry-emails"]);
    await page.clock.setSystemTime(server.clock.now());
    await page.goto(path);
  }

  await pressButton(page, /^Insurance/);
  await fillFields(page, { "Expiry date": "07/09/2027", Number: "POL-1" });
  await chooseFile(getButton(page, /PDF|[Ff]ile/), {
    name: "poliza.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF-1.7\n%%EOF"),
  });
  await expect(getButton(page, /^View/)).toBeVisible();
  await saveForm(page);
  await expect(getButton(page, /^Insurance Valid Expires in 31 days/)).toBeVisible();
  await page.goto("/alerts");
  await expect(page.getByText("All clear")).toBeVisible();

  await reopenPageAt("2027-08-08T09:30+02:00", "/dashboard");
  await expect(page.getByRole("status", { name: "New alert" })).toContainText(`Insurance · ${plate}`);
  await expect(page.getByRole("group", { name: `Insurance · ${plate}` })).toContainText("Expires in 30 days");
  await expect(getButton(page, "Alerts 1")).toBeVisible();
  expect(
    server.smtp.messages.filter(({ text }) => text.includes(`${plate} · Insurance: expires on 07/09/2027`)),
  ).toHaveLength(1);

  await reopenPageAt("2027-09-08T00:30+02:00", "/agenda");
  await pressButton(page, /^Nuria Campos.*Insurance expired on 07\/09/);
  await expect(page.getByText("The driver or vehicle has an expired document.")).toBeVisible();
  expect((await company.admin.call(serviceEndpoints.get, { params: service })).vehicleId).toBeNull();

  await page.goto("/alerts");
  await pressButton(page, /Expired on 07\/09\/2027/);
  await pressButton(page, "Renew");
  await fillFields(page, { "Expiry date": "07/09/2028" });
  await saveForm(page);
  await pressButton(page, "History (1)");
  await expect(getButton(page, /^Insurance Renewed .*POL-1/)).toBeVisible();
  await pressButton(page, "Close");
  await expect(page.getByText("All clear")).toBeVisible();
  await pressButton(page, "Agenda");
  await pressButton(page, /^Nuria Campos.*Free/);
  await expect(page.getByText(/^Assigned to Nuria Campos/)).toBeVisible();
});

test("shows a driver's shifts, absence and expired CAP on the agenda", async ({ openApp, company }) => {
  const { driverId } = (await addTestDriver(company)).assignment;
  await addTestService(company);
  const page = await openApp("/agenda", company.admin);
  const openRecord = () =>
    page
      .getByRole("button", { name: /^Nuria Campos/ })
      .first()
      .click();

  await openRecord();
  await pressButton(page, /^Edit shifts/);
  await pressButton(page, "Add shift · Saturday");
  await fillFields(page, { From: "1400", To: "22:00" });
  await saveForm(page);
  await expect(page.getByText("14:00 – 22:00")).toBeVisible();
  await pressButton(page, "Close");
  await expect(getButton(page, /^Nuria Campos.*Off shift/)).toBeVisible();

  await openRecord();
  await pressButton(page, "Add absence");
  await fillFields(page, { "First day": "07/08/2027", "Last day": "09/08/2027" });
  await saveForm(page);
  await pressButton(page, "Close");
  await expect(getButton(page, /^Nuria Campos.*Absent/)).toBeVisible();

  await addTestDocument(company, driverId, "cap", "2027-08-02");
  await expect(page.getByText("CAP expired on 02/08: cannot be assigned")).toBeVisible();
  await pressButton(page, "Drivers");
  await pressButton(page, /^Nuria Campos.*Expired CAP/);
  await pressButton(page, /^CAP Expired/);
  await pressButton(page, "Delete");
  await pressButton(page.getByRole("dialog", { name: /^Delete “CAP”/ }), "Delete");
  await expect(getButton(page, "CAP Not entered")).toBeVisible();
});

test("replans the confirmed service of a driver who falls ill", async ({ openApp, company }) => {
  const [absentDriver, otherDriver] = [await addTestDriver(company), await addTestDriver(company, "Omar Benali")];
  const params = await addTestService(company, absentDriver.assignment);
  const laterService = await addTestService(company, {
    ...absentDriver.assignment,
    start: "2027-08-08T12:00:00+02:00",
  });
  await advanceTestService(absentDriver, params.id, "confirmed");
  const page = await openApp("/dashboard", company.admin);

  await pressButton(page, /^Nuria Campos/);
  await pressButton(page, "Add absence");
  await saveForm(page);
  await expect(page.getByText("Unavailable for 1 assigned service.")).toBeVisible();
  await pressButton(page, "Unassign and replan");
  await pressButton(page, "Apply plan");

  await expect(page.getByText(/^Plan applied: 1 service/)).toBeVisible();
  expect(await company.admin.call(serviceEndpoints.get, { params })).toMatchObject(otherDriver.assignment);
  expect(await company.admin.call(serviceEndpoints.get, { params: laterService })).toMatchObject(
    absentDriver.assignment,
  );
});

test("logs maintenance and a workshop period on a phone, and charts km and costs", async ({ openApp, company }) => {
  const driver = await addTestDriver(company);
  await advanceTestService(driver, (await addTestService(company, driver.assignment)).id, "closed");
  const page = await openApp("/vehicles", { ...company.admin, width: PHONE_WIDTH });
  await pressButton(page, /No documents/);
  await expect(page.getByText("1,060 km")).toBeVisible();

  await pressButton(page, "Log maintenance");
  await selectOption(page, "Work", "Oil change");
  await fillFields(page, { Cost: "89,90", "At odometer": "2000" });
  await saveForm(page);
  await expect(getButton(page, /^Oil change.*Next due: 2,000 km €89.90 Due soon/)).toBeVisible();
  await expect(page.getByLabel("August 2027: Kilometres 60 km")).toBeVisible();
  await page.getByRole("radio", { name: "Costs" }).click();
  await expect(page.getByLabel("August 2027: Maintenance €89.90")).toBeVisible();

  await pressButton(page, "Add workshop period");
  await fillFields(page, { "Time in": "09:00", "Time out": "14:00" });
  await saveForm(page);
  await expect(page.getByText("In the workshop").last()).toBeVisible();
  await pressButton(page, "Edit");
  await fillFields(page, { Seats: "8" });
  await saveForm(page);
  await expect(page.getByText("Mercedes Clase V · 8 seats").last()).toBeVisible();
});
