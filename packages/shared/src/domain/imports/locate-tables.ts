import type { ImportField, ImportKind } from "./import-fields";
import { recognizeHeadings } from "./recognize-headings";
import { listCellValues, type Cell, type Sheet, type SheetRow } from "./sheet";

/** A sheet's first header is among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 60;

/** A row is a header if it has this share of the best header's recognised headings. */
const MIN_HEADER_SCORE_RATIO = 0.6;

export type LocatedTable = {
  sheetName: string | null;
  headerCells: Cell[];
  detectedFields: Map<number, ImportField>;
  rows: SheetRow[];
};

function hasNumericCell({ cells }: SheetRow): boolean {
  return cells.some((cell) => /^\d/.test(String(cell)));
}

/** For unknown headings or none: the table starts at the first row that is more than half as wide as the widest. */
function locateUnrecognizedTable({ name, rows }: Sheet): LocatedTable {
  const widths = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => listCellValues(cells).length);
  const firstIndex = widths.findIndex((width) => width > Math.max(...widths) / 2);
  const firstRow = rows[firstIndex]!;
  const hasHeader = !hasNumericCell(firstRow) && widths[firstIndex]! > 1;
  return {
    sheetName: name,
    headerCells: hasHeader ? firstRow.cells : [],
    detectedFields: new Map(),
    rows: rows.slice(firstIndex + Number(hasHeader)),
  };
}

/** Splits non-empty `sheets` at their header rows. Titles above a header and sheets without one are left out. */
export function locateTables(kind: ImportKind, sheets: readonly Sheet[]): LocatedTable[] {
  const bestScore = sheets
    .flatMap(({ rows }) => rows.slice(0, HEADER_SEARCH_ROW_COUNT))
    .reduce((score, { cells }) => Math.max(score, recognizeHeadings(kind, cells).size), 0);
  // A booking's own cells, such as "Aeropuerto" and "Hotel", can equal two headings.
  if (bestScore < (kind === "services" ? 3 : 1)) {
    return [
      locateUnrecognizedTable(sheets.reduce((left, right) => (right.rows.length > left.rows.length ? right : left))),
    ];
  }

  return sheets.flatMap(({ name, rows }) => {
    const tables: LocatedTable[] = [];
    for (const row of rows) {
      const detectedFields = recognizeHeadings(kind, tables.length > 0 && hasNumericCell(row) ? [] : row.cells);
      if (detectedFields.size >= Math.max(bestScore * MIN_HEADER_SCORE_RATIO, tables.length > 0 ? 2 : 1))
        tables.push({ sheetName: name, headerCells: row.cells, detectedFields, rows: [] });
      else tables.at(-1)?.rows.push(row);
    }
    return tables;
  });
}
