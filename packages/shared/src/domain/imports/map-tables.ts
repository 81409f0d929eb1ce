import type { ImportColumn, ImportLayout, ImportOptions } from "../../contract/imports";
import { groupBy } from "../collections";
import { normalizeSearchText } from "../input/normalize-text";
import { FIELDS_BY_IMPORT_KIND, type ImportField, type ImportKind } from "./import-fields";
import { locateTables, type LocatedTable } from "./locate-tables";
import { getColumnLetters, listCellValues, type CellValue, type Sheet, type SheetRow } from "./sheet";

const MAX_LABEL_LENGTH = 80;
const MAX_TOTALS_TEXT_COUNT = 2;
const TOTAL_LABEL_PATTERN = /^((sub|grand )?total(e?s)?|suma|summe|gesamt(summe)?)\b/i;
const DATE_OR_TIME_PATTERN = /\d[:/]\d|\d[-.]\d\d?[-.]\d/;

export type MappedColumn = ImportColumn & { columnIndex: number };

export type MappedTable = {
  sheetName: string | null;
  columnsByField: Map<ImportField | null, MappedColumn[]>;
  rows: SheetRow[];
};

/** A totals row or, in a booking list, a line of text between or below the bookings. */
function isAnnotationRow(kind: ImportKind, { cells }: SheetRow): boolean {
  const values = listCellValues(cells).map(String);
  if (kind !== "services") return /^(total(es)?[^a-z]*|[^\p{L}\d]+)$/iu.test(values.join(" "));
  if (values.length === 1) return true;
  // A booking for `Suma Patel` or `Total Travel` has a date, a time or more text than a totals row.
  return (
    values.some((value) => TOTAL_LABEL_PATTERN.test(value)) &&
    !values.some((value) => DATE_OR_TIME_PATTERN.test(value)) &&
    values.filter((value) => /^\p{L}/u.test(value)).length <= MAX_TOTALS_TEXT_COUNT
  );
}

function truncateLabel(value: CellValue): string {
  return [...String(value).replace(/\s+/g, " ")].slice(0, MAX_LABEL_LENGTH).join("").trim();
}

/** A column without a heading is named by its letters, which also distinguish a repeated heading. */
function listColumns({ headerCells, detectedFields }: LocatedTable, rows: readonly SheetRow[]): MappedColumn[] {
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), headerCells.length);
  return Array.from({ length: columnCount }).flatMap((_, columnIndex) => {
    const headerCell = headerCells[columnIndex] ?? null;
    const sample = rows.find(({ cells }) => (cells[columnIndex] ?? null) !== null)?.cells[columnIndex] ?? null;
    if (headerCell === null && sample === null) return [];

    const letters = getColumnLetters(columnIndex);
    const suffix = headerCells.indexOf(headerCell) < columnIndex ? ` (${letters})` : "";
    return {
      columnIndex,
      heading: headerCell === null ? letters : truncateLabel(headerCell) + suffix,
      field: detectedFields.get(columnIndex) ?? null,
      sample: sample === null ? null : truncateLabel(sample),
    };
  });
}

/** Finds the data rows of `sheets` and the field of each column. `mapping` overrides the detected fields. */
export function mapTables(
  kind: ImportKind,
  sheets: readonly Sheet[],
  mapping: ImportOptions["mapping"] = {},
): { tables: MappedTable[]; layout: ImportLayout } {
  const allowedFields: readonly (ImportField | null)[] = [null, ...FIELDS_BY_IMPORT_KIND[kind]];
  const overrides = new Map(Object.entries(mapping).map(([heading, field]) => [normalizeSearchText(heading), field]));
  const columnsByHeading = new Map<string, ImportColumn>();
  let ignoredRowCount = 0;

  const tables = locateTables(kind, sheets).map((table) => {
    const rows = table.rows.filter((row) => !isAnnotationRow(kind, row));
    ignoredRowCount += table.rows.length - rows.length;
    const columns = rows.length > 0 ? listColumns(table, rows) : [];
    for (const column of columns) {
      const key = normalizeSearchText(column.heading);
      const field = overrides.get(key);
      if (field !== undefined && allowedFields.includes(field)) column.field = field;
      if (!columnsByHeading.get(key)?.sample) columnsByHeading.set(key, column);
    }
    return { sheetName: table.sheetName, rows, columnsByField: groupBy(columns, (column) => column.field) };
  });

  const readSheetNames = new Set(tables.map((table) => table.sheetName));
  const ignoredSheetNames = sheets.flatMap(({ name }) => (name && !readSheetNames.has(name) ? [name] : []));
  return {
    tables: readSheetNames.size > 1 ? tables : tables.map((table) => ({ ...table, sheetName: null })),
    layout: { columns: [...columnsByHeading.values()], ignoredRowCount, ignoredSheetNames },
  };
}

/** Every value in the columns that are mapped to `fields`. */
export function listFieldValues(tables: readonly MappedTable[], ...fields: ImportField[]): CellValue[] {
  return tables.flatMap(({ columnsByField, rows }) =>
    fields
      .flatMap((field) => columnsByField.get(field) ?? [])
      .flatMap(({ columnIndex }) => listCellValues(rows.map(({ cells }) => cells[columnIndex]))),
  );
}
