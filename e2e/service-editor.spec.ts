import { addTestDriver, addTestService, listTestServices } from "@traslia/dev/testing/test-records";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { fillFields, getField, pressButton, saveForm, selectOption } from "./support/actions";
import { expect, test } from "./support/fixtures";

const REQUIRED_FIELDS = { Time: "12:40", Pickup: "Puerto", "Drop-off": "Finca El Olivo", "Passenger name": "Becker" };

test("stores every field of the editor", async ({ openApp, company }) => {
  const { assignment } = await addTestDriver(company);
  const agency = await company.admin.call(agencyEndpoints.create, { body: { name: "Sunway", commissionRate: 10 } });
  const client = await company.admin.call(clientEndpoints.create, { body: { name: "Levante S.A." } });
  const page = await openApp("/services/new/edit", company.admin);

  await page.getByRole("radio", { name: "Taxi" }).click();
  await fillFields(page, {
    ...REQUIRED_FIELDS,
    Date: "8/8/27",
    Flight: "ew 9536",
    Duration: "75",
    Phone: "+49 171 3920011",
    People: "6",
    Suitcases: "6",
    "Child seats": "2",
  });
  await pressButton(page, "Add another passenger");
  await fillFields(page, {
    "Passenger name": "Jörg",
    "Notes for the driver": "Sign",
    "Office notes": "VIP",
    "Booking reference": "0048302",
    "Contract date": "02/07/2027",
    "Contract time": "21:03",
    "Price incl. VAT": "115,00 €",
  });
  for (const [label, option] of Object.entries({
    Agency: "Sunway",
    Client: "Levante S.A.",
    "Payment method": "Cash",
    Driver: "Nuria Campos",
  })) {
    await selectOption(page, label, option);
  }
  await saveForm(page);

  expect(await listTestServices(company)).toMatchObject([
    {
      ...assignment,
      state: "assigned",
      kind: "taxi",
      start: "2027-08-08T10:40:00.000Z",
      flightNumber: "EW9536",
      durationMinutes: 75,
      passengers: [
        { name: "Becker", phone: "+491713920011", count: 6 },
        { name: "Jörg", count: 1 },
      ],
      luggageCount: 6,
      childSeatCount: 2,
      notes: "Sign",
      officeNotes: "VIP",
      externalReference: "0048302",
      contractedAt: "2027-07-02T19:03:00.000Z",
      price: 104.5455,
      vatRate: 10,
      paymentMethod: "cash",
      agencyId: agency.id,
      clientId: client.id,
    },
  ]);
});

test("refuses a skipped hour and an ambiguous amount, and asks about a repeated hour", async ({ openApp, company }) => {
  const page = await openApp("/services/new/edit", company.admin);
  await fillFields(page, { ...REQUIRED_FIELDS, Date: "28/03/2027", Time: "02:30", "Price excl. VAT": "1.234" });
  await pressButton(page, "Save");
  await expect(page.getByText("That time does not exist")).toBeVisible();
  await expect(page.getByText("1234 or 1.2340?")).toBeVisible();

  await fillFields(page, { Date: "31/10/2027", "Price excl. VAT": "1234" });
  await page.getByRole("radio", { name: "After the clock change" }).click();
  await saveForm(page);
  expect(await listTestServices(company)).toMatchObject([{ start: "2027-10-31T01:30:00.000Z", price: 1234 }]);
});

test("tells the second editor about the first one's change and keeps what they typed", async ({ openApp, company }) => {
  const { id } = await addTestService(company);
  const [firstPage, secondPage] = [
    await openApp(`/services/${id}/edit`, company.admin),
    await openApp(`/services/${id}/edit`, company.admin),
  ];
  await fillFields(secondPage, { "Office notes": "Typed second" });
  await fillFields(firstPage, { Time: "13:30" });
  await saveForm(firstPage);

  await pressButton(secondPage, "Save");
  await expect(secondPage.getByText("Someone else has just changed this.")).toBeVisible();
  await expect(getField(secondPage, "Office notes")).toHaveValue("Typed second");
  await expect(getField(secondPage, "Time")).toHaveValue("13:30");
  await saveForm(secondPage);
  expect(await listTestServices(company)).toMatchObject([
    { start: "2027-08-07T11:30:00.000Z", officeNotes: "Typed second" },
  ]);
});

test("creates one service, with later edits, when the first response is lost", async ({ openApp, company }) => {
  const page = await openApp("/services/new/edit", company.admin);
  await fillFields(page, REQUIRED_FIELDS);
  await page.route("**/api/v1/services", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pressButton(page, "Save");
  await expect(page.getByText("There is no connection to the server.")).toBeVisible();

  await fillFields(page, { Flight: "FR2542" });
  await saveForm(page);
  expect(await listTestServices(company)).toMatchObject([{ flightNumber: "FR2542" }]);
});

test("closes on Escape, and asks first only when there are edits", async ({ openApp, company }) => {
  const page = await openApp("/services/new/edit", company.admin);
  await expect(getField(page, "VAT")).toHaveValue("10");
  await page.keyboard.press("Escape");
  await pressButton(page, "New service");
  await fillFields(page, { Flight: "FR2542" });
  await page.keyboard.press("Escape");
  await pressButton(page, "Keep editing");
  await expect(getField(page, "Flight")).toHaveValue("FR2542");

  await page.keyboard.press("Escape");
  await pressButton(page, "Discard");
  await expect(getField(page, "Flight")).toBeHidden();
});

test("picks the date from the calendar", async ({ openApp, company }) => {
  const page = await openApp("/services/new/edit", company.admin);
  await page.getByRole("button", { name: "Pick from the calendar" }).first().click();
  await page.getByTestId("react-native-paper-dates-day-2027-7-12").click();
  await pressButton(page, "OK");
  await expect(getField(page, "Date")).toHaveValue("12/08/2027");
});

test("cancels with a reason and lists it in the history", async ({ openApp, company }) => {
  const page = await openApp(`/services/${(await addTestService(company)).id}`, company.admin);
  await pressButton(page, "Cancel service");
  await fillFields(page, { Reason: "Flight cancelled", "Fee incl. VAT": "22" });
  await pressButton(page, "Confirm cancellation");

  await expect(page.getByText("Cancelled · Flight cancelled")).toBeVisible();
  await expect(page.getByText("State: Unassigned → Cancelled")).toBeVisible();
  expect(await listTestServices(company)).toMatchObject([{ cancellationFee: 20 }]);
});
