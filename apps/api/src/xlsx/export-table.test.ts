import { buffer } from "node:stream/consumers";
import { strFromU8, unzipSync } from "fflate";
import { readSheet } from "read-excel-file/node";
import { expect, it, vi } from "vitest";
import { exportTable } from "./export-table";

const session = { runInTransaction: (work) => work({ company: { timeZone: "Europe/Madrid" } }) };
const table = {
  title: { es: "Prueba", en: "Sample" },
  columns: ["text", "number", "amount", "date", "instant"].map((type) => ({
    heading: { es: `${type} es`, en: `${type} en` },
    type,
    getValue: (row) => row[type],
  })),
};

const exportRows = async (items) => buffer((await exportTable(session, table, "en", async () => ({ items }))).bytes);

it("writes numbers and dates as such, and instants in the company's zone", async () => {
  const bytes = await exportRows([
    { text: "0048", number: 3, amount: -1234.56, date: "2027-08-07", instant: "2027-08-06T22:00:00.000Z" },
    { text: "Łódź", amount: 0, instant: "2027-01-07T11:00:00.000Z" },
  ]);
  expect(await readSheet(bytes)).toEqual([
    ["text en", "number en", "amount en", "date en", "instant en"],
    ["0048", 3, -1234.56, new Date("2027-08-07"), new Date("2027-08-07T00:00Z")],
    ["Łódź", null, 0, null, new Date("2027-01-07T12:00Z")],
  ]);
});

it("keeps formulas and markup as text, and drops characters that XML cannot hold", async () => {
  const texts = ["=SUM(1,2)", "+34 600", "@name", "</t></is><f>1+1</f>", "a & b 🚕"];
  const bytes = await exportRows([...texts, "a\u0007b"].map((text) => ({ text })));
  expect((await readSheet(bytes)).slice(1).map(([text]) => text)).toEqual([...texts, "ab"]);
  expect(strFromU8(unzipSync(bytes)["xl/worksheets/sheet1.xml"])).not.toContain("<f>");
});

it("writes only the headings for an empty table", async () => {
  expect(await readSheet(await exportRows([]))).toHaveLength(1);
});

it("reads a page only when the previous output has been consumed", async () => {
  const listRows = vi.fn(async (_, { limit, cursor = "0" }) => ({
    items: Array.from({ length: limit }, (_, index) => ({ number: Number(cursor) * limit + index })),
    nextCursor: cursor === "2" ? null : String(Number(cursor) + 1),
  }));
  const { bytes } = await exportTable(session, table, "es", listRows);
  const firstChunk = await bytes.next();
  expect(listRows).toHaveBeenCalledTimes(1);

  const rows = await readSheet(Buffer.concat([firstChunk.value, await buffer(bytes)]));
  expect(rows.slice(1).map((row) => row[1])).toEqual([...Array(3000).keys()]);
});
