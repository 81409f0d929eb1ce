import { getColumnLetters } from "@traslia/shared/domain/imports/sheet";
import { DAY_MS } from "@traslia/shared/domain/time/clock";
import { toWallClockMs } from "@traslia/shared/domain/time/wall-clock";
import { CELL_STYLES, SPREADSHEET_NAMESPACE, XML_DECLARATION } from "./workbook-parts";

const UNIX_EPOCH_SERIAL_DAY = 25_569;
const CHARACTER_OUTSIDE_XML_PATTERN = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export type CellType = keyof typeof CELL_STYLES;
export type CellValue = string | number | null | undefined;
type Cell = { type: CellType; value: CellValue };

export const SHEET_END_XML = "</sheetData></worksheet>";

/** Spreadsheets decode `_x0041_` as a character, so the underscore of such a sequence is itself escaped. */
function escapeText(text: string): string {
  return text
    .replace(CHARACTER_OUTSIDE_XML_PATTERN, "")
    .replace(/_(?=x[\dA-Fa-f]{4}_)/g, "_x005F_")
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A spreadsheet date has no zone, so an instant becomes the wall-clock time in `timeZone`. */
function toCellNumber({ type, value }: Cell, timeZone: string): number {
  if (type !== "date" && type !== "instant") return Number(value);
  const instantMs = Date.parse(String(value));
  return UNIX_EPOCH_SERIAL_DAY + (type === "instant" ? toWallClockMs(instantMs, timeZone) : instantMs) / DAY_MS;
}

/** Text is an inline string, which no spreadsheet evaluates. */
export function buildRowXml(rowNumber: number, cells: readonly Cell[], timeZone: string): string {
  const elements = cells.map((cell, index) => {
    if (cell.value === null || cell.value === undefined) return "";
    const attributes = `r="${getColumnLetters(index)}${rowNumber}" s="${CELL_STYLES[cell.type].styleIndex}"`;
    return cell.type === "text" || cell.type === "heading"
      ? `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${escapeText(String(cell.value))}</t></is></c>`
      : `<c ${attributes}><v>${toCellNumber(cell, timeZone)}</v></c>`;
  });
  return `<row r="${rowNumber}">${elements.join("")}</row>`;
}

/** Sets the column widths and freezes the first row. */
export function buildSheetStartXml(columnWidths: readonly number[]): string {
  const columns = columnWidths.map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${columns.join("")}</cols>
    <sheetData>`;
}
