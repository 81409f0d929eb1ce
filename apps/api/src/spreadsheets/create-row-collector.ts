import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "@traslia/shared/contract/imports";
import type { Cell, SheetRow } from "@traslia/shared/domain/imports/sheet";
import { createLimitError } from "./file-errors";

/** Allows for titles, headers and totals, which do not count towards the limit on data rows. */
const MAX_FILE_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 2000;

/** Excel's own limit. */
const MAX_CELL_LENGTH = 32_767;

const INVISIBLE_CHARACTER_PATTERN = /[^\P{Cc}\t\n]|[\u200b\ufeff]/gu;

function normalizeCell(cell: Cell): Cell {
  if (typeof cell !== "string") return cell;
  if (cell.length > MAX_CELL_LENGTH) throw createLimitError(MAX_CELL_LENGTH, "characters in one cell");
  const text = cell.normalize().replace(INVISIBLE_CHARACTER_PATTERN, "").replaceAll("\u00a0", " ").trim();
  // Exports write `="000731"` to keep leading zeros.
  return text.replace(/^="(.*)"$/, "$1") || null;
}

/** Returns a function that appends a normalised, non-empty row to `rows`, and throws once the file passes a limit. */
export function createRowCollector(): (rows: SheetRow[], rowNumber: number, rawCells: Cell[]) => void {
  let rowCount = 0;
  return (rows, rowNumber, rawCells) => {
    const columnCount = rawCells.findLastIndex((cell) => cell !== null && cell !== "") + 1;
    if (columnCount > MAX_IMPORT_COLUMN_COUNT) throw createLimitError(MAX_IMPORT_COLUMN_COUNT, "columns");
    const cells = rawCells.slice(0, columnCount).map(normalizeCell);
    if (cells.every((cell) => cell === null)) return;
    rowCount += 1;
    if (rowCount > MAX_FILE_ROW_COUNT) throw createLimitError(MAX_IMPORT_ROW_COUNT, "rows");
    rows.push({ rowNumber, cells });
  };
}
