import { encodeWorkbook, LIST_VARIANTS } from "@traslia/dev/testing/spreadsheet-variants";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { normalizeSheet } from "./normalize-sheet";
import { parseImportFile } from "./parse-import-file";

const SHEET_PATH = "xl/worksheets/sheet1.xml";

function parseList(content, options = {}) {
  const bytes = Array.isArray(content) ? Buffer.from(content.join("\n")) : content;
  return parseImportFile({ kind: "services", bytes, settings: { timeZone: "UTC", today: "2027-08-01", ...options } });
}

/** Parses bookings that differ only in the given columns. Each result is `field`'s value, then the issue codes. */
async function parseColumns(field, [header, ...lines], options) {
  const { rows } = await parseList(
    [`Pasajero;Origen;Destino;${header}`, ...lines.map((line, index) => `P${index};Nerja;Mijas;${line}`)],
    options,
  );
  return rows.map(({ values, issues }) =>
    [String(values && values[field]).replace(":00.000Z", ""), ...issues.map(({ code }) => code)].join(" "),
  );
}

describe("variants of one list", () => {
  const ROWS = [
    '00412|07/08/2027|6:05|Confirmada|1.150,00|Iñaki Muñoz|600 000 001|2+1|Villa "El Pino", Nerja|AGP|vy 2116',
    "00413|08/08/2027|0:00|Storno|0|Jörg Weiß|—|1|AGP|Hotel Sol; Mijas|",
  ].map((line) => line.split("|"));
  const EXPECTED_BOOKINGS = [
    {
      externalReference: "00412",
      start: "2027-08-07T06:05:00.000Z",
      isCancelled: false,
      price: 1150,
      passengerName: "Iñaki Muñoz",
      passengerPhone: "600000001",
      passengerCount: 3,
      pickup: 'Villa "El Pino", Nerja',
      dropoff: "AGP",
      flightNumber: "VY2116",
    },
    {
      externalReference: "00413",
      start: "2027-08-08T00:00:00.000Z",
      isCancelled: true,
      price: 0,
      passengerName: "Jörg Weiß",
      passengerPhone: null,
      passengerCount: 1,
      pickup: "AGP",
      dropoff: "Hotel Sol; Mijas",
      flightNumber: null,
    },
  ];

  describe.each([
    "Nº de reserva|Fecha|Hora|Estado|Importe (€)|Cliente|Teléfono|Pax|Origen|Destino|Vuelo",
    "Booking ref|Service date|Pick-up time|Status|Total|Lead name|Mobile|No. of pax|From|To|Flight no",
    "Buchungsnummer|Datum|Abholzeit|Status|Fahrpreis|Name|Telefon|Personen|Abholort|Zielort|Flugnummer",
  ])("%s", (header) => {
    it.each(Object.entries(LIST_VARIANTS))("reads %s", async (_name, encodeVariant) => {
      const { rows } = await parseList(await encodeVariant([header.split("|"), ...ROWS]));
      expect(rows.map(({ values }) => values)).toEqual(EXPECTED_BOOKINGS);
    });
  });
});

