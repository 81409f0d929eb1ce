import { addTestService } from "@traslia/dev/testing/test-records";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { fillFields, getButton, getField, pressButton, saveForm, selectOption } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("adds, edits and deletes a client, showing an invalid tax id at its field", async ({ openApp, company }) => {
  const page = await openApp("/clients", company.admin);
  await pressButton(page, "Add client");
  await fillFields(page, { Name: "Levante S.A.", "Tax ID": "a-12345675" });
  await pressButton(page, "Save");
  await expect(getField(page, "Tax ID")).toHaveAttribute("aria-invalid", "true");
  await fillFields(page, { "Tax ID": "a-12345674" });
  await saveForm(page);

  await pressButton(page, /^Levante S.A. A12345674/);
  await fillFields(page, { Name: "Poniente S.A." });
  await saveForm(page);
  await pressButton(page, /^Poniente S.A./);
  await pressButton(page, "Delete");
  await pressButton(page.getByRole("dialog", { name: /^Delete/ }), "Delete");
  await expect(page.getByText("No clients yet")).toBeVisible();
});

test("offers to archive an agency that has services", async ({ openApp, company }) => {
  const agency = await company.admin.call(agencyEndpoints.create, { body: { name: "Sunway", commissionRate: 10 } });
  await addTestService(company, { agencyId: agency.id });
  const page = await openApp(`/agencies/${agency.id}`, company.admin);
  await pressButton(page, "Delete");
  await pressButton(page.getByRole("dialog", { name: /^Delete/ }), "Delete");
  await pressButton(page.getByRole("dialog", { name: "It cannot be deleted" }), "Archive");

  await expect(page.getByText("Sunway archived")).toBeVisible();
  expect((await company.admin.call(agencyEndpoints.get, { params: agency })).active).toBe(false);
});

test("shows times in the company's new time zone as soon as it is saved", async ({ openApp, company }) => {
  await addTestService(company);
  const page = await openApp("/settings/company", company.admin);
  await selectOption(page, "Time zone", "Canary Islands");
  await saveForm(page);
  await pressButton(page, "Agenda");
  await expect(getButton(page, /^11:00/)).toBeVisible();
});
