import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "@traslia/shared/contract/imports";
import { createLimitError } from "./file-errors";

const MAX_GRID_CELL_COUNT = 12_000_000;
/** With a margin for headings and blank strings, which `createRowCollector` leaves out of its exact count. */
const MAX_FILLED_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT;
const EXCEL_MAX_ROW_COUNT = 1_048_576;
const EXCEL_MAX_COLUMN_COUNT = 16_384;

const REFERENCE_PATTERN = /\sr\s*=\s*["']([A-Z]*)([^"']*)["'](?=([^<>]{0,80}\/>)?)/g;
/** The start tag of a row, of a cell, or of a value that is not empty. */
const TAG_PATTERN = /<(?:\w{1,20}:)?(?:(row|c)[\s/>]|[vt](?:\s[^<>]{0,40})?>[^<])/g;

/** The size of the grid that the xlsx reader allocates, which one distant cell makes huge. NaN for a malformed reference. */
function countGridCells(sheetXml: string): number {
  let [rowCount, dataRowCount, dataColumnCount] = [0, 0, 0];
  for (const [, letters, digits, emptyElementEnd] of sheetXml.matchAll(REFERENCE_PATTERN)) {
    rowCount = Math.max(rowCount, Number(digits));
    if (!letters || emptyElementEnd) continue;
    const columnNumber = [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
    dataColumnCount = Math.max(dataColumnCount, columnNumber);
    dataRowCount = rowCount;
  }
  return rowCount + dataRowCount * dataColumnCount;
}

/** Counts elements, because a row or cell may omit its reference. Stops above `MAX_FILLED_ROW_COUNT`. */
function countFilledRows(sheetXml: string): number {
  let [rowCount, filledRowCount, cellCount, isFilled] = [0, 0, 0, false];
  for (const [, tagName] of sheetXml.matchAll(TAG_PATTERN)) {
    if (tagName === "row") [rowCount, cellCount, isFilled] = [rowCount + 1, 0, false];
    else if (tagName === "c") cellCount += 1;
    else if (!isFilled) [filledRowCount, isFilled] = [filledRowCount + 1, true];

    if (rowCount > EXCEL_MAX_ROW_COUNT) throw createLimitError(MAX_IMPORT_ROW_COUNT, "rows");
    if (cellCount > EXCEL_MAX_COLUMN_COUNT) throw createLimitError(MAX_IMPORT_COLUMN_COUNT, "columns");
    if (filledRowCount > MAX_FILLED_ROW_COUNT) break;
  }
  return filledRowCount;
}

/** The xlsx reader needs a minute and a gigabyte for a million rows, so a workbook's sheets are measured first. */
export function assertSheetLimits(sheetXmls: string[]): void {
  let [filledRowCount, gridCellCount] = [0, 0];
  for (const sheetXml of sheetXmls) {
    filledRowCount += countFilledRows(sheetXml);
    if (filledRowCount > MAX_FILLED_ROW_COUNT) throw createLimitError(MAX_IMPORT_ROW_COUNT, "rows");
    gridCellCount += countGridCells(sheetXml);
    if (!(gridCellCount <= MAX_GRID_CELL_COUNT)) throw createLimitError(MAX_GRID_CELL_COUNT, "cells");
  }
}
