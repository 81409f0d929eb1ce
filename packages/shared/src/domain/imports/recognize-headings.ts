import { normalizeSearchText } from "../input/normalize-text";
import { IMPORT_KINDS, type ImportField, type ImportKind } from "./import-fields";
import { KNOWN_HEADINGS } from "./known-headings";
import type { Cell } from "./sheet";

const MAX_HEADING_LENGTH = 60;
const STOP_WORD_PATTERN = /\b(del?|la|el|y|of|the|and|de[rs]|und|n[or]?|nro|num|numero|number|nummer|eur|euros)\b/g;

/** `Nº de vuelo`, `num_vuelo` and `VUELO` have the same key. */
function getHeadingKey(heading: string): string {
  return normalizeSearchText(heading.replace(/([a-z])([A-Z])/g, "$1 $2"))
    .replaceAll("ß", "ss")
    .replace(/[^a-z\d]+/g, " ")
    .replace(STOP_WORD_PATTERN, "")
    .replaceAll(" ", "");
}

function indexHeadings(kind: ImportKind): Map<string, { field: ImportField; rank: number }> {
  return new Map(
    Object.entries(KNOWN_HEADINGS[kind]).flatMap(([field, headings]) =>
      headings.split(",").map((heading, rank) => [getHeadingKey(heading), { field: field as ImportField, rank }]),
    ),
  );
}

const HEADING_INDEXES = new Map(IMPORT_KINDS.map((kind) => [kind, indexHeadings(kind)]));

/** The field of each recognised cell, by column index. No field occurs twice. */
export function recognizeHeadings(kind: ImportKind, cells: readonly Cell[]): Map<number, ImportField> {
  const bestColumns = new Map<ImportField, { columnIndex: number; rank: number }>();
  for (const [columnIndex, cell] of cells.entries()) {
    if (typeof cell !== "string" || cell.length > MAX_HEADING_LENGTH) continue;
    const match = HEADING_INDEXES.get(kind)!.get(getHeadingKey(cell));
    if (match && match.rank < (bestColumns.get(match.field)?.rank ?? Infinity))
      bestColumns.set(match.field, { columnIndex, rank: match.rank });
  }
  return new Map([...bestColumns].map(([field, { columnIndex }]) => [columnIndex, field]));
}
