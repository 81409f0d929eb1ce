import { addTestTariff } from "@traslia/dev/testing/test-imports";
import { listTestServices } from "@traslia/dev/testing/test-records";
import { addTestPartner } from "@traslia/dev/testing/test-requests";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { chooseFile, fillFields, getButton, getField, pressButton, saveForm, selectOption } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openUrl } from "./support/open-url";

test("imports a dropped list after corrections, then a newer one from pasted cells", async ({ openApp, company }) => {
  await company.admin.call(agencyEndpoints.create, { body: { name: "Sunway", commissionRate: 10 } });
  const header = "Ref;Fecha;Hora;Quién;Origen;Destino;Importe";
  const page = await openApp("/agenda", { ...company.admin, width: 1440 });
  await pressButton(page, "Import");
  await selectOption(page, "Agency", "Sunway");
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], "sunway.csv"));
    return transfer;
  }, `${header}\nA1;08/08/2027;10:00;Ana Gil;AGP;Nerja;88,00\nA2;08/08/2027;tarde;Luis Paz;AGP;Mijas;55`);
  await page.getByText("Drop the file here").dispatchEvent("drop", { dataTransfer });

  await expect(page.getByText("The “Passenger” column is missing.")).toHaveCount(2);
  await selectOption(page, "Quién", "Passenger");
  await expect(page.getByText(/^Column C \(Hora\), “tarde”: \w+/)).toBeVisible();
  await expect(getButton(page, "Import 1 row")).toBeDisabled();
  await page.getByRole("radio", { name: "Incl. VAT" }).click();
  await pressButton(page, "Import 1 row");
  await expect(page).toHaveURL(/agenda\?date=2027-08-08/);

  await pressButton(page, "Import");
  await selectOption(page, "Agency", "Sunway");
  await fillFields(page, {
    "Or paste the cells": `${header}\nA1;08/08/2027;11:15;Ana Gil;AGP;Nerja;88`.replaceAll(";", "\t"),
  });
  await pressButton(page, "Preview");
  await expect(page.getByText(/^Date and time: .*10:00 → .*11:15$/)).toBeVisible();
  await pressButton(page, "Import 1 row");
  await expect(page.getByText("List imported · Changed: 1")).toBeVisible();
  expect(await listTestServices(company)).toMatchObject([{ start: "2027-08-08T09:15:00.000Z", price: 80 }]);
});

test("explains an oversized and an unreadable file, then imports vehicles", async ({ openApp, company }) => {
  const page = await openApp("/vehicles", { ...company.admin, width: 390 });
  async function chooseVehicleFile(text: string) {
    await chooseFile(getButton(page, "Choose file"), {
      name: "flota.csv",
      mimeType: "text/csv",
      buffer: Buffer.from(text),
    });
  }
  await pressButton(page, "Import");
  // A proxy refuses the file before the server sees it.
  await page.route("**/api/v1/imports", (route) => route.fulfill({ status: 413, body: "<html></html>" }));
  await chooseVehicleFile("Matrícula");
  await expect(page.getByText("It is too large to send.")).toBeVisible();
  await page.unrouteAll();
  await chooseVehicleFile("%PDF-1.7");
  await expect(page.getByText("This file cannot be read.")).toBeVisible();
  await chooseVehicleFile("Matrícula;Modelo;Plazas\n1234-bcd;Mercedes Vito;8");
  await pressButton(page, "Import 1 row");
  await expect(getButton(page, /1234 BCD/)).toBeVisible();
});

test("a new tariff prices the editor's trip until the user types a price", async ({ openApp, company }) => {
  const page = await openApp("/tariffs", company.admin);
  await pressButton(page, "Add tariff");
  for (const [index, [name, button, search, option]] of [
    ["Airport", "Add airport", "AGP", "(AGP)"],
    ["Axarquía", "Add municipality", "nerja", "Nerja"],
  ].entries()) {
    await page.getByRole("button", { name: "Add zone" }).nth(index).click();
    await fillFields(page, { Name: name });
    await pressButton(page, button);
    const pickerDialog = page.getByRole("dialog", { name: button });
    await pickerDialog.getByLabel("Search").fill(search);
    await pickerDialog.getByText(option).first().click();
    await pressButton(page, "Save");
    await expect(getButton(page, new RegExp(`zone: ${name}$`))).toBeVisible();
  }
  await fillFields(page, { Duration: "65", "Price incl. VAT": "88", "Night surcharge": "25" });
  await saveForm(page);
  await expect(page.getByText("Airport ⇄ Axarquía")).toBeVisible();

  await page.getByRole("radio", { name: "Addresses" }).click();
  await pressButton(page, "Add address");
  await fillFields(page, { Address: "Hotel Sol, Nerja", "Other names": "Sunhotel" });
  await saveForm(page);

  await openUrl(page, "/services/new/edit");
  await fillFields(page, { Time: "10:00", Pickup: "agp" });
  await expect(getButton(page, /\(AGP\)$/)).toBeVisible();
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await expect(getField(page, "Pickup")).toHaveValue(/^Aeropuerto de Málaga/);
  await fillFields(page, { "Drop-off": "sunho" });
  await pressButton(page, "Hotel Sol, Nerja");
  await expect(getField(page, "Price incl. VAT")).toHaveValue("88");
  await fillFields(page, { Time: "23:00" });
  await expect(getField(page, "Price incl. VAT")).toHaveValue("110");
  await fillFields(page, { "Price incl. VAT": "99", Time: "12:00", "Passenger name": "Ana Gil" });
  await expect(page.getByText("General tariff: €88.00 incl. VAT")).toBeVisible();
  await saveForm(page);
  expect(await listTestServices(company)).toMatchObject([{ price: 90, durationMinutes: 65 }]);
});

test("a partner sees the tariff's price while requesting a transfer", async ({ openApp, company }) => {
  await addTestTariff(company);
  const page = await openApp("/", await addTestPartner(company));
  await fillFields(page, { Pickup: "AGP", "Drop-off": "Hotel Sol, Nerja" });
  await expect(page.getByText("Price by tariff: €88.00 incl. VAT")).toBeVisible();
});