describe("start", () => {
  it.each([
    [
      ["Fecha;Hora", "07.08.;1830", "sáb 7 ago;18:30h", "Aug 7, 2027;6:30 pm", "46606;18,30"],
      Array(4).fill("2027-08-07T18:30"),
    ],
    [
      ["Fecha;Hora", "07/08/2027;0,75", "07/08/2027;0,25", "07/08/2027;0"],
      ["2027-08-07T18:00", "2027-08-07T06:00", "2027-08-07T00:00"],
    ],
    [
      ["Fecha;Hora", "07/08/2027;0.25", "05/01;9.30"],
      ["2027-08-07T00:25", "2028-01-05T09:30"],
    ],
    [
      ["Fecha", "07/08/2027 00:00", "2027-08-07T10:00:00+02:00"],
      ["2027-08-07T00:00", "2027-08-07T08:00"],
    ],
    [
      ["Fecha;Hora", "2027-08-17 00:00:00;", "31/02/2027;10:00", "07/08/2027;25:00"],
      ["null REQUIRED", "null INVALID_DATE", "null INVALID_TIME"],
    ],
    [["Fecha;Hora", "08/07/2027;10:00", "08/13/2027;10:00"], Array(2).fill("null AMBIGUOUS_DATE")],
    [["Fecha;Hora", "8/7/2027;10:00", "8/9/2027;10:00"], Array(2).fill("null AMBIGUOUS_DATE")],
    [
      ["Fecha;Hora", "2027-12-08;10:00", "13/08/2027;10:00"],
      ["2027-12-08T10:00 DATE_MAY_BE_SWAPPED", "2027-08-13T10:00"],
    ],
    [
      ["Fecha;Tipo;Hora vuelo", "07/08/2027;Llegada;9:55", "07/08/2027;Salida;9:55", "07/08/2027;;9:55"],
      ["2027-08-07T09:55 LANDING_TIME_USED", "null PICKUP_TIME_MISSING", "null PICKUP_TIME_MISSING"],
    ],
    [
      ["Flight date;Type;Pickup time", "08/08/2027 01:05;Departure;22:05", "08/08/2027 09:00;Departure;"],
      ["2027-08-07T22:05", "null PICKUP_TIME_MISSING"],
    ],
    [["Booking date;Hora", "01/06/2027;10:00"], ["null COLUMN_MISSING"]],
  ])("reads %j", async (lines, expected) => {
    expect(await parseColumns("start", lines)).toEqual(expected);
  });

  it.each([
    [{ dateOrder: "month_first" }, ["Fecha;Hora", "08/07/2027;10:00"], "2027-08-07T10:00"],
    [{ defaultDate: "2027-08-09" }, ["Hora", "10:00"], "2027-08-09T10:00"],
    [
      { departureLeadMinutes: 180 },
      ["Fecha;Tipo;Hora salida", "08/08/2027;Salida;1:05"],
      "2027-08-07T22:05 PICKUP_TIME_DERIVED",
    ],
    [{ timeZone: "Europe/Madrid" }, ["Fecha;Hora", "28/03/2027;2:30"], "null NONEXISTENT_TIME"],
    [{ timeZone: "Europe/Madrid" }, ["Fecha;Hora", "31/10/2027;2:30"], "2027-10-31T00:30 REPEATED_TIME"],
  ])("follows %j", async (options, lines, expected) => {
    expect(await parseColumns("start", lines, options)).toEqual([expected]);
  });
});

it.each([
  ["price", ["Precio", "1.234", "45,50 €"], ["1234", "45.5"]],
  ["price", ["Precio", "1.234", "45", "gratis"], ["null AMBIGUOUS_NUMBER", "45", "null INVALID_NUMBER"]],
  ["price", ["Precio;Moneda", "45;GBP"], ["undefined FOREIGN_CURRENCY"]],
  ["passengerCount", ["Adultos;Niños;Bebés;Pax;Capacidad", "2;1;;3;8", "2;1;1;;8"], ["3", "4"]],
  ["passengerPhone", ["Teléfono", "4,47701E+11"], ["undefined PHONE_UNREADABLE"]],
  ["externalReference", ["Ref;Agent Ref", "7;000731", "8;1,2E+11"], ["000731", "null DIGITS_LOST"]],
  ["passengerName", ["Cliente", "Viajes Sur"], ["P0"]],
  [
    "isCancelled",
    ["Estado;Notas", "CXL;", "No cancelada;", "OK;Vuelo cancelado"],
    ["true", "false UNKNOWN_STATUS", "false"],
  ],
])("reads %s from %j", async (field, [header, ...lines], expected) => {
  expect(await parseColumns(field, [`Fecha;${header}`, ...lines.map((line) => `07/08/2027 10:00;${line}`)])).toEqual(
    expected,
  );
});

