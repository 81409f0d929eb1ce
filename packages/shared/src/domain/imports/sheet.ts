/** Trimmed text or a number. A date or time cell is text: `2027-08-07 05:15` or `05:15`. */
export type CellValue = string | number;
export type Cell = CellValue | null;

export type SheetRow = { rowNumber: number; cells: Cell[] };

/** `rows` omits empty rows. `name` is null for delimited text. */
export type Sheet = { name: string | null; rows: SheetRow[] };

/** `A` for index 0, `AA` for index 26. */
export function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? "" : getColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

export function listCellValues(cells: readonly (Cell | undefined)[]): CellValue[] {
  return cells.filter((cell) => cell !== null && cell !== undefined);
}
