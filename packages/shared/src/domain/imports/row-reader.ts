import type { ImportIssue, ImportRow } from "../../contract/imports";
import type { ErrorParams } from "../errors";
import { InvalidInput, type ParseResult } from "../input/parse-result";
import type { ImportField } from "./import-fields";
import { isImportError, type ImportIssueCode } from "./import-issues";
import type { MappedColumn, MappedTable } from "./map-tables";
import { getColumnLetters, listCellValues, type Cell, type CellValue, type SheetRow } from "./sheet";

const EMPTY_MARKER_PATTERN = /^([-–—]+|s\/d|n\/[ad])$/i;
/** `#N/A`, `#REF!` and the like, in Spanish, English and German. */
const FORMULA_ERROR_PATTERN = /^#(N\/[AD]|NV|[¡¿]?[A-Z/0]+[!?])$/;
const MAX_QUOTED_LENGTH = 100;

/** `values` is null if `issues` holds an error. */
export type ParsedRow<Values> = Pick<ImportRow, "sheetName" | "rowNumber" | "label" | "issues"> & {
  values: Values | null;
};

function isFormulaError(cell: Cell): boolean {
  return typeof cell === "string" && FORMULA_ERROR_PATTERN.test(cell);
}

/** Reads one row by field and collects its issues. An empty cell is null; a field without a column is undefined. */
export class RowReader {
  private readonly issues: ImportIssue[] = [];

  constructor(
    private readonly table: MappedTable,
    private readonly row: SheetRow,
  ) {
    if (row.cells.some(isFormulaError)) this.reportFormulaErrors();
  }

  private reportFormulaErrors(): void {
    for (const [field, columns] of this.table.columnsByField) {
      if (field && columns.some((column) => isFormulaError(this.getCell(column)))) this.reportIssue(field, "INVALID");
    }
  }

  private getCell({ columnIndex }: MappedColumn): Cell {
    const cell = this.row.cells[columnIndex] ?? null;
    return typeof cell === "string" && EMPTY_MARKER_PATTERN.test(cell) ? null : cell;
  }

  /** Of several columns that are mapped to `field`, the first with a value in this row. */
  findColumn(field: ImportField): MappedColumn | undefined {
    const columns = this.table.columnsByField.get(field);
    return columns?.find((column) => this.getCell(column) !== null) ?? columns?.[0];
  }

  /** The cells of every column of `fields`, joined by line breaks. */
  readMultilineText(...fields: ImportField[]): string | null | undefined {
    const columns = fields.flatMap((field) => this.table.columnsByField.get(field) ?? []);
    if (columns.length === 0) return undefined;
    return listCellValues(columns.map((column) => this.getCell(column))).join("\n") || null;
  }

  readText(...fields: ImportField[]): string | null | undefined {
    const text = this.readMultilineText(...fields);
    return text && text.replace(/\s+/g, " ");
  }

  /** Reports a cell that `parseCell` refuses, and returns undefined for it. */
  readValue<Value>(field: ImportField, parseCell: (cell: CellValue) => ParseResult<Value>): Value | null | undefined {
    const column = this.findColumn(field);
    const cell = column && this.getCell(column);
    if (cell === null || cell === undefined) return cell;
    const result = parseCell(typeof cell === "string" ? cell.normalize("NFKC") : cell);
    return result instanceof InvalidInput ? this.reportIssue(field, result.code, result.params) : result;
  }

  /** Keeps only the first error of each field. */
  reportIssue(field: ImportField, code: ImportIssueCode, params?: ErrorParams): undefined {
    if (this.hasError(field)) return;
    const column = this.findColumn(field);
    this.issues.push({
      field,
      code: code === "REQUIRED" && !column ? "COLUMN_MISSING" : code,
      params,
      column: column && getColumnLetters(column.columnIndex),
      heading: column?.heading,
      value: this.readText(field)?.slice(0, MAX_QUOTED_LENGTH),
    });
  }

  hasError(...fields: ImportField[]): boolean {
    return this.issues.some((issue) => fields.includes(issue.field!) && isImportError(issue));
  }

  toParsedRow<Values>(label: string | null | undefined, values: Values | undefined): ParsedRow<Values> {
    return {
      sheetName: this.table.sheetName,
      rowNumber: this.row.rowNumber,
      label: label?.slice(0, MAX_QUOTED_LENGTH) ?? "",
      issues: this.issues,
      values: values && !this.issues.some(isImportError) ? values : null,
    };
  }
}

/** Invalidates each row whose key an earlier row has. */
export function rejectDuplicateRows<Values>(
  rows: readonly ParsedRow<Values>[],
  getKey: (values: Values) => string,
): ParsedRow<Values>[] {
  const rowNumbersByKey = new Map<string, number>();
  return rows.map((row) => {
    if (!row.values) return row;
    const key = getKey(row.values);
    const rowNumber = rowNumbersByKey.get(key);
    if (rowNumber) return { ...row, values: null, issues: [{ code: "DUPLICATE_ROW", params: { rowNumber } }] };
    rowNumbersByKey.set(key, row.rowNumber);
    return row;
  });
}
