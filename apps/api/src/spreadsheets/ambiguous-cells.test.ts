import { encodeWorkbook } from "@traslia/dev/testing/spreadsheet-variants";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { expect, it } from "vitest";
import { parseImportFile } from "./parse-import-file";

const BOOKING_HEADER = "Fecha;Hora;Pasajero;Origen;Destino;Vuelo;Estado";

async function parseRows(kind, content) {
  const bytes = Array.isArray(content) ? Buffer.from(content.join("\n")) : content;
  return (await parseImportFile({ kind, bytes, settings: { timeZone: "UTC", today: "2027-08-01" } })).rows;
}

it.each(["#N/A", "#N/D", "#¡REF!", "#WERT!", "#DIV/0!"])("rejects a row with the formula error %s", async (text) => {
  const rows = await parseRows("services", [BOOKING_HEADER, `07/08/2027;10:30;Ana;${text};AGP;;`]);
  expect(rows).toMatchObject([{ values: null, issues: [{ field: "pickup", code: "INVALID", value: text }] }]);
});

it("rejects a row with an xlsx error cell instead of reading it as empty", async () => {
  const row = ["07/08/2027", "10:30", "Ana", "Nerja", "AGP", 9999];
  const parts = unzipSync(await encodeWorkbook({ Lista: [BOOKING_HEADER.split(";"), row] }));
  const path = "xl/worksheets/sheet1.xml";
  parts[path] = strToU8(strFromU8(parts[path]).replace(/<c r="F2".*?<\/c>/, '<c r="F2" t="e"><v>#N/A</v></c>'));
  expect(await parseRows("services", zipSync(parts))).toMatchObject([
    { values: null, issues: [{ field: "flightNumber", code: "INVALID", value: "#N/A" }] },
  ]);
});

it("reads a booking whose passenger starts like a totals label", async () => {
  const rows = await parseRows("services", [BOOKING_HEADER, "7 Aug 2027;1030;Suma Patel;Nerja;AGP;;", "Suma;1"]);
  expect(rows).toMatchObject([{ values: { passengerName: "Suma Patel" } }]);
});

it.each(["Cancellation rejected", "Cancelación rechazada"])(
  "does not cancel a booking with status %s",
  async (text) => {
    const rows = await parseRows("services", [BOOKING_HEADER, `07/08/2027;10:30;Ana;Nerja;AGP;;${text}`]);
    expect(rows).toMatchObject([{ values: { isCancelled: false }, issues: [{ code: "UNKNOWN_STATUS" }] }]);
  },
);

it("restores the leading zero of a Spanish postal code only, and skips a separator row", async () => {
  const rows = await parseRows("clients", ["Nombre;CP;Población;País", "=====", "Sol;7001;Palma;", "Alp;1010;Wien;AT"]);
  expect(rows.map(({ values }) => values.fields.address)).toEqual(["07001, Palma", "1010, Wien"]);
});
