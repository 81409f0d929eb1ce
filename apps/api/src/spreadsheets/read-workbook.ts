import { DomainError } from "@traslia/shared/domain/errors";
import { splitTimestamp } from "@traslia/shared/domain/imports/date-cells";
import type { Cell, Sheet, SheetRow } from "@traslia/shared/domain/imports/sheet";
import { zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { assertSheetLimits } from "./assert-sheet-limits";
import { createRowCollector } from "./create-row-collector";
import { createFileError } from "./file-errors";
import { normalizeSheet } from "./normalize-sheet";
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

/** The reader has no limits of its own, so it receives only sheets that have been measured. */
function repackWorkbook(bytes: Uint8Array): Uint8Array {
  const parts = unpackWorkbook(bytes);
  const sheetPaths = Object.keys(parts).filter((path) => parts[path]!.includes("sheetData"));
  // Latin-1 maps bytes to characters one to one, whatever the part's encoding.
  const sheetXmls = sheetPaths.map((path) => normalizeSheet(parts[path]!.toString("latin1")));
  assertSheetLimits(sheetXmls);
  for (const [index, path] of sheetPaths.entries()) parts[path] = Buffer.from(sheetXmls[index]!, "latin1");
  return zipSync(parts, { level: 0 });
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const archive = repackWorkbook(bytes);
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
