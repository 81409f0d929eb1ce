import writeXlsxFile from "write-excel-file/node";
import Papa from "papaparse";
import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";

type WorkbookCell = string | number | Date | null;

const MONTH_NAMES = "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre".split(
  " ",
);

export function encodeWorkbook(rowsBySheet: Record<string, WorkbookCell[][]>): Promise<Buffer> {
  const sheets = Object.entries(rowsBySheet).map(([sheet, rows]) => ({
    sheet,
    data: rows.map((cells) =>
      cells.map((value) => (value instanceof Date ? { value, format: "dd/mm/yyyy hh:mm" } : value)),
    ),
  }));
  return writeXlsxFile(sheets).toBuffer();
}

function encodeCsv(rows: string[][], config: Papa.UnparseConfig = {}): Buffer {
  return Buffer.from(Papa.unparse(rows, config));
}

function respellDates(rows: string[][], formatDate: (day: string, month: string, year: string) => string): Buffer {
  return encodeCsv(
    rows.map((cells) =>
      cells.map((cell) =>
        cell.replace(/^(\d\d)\/(\d\d)\/(\d{4})/, (_, day, month, year) => formatDate(day, month, year)),
      ),
    ),
  );
}

/** Ways in which people save one list. `rows` starts with the header, and its dates are `dd/mm/yyyy`. */
export const LIST_VARIANTS: Record<string, (rows: string[][]) => Uint8Array | Promise<Uint8Array>> = {
  commas: encodeCsv,
  "semicolons in Windows-1252": (rows) =>
    createSinglebyteEncoder("windows-1252")(Papa.unparse(rows, { delimiter: ";" })),
  "tabs in UTF-16": (rows) => Buffer.from(`\ufeff${Papa.unparse(rows, { delimiter: "\t" })}`, "utf16le"),
  "a byte-order mark and a sep line": (rows) =>
    Buffer.from(`\ufeffsep=;\r\n${Papa.unparse(rows, { delimiter: ";", quotes: true })}`),
  "upper-case headings": ([header, ...rows]) => encodeCsv([header!.map((cell) => cell.toUpperCase()), ...rows]),
  "reversed columns": (rows) => encodeCsv(rows.map((cells) => cells.toReversed())),
  "title, empty and totals rows": (rows) =>
    Buffer.from(`Traslados; agosto\n\n${Papa.unparse(rows, { newline: "\n\n" })}\nTotal reservas,9,revisado\n,,,\n`),
  "ISO dates": (rows) => respellDates(rows, (day, month, year) => `${year}-${month}-${day}`),
  "short dotted dates": (rows) =>
    respellDates(rows, (day, month, year) => `${Number(day)}.${Number(month)}.${year.slice(2)}`),
  "month names": (rows) =>
    respellDates(rows, (day, month, year) => `${day} de ${MONTH_NAMES[Number(month) - 1]} de ${year}`),
  "xlsx after a notes sheet": (rows) => encodeWorkbook({ Notas: [["Enviado por reservas"]], Traslados: rows }),
};