describe("layouts", () => {
  const listRoutes = ({ rows }) =>
    rows.map(({ values }) => `${values.start.slice(5, 16)} ${values.pickup}>${values.dropoff}`);

  it("reads date and time cells from every sheet that has a header, and names the others", async () => {
    const header = ["Fecha", "Hora", "Cliente", "Origen", "Destino", "Teléfono"];
    const date = new Date("2027-08-07");
    const file = await parseList(
      await encodeWorkbook({
        Resumen: [
          ["Hotel", "Importe"],
          ["TOTAL", 90],
        ],
        Sol: [["Hotel Sol"], [], header, [date, new Date("1899-12-30T04:20Z"), "Ana", "Sol", "AGP", 447700900202]],
        Mar: [header, [date, 0.75, "Luis", "AGP", "Mar"]],
      }),
    );
    expect(listRoutes(file)).toEqual(["08-07T04:20 Sol>AGP", "08-07T18:00 AGP>Mar"]);
    expect(file.rows[0]).toMatchObject({ sheetName: "Sol", rowNumber: 4, values: { passengerPhone: "447700900202" } });
    expect(file.layout.ignoredSheetNames).toEqual(["Resumen"]);
  });

  it("splits a return trip into two legs and charges it once", async () => {
    const file = await parseList([
      "Fecha;Hora;Cliente;Origen;Destino;Importe;Fecha de vuelta;Hora de vuelta",
      "7/8/27;10:00;Ana;AGP;Sol;90;14/8/27;8:00",
    ]);
    expect(listRoutes(file)).toEqual(["08-07T10:00 AGP>Sol", "08-14T08:00 Sol>AGP"]);
    expect(file.rows.map(({ values }) => values.price)).toEqual([90, 0]);
  });

  it("supplies the airport of an arrivals report", async () => {
    const file = await parseList(["Cliente;Hotel;Fecha llegada;Hora;Vuelo", "Ana;Sol;7/8/27;10:00;FR1"], {
      impliedAddress: "AGP",
    });
    expect(listRoutes(file)).toEqual(["08-07T10:00 AGP>Sol"]);
  });

  it("maps pasted cells without a header by their column letters", async () => {
    const mapping = { A: "date", B: "passengerName", C: "pickup", D: "dropoff" };
    expect(listRoutes(await parseList(["7/8/27 10:00\tAna\tAeropuerto\tSol, Nerja"], { mapping }))).toEqual([
      "08-07T10:00 Aeropuerto>Sol, Nerja",
    ]);
  });
});

it("keeps the row numbers of a workbook with formatted empty rows", async () => {
  const booking = ["07/08/2027", "10:00", "Ana", "Nerja", "AGP"];
  const parts = unzipSync(
    await encodeWorkbook({ Traslados: [["Fecha", "Hora", "Pasajero", "Origen", "Destino"], booking] }),
  );
  const emptyRows = '<row r="2" ht="15"/><row r="3"><c r="A3" s="0"/><c r="B3" s="0"/></row>';
  const sheetXml = strFromU8(parts[SHEET_PATH])
    .replace(/r="([A-E]?)2"/g, 'r="$14"')
    .replace('<row r="4"', `${emptyRows}$&`);

  expect(normalizeSheet(sheetXml).match(/<row r="\d+"/g)).toEqual(['<row r="1"', '<row r="4"']);
  const { rows } = await parseList(zipSync({ ...parts, [SHEET_PATH]: strToU8(sheetXml) }));
  expect(rows).toMatchObject([{ rowNumber: 4, values: { passengerName: "Ana" } }]);
});

describe("refused files", async () => {
  const workbook = await encodeWorkbook({ Traslados: [["Fecha"], [1]] });
  const parts = unzipSync(workbook);
  const getRefusal = async (content) => (await parseList(content)).refusal.details.fields[0];

  it.each([
    ["an empty file", [], "NO_DATA_ROWS"],
    ["a header alone", ["Fecha;Hora;Origen"], "NO_DATA_ROWS"],
    ["a PDF", ["%PDF-1.7"], "NOT_A_SPREADSHEET"],
    ["a truncated workbook", workbook.subarray(0, 600), "NOT_A_SPREADSHEET"],
    ["a quote that would swallow later rows", ["Fecha;Hora;Origen", '1;2;"Sol', "3;4;Mar"], "UNCLOSED_QUOTE"],
    ["20,001 rows", ["Fecha;Hora;Origen", ...Array(20_001).fill("1;2;3")], "SPREADSHEET_TOO_LARGE"],
  ])("refuses %s", async (_name, content, expectedCode) => {
    expect((await getRefusal(content)).code).toBe(expectedCode);
  });

  it("stops unpacking at 100 MB, even if the archive declares less", async () => {
    const archive = Buffer.from(zipSync({ [SHEET_PATH]: new Uint8Array(101 * 1024 * 1024) }, { level: 1 }));
    const declaredSizeOffset = 22;
    archive.writeUInt32LE(1000, declaredSizeOffset);
    expect((await getRefusal(archive)).message).toContain("when unpacked");
  });

  it("refuses a sheet whose one distant cell implies billions of empty ones", async () => {
    const sheetXml = strFromU8(parts[SHEET_PATH]).replace('r="2"', 'r="1048576"').replace('r="A2"', 'r="XFD1048576"');
    expect((await getRefusal(zipSync({ ...parts, [SHEET_PATH]: strToU8(sheetXml) }))).message).toContain("cells");
  });
});
