import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import { disconnectPage } from "@traslia/dev/testing/offline-page";
import { findQrCode } from "@traslia/dev/testing/test-images";
import { addTestDriver, addTestService } from "@traslia/dev/testing/test-records";
import { routeSheetEndpoints } from "@traslia/shared/contract/route-sheets";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { attachPhoto, downloadFile, fillFields, getButton, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

const PHONE = { width: PHONE_WIDTH, hasServiceWorker: true };

async function decodeQrCode(page) {
  return (await findQrCode(await page.screenshot()))?.data;
}

test("acceptance check 5: the route sheet opens after a reload in airplane mode", async ({ openApp, company }) => {
  const driver = await addTestDriver(company, "Iñaki Muñoz");
  const params = await addTestService(company, { ...driver.assignment, start: "2027-08-08T05:30:00+02:00" });
  const page = await openApp("/", { ...driver, ...PHONE, hasFakeTimers: true });
  await expect(page.getByText("Hotel Miramar, Marbella")).toBeVisible();
  await company.admin.call(serviceEndpoints.update, { params, body: { dropoff: "Parador de Ronda" } });
  await expect(page.getByText("Parador de Ronda")).toBeVisible();

  // The sheet was never opened, and the date changes while the phone is offline.
  await disconnectPage(page);
  await page.clock.setSystemTime("2027-08-08T05:00:00+02:00");
  await page.reload();
  await expect(page.evaluate(() => fetch("/api/v1/health"))).rejects.toThrow("Failed to fetch");
  await pressButton(page.getByRole("navigation"), /Route sheet/);

  const sheet = await company.admin.call(routeSheetEndpoints.get, { params });
  for (const text of [
    "Stored on this phone",
    sheet.contractNumber,
    "Traslados Prueba S.L. · B12345674",
    "Iñaki Muñoz",
    "08/08/2027 05:30",
    "Parador de Ronda",
    "Familia Becker (2)",
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  expect(await decodeQrCode(page)).toBe(sheet.qrPayload);

  await page.context().setOffline(false);
  expect((await downloadFile(page, "Share PDF")).fileName).toBe(`Hoja-de-ruta-${sheet.contractNumber}.pdf`);
});

test("acceptance check 6: a service driven offline, with a 12.50 fuel expense, reaches the office", async ({
  openApp,
  company,
}) => {
  const driver = await addTestDriver(company);
  const params = await addTestService(company, { ...driver.assignment, paymentMethod: "cash", price: 50 });
  const page = await openApp("/", { ...driver, ...PHONE, hasFakeTimers: true });
  await expect(getButton(page, "Confirm")).toBeVisible();
  await disconnectPage(page);

  await pressButton(page, "Confirm");
  await pressButton(page, "Start service");
  await fillFields(page, { "Start km": "84210" });
  await pressButton(page, "Start service");
  await page.clock.setFixedTime("2027-08-07T12:00:00+02:00");
  await pressButton(page, "I have arrived");
  await page.clock.setSystemTime("2027-08-07T12:25:00+02:00");
  await pressButton(page, "Passengers on board");
  await pressButton(page, "Close service");
  await fillFields(page, { "End km": "84278" });

  const dialog = page.getByRole("dialog").last();
  await pressButton(page, "Add expense");
  await page.getByRole("radio", { name: "Fuel" }).click();
  await fillFields(page, { Amount: "12,50" });
  await attachPhoto(page, "Take photo", 3200);
  await pressButton(dialog, "Add expense");
  await pressButton(page, "Add incident");
  await fillFields(page, { "What happened": "Suitcase left in the boot" });
  await attachPhoto(page, "Gallery", 3200);
  await pressButton(dialog, "Add incident");
  await pressButton(page, "Close service");
  await expect(page.getByText("68 km · Fuel €12.50")).toBeVisible();

  await page.reload();
  const secondTab = await page.context().newPage();
  await secondTab.goto("/expenses");
  for (const tab of [page, secondTab]) await expect(tab.getByText("7 saved changes to send")).toBeVisible();
  expect((await company.admin.call(serviceEndpoints.get, { params })).state).toBe("assigned");

  const actionRequests = [];
  page.context().on("requestfinished", (request) => request.url().endsWith("/actions") && actionRequests.push(request));
  await page.context().setOffline(false);
  await expect(secondTab.getByText("€42.50")).toBeVisible();
  for (const tab of [page, secondTab]) await expect(tab.getByText(/to send/i)).toHaveCount(0);

  const office = await openApp(`/services/${params.id}`, company.admin);
  for (const text of ["Fuel · €12.50", "Suitcase left in the boot", "25 min", "68 km"]) {
    await expect(office.getByRole("dialog", { name: "Service" }).getByText(text, { exact: true })).toBeVisible();
  }
  expect(actionRequests).toHaveLength(7);
  await pressButton(office, "View: Receipt");
  await expect(office.getByRole("dialog", { name: "Receipt" }).locator("img")).toHaveJSProperty("naturalWidth", 1600);
});

test("the office reads its cached agenda after a reload offline, and cannot change it", async ({
  openApp,
  company,
}) => {
  await addTestDriver(company);
  const params = await addTestService(company);
  const page = await openApp("/agenda", { ...company.admin, ...PHONE });
  await expect(getButton(page, /Nuria Campos/)).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes("Hotel Miramar")));
  await disconnectPage(page);
  await page.reload();

  await expect(page.getByText(/Offline · data .*07\/08\/2027 10:0/)).toBeVisible();
  await pressButton(page, /Nuria Campos/);
  await expect(page.getByText("There is no connection to the server.")).toBeVisible();
  expect((await company.admin.call(serviceEndpoints.get, { params })).state).toBe("draft");
});
