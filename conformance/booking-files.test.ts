import { readFileSync } from "node:fs";
import { readDelimitedText } from "@traslia/api/spreadsheets/read-delimited-text";
import { readWorkbook } from "@traslia/api/spreadsheets/read-workbook";
import { LIST_VARIANTS } from "@traslia/dev/testing/spreadsheet-variants";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { importTestList } from "@traslia/dev/testing/test-imports";
import { listTestServices } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { DEFAULT_TIME_ZONE, getLocalDate, getLocalTime } from "@traslia/shared/domain/time/local-time";
import { describe, expect, it } from "vitest";
import { getReferencePath } from "./support/reference-files";

const server = await setUpTestServer();
const readSample = (fileName) => readFileSync(getReferencePath(`booking-files/${fileName}`));

async function importBookings(company, bytes) {
  expect((await importTestList(company, bytes)).errorCount).toBe(0);
  return (await listTestServices(company)).map(({ start, passengers: [passenger], ...service }) => ({
    externalReference: service.externalReference,
    start: `${getLocalDate(start, DEFAULT_TIME_ZONE)}T${getLocalTime(start, DEFAULT_TIME_ZONE)}`,
    pickup: service.pickup,
    dropoff: service.dropoff,
    passengerName: passenger.name,
    passengerCount: passenger.count,
    phone: passenger.phone,
    flightNumber: service.flightNumber,
    price: service.price,
    cancelled: service.state === "cancelled",
  }));
}

/** The sample's cells as text, from its header on. */
async function readTextRows(fileName) {
  const bytes = readSample(fileName);
  const [{ rows }] = fileName.endsWith("xlsx") ? await readWorkbook(bytes) : [readDelimitedText("services", bytes)];
  const tableRows = rows.map(({ cells }) => cells).filter((cells) => cells.length > 1);
  return tableRows.map((cells) =>
    tableRows[0].map((_, index) => String(cells[index] ?? "").replace(/^(\d{4})-(\d\d)-(\d\d) 00:00$/, "$3/$2/$1")),
  );
}

describe.each(Object.entries(JSON.parse(readSample("expected.json"))))("%s", (fileName, expectedBookings) => {
  it("gives expected.json, and changes nothing when imported again", async () => {
    const company = await createTestCompany(server);
    expect(await importBookings(company, readSample(fileName))).toEqual(expectedBookings);
    expect((await importTestList(company, readSample(fileName))).unchangedCount).toBe(expectedBookings.length);
  });

  it.each(Object.entries(LIST_VARIANTS))("gives expected.json with %s", async (_name, encodeVariant) => {
    const bytes = await encodeVariant(await readTextRows(fileName));
    expect(await importBookings(await createTestCompany(server), bytes)).toEqual(expectedBookings);
  });
});
