import { DomainError } from "@traslia/shared/domain/errors";
import { splitTimestamp } from "@traslia/shared/domain/imports/date-cells";
import type { Cell, Sheet, SheetRow } from "@traslia/shared/domain/imports/sheet";
import { zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { createRowCollector } from "./create-row-collector";
import { createFileError } from "./file-errors";
import { unpackWorkbook } from "./unpack-workbook";

/** A cell that holds only a time is dated at the epoch of its workbook: 1899 or 1904. */
const FIRST_REAL_DATE = "1905-01-01";

function toCell(value: unknown): Cell {
  if (value === null || Number.isFinite(value)) return value as Cell;
  if (!(value instanceof Date) || Number.isNaN(value.getTime())) return String(value);
  const { date, time } = splitTimestamp(value.getTime());
  if (date < FIRST_REAL_DATE) return time;
  return `${date} ${time}`;
}

/** The reader returns null for a cell of type `e`, such as `#N/A`, which an update would take as a cleared value. */
function convertErrorCellsToText(part: Uint8Array): Uint8Array {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  if (!xml.includes(' t="e"')) return part;
  return Buffer.from(xml.toString("latin1").replace(/ t="e"(?=[^<>]{0,80}>)/g, ' t="str"'), "latin1");
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    // The reader has no limits of its own, so it receives only parts that have been measured.
    const parts = Object.entries(unpackWorkbook(bytes)).map(([path, part]) => [path, convertErrorCellsToText(part)]);
    const archive = zipSync(Object.fromEntries(parts), { level: 0 });
    const collectRow = createRowCollector();
    return (await readXlsxFile(archive.buffer as ArrayBuffer)).map(({ sheet, data }) => {
      const rows: SheetRow[] = [];
      data.forEach((values, rowIndex) => collectRow(rows, rowIndex + 1, values.map(toCell)));
      return { name: sheet, rows };
    });
  } catch (error) {
    throw error instanceof DomainError
      ? error
      : createFileError("NOT_A_SPREADSHEET", "Is not a readable xlsx workbook");
  }
}
