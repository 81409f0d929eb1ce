import { addTestDriver, addTestService, advanceTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { chooseFile, fillFields, getButton, pressButton, saveForm, selectOption } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openUrl } from "./support/open-url";

test("the office hands a service over, closes it for the driver and corrects it", async ({ openApp, company }) => {
  const [driver, otherDriver] = [await addTestDriver(company), await addTestDriver(company, "Omar Benali")];
  const params = await addTestService(company, { ...driver.assignment, paymentMethod: "cash", price: 50 });
  await advanceTestService(driver, params.id, "started");
  await sendDriverAction(driver, params.id, { type: "add_expense", category: "toll", amount: 41 });

  const page = await openApp("/settings/dispatch", company.admin);
  await page.getByRole("checkbox", { name: "Let an admin close services" }).click();
  await saveForm(page);
  await openUrl(page, `/services/${params.id}`);

  await pressButton(page, "Hand over");
  await selectOption(page, "Driver", "Omar Benali");
  await fillFields(page, { Reason: "Taken ill", "Km at hand-over": "1012" });
  await pressButton(page, "Hand over");
  await expect(page.getByText(/Nuria Campos · .* · 1,000 km → 1,012 km/)).toBeVisible();

  await pressButton(page, "Close for the driver");
  await fillFields(page, { "Start km": "1012", "End km": "1070", "Amount collected": "50", Reason: "Phone died" });
  await pressButton(page, "Close service");
  await expect(page.getByText("The amount collected differs from the fare: €55.00.")).toBeVisible();

  await pressButton(page, "Correct");
  await fillFields(page, { "Amount collected": "55" });
  await saveForm(page);
  await pressButton(page, "Correct expense");
  await fillFields(page, { Amount: "4,10" });
  await chooseFile(getButton(page, "File"), {
    name: "toll.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF-1.7"),
  });
  await expect(page.getByRole("button", { name: "Remove" })).toBeVisible();
  await saveForm(page);

  expect(await company.admin.call(serviceEndpoints.get, { params })).toMatchObject({
    state: "closed",
    driverId: otherDriver.user.driverId,
    endKm: 1070,
    collectedAmount: 55,
    expenses: [{ driverId: driver.user.driverId, amount: 4.1, receiptFileId: expect.any(String) }],
  });
});
