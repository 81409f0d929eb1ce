import { isUtf8 } from "node:buffer";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import type { ImportKind } from "@traslia/shared/domain/imports/import-fields";
import { HEADER_SEARCH_ROW_COUNT } from "@traslia/shared/domain/imports/locate-tables";
import { recognizeHeadings } from "@traslia/shared/domain/imports/recognize-headings";
import type { Sheet, SheetRow } from "@traslia/shared/domain/imports/sheet";
import Papa from "papaparse";
import { createRowCollector } from "./create-row-collector";
import { createFileError } from "./file-errors";

/** In ascending order of how often they occur inside a cell. */
const DELIMITERS = ["\t", ";", "|", ","];
const SAMPLE_LENGTH = 32_768;
const OTHER_FORMAT_PATTERN = /^(%PDF|\s*<)|[\x01-\x08]/;

/** The delimiter that gives the most known headings, else the first that splits most lines. Titles mislead Papa's guess. */
function selectDelimiter(kind: ImportKind, sample: string): string {
  const lines = sample.split("\n").filter(Boolean).slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = lines.map((line) => line.split(delimiter));
    const headingCounts = rows.map((cells) => recognizeHeadings(kind, cells).size);
    const isSingleColumn = kind !== "services" && rows[0]?.length === 1 && headingCounts[0] === 1;
    const splitsMostLines = rows.filter((cells) => cells.length > 1).length > rows.length / 2;
    return Math.max(Number(isSingleColumn || splitsMostLines), ...headingCounts.filter((count) => count > 1));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

/** Reads CSV or pasted cells in the encodings that spreadsheets save: UTF-8, UTF-16 and Windows-1252. */
export function readDelimitedText(kind: ImportKind, bytes: Uint8Array): Sheet {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252").replace(/\r\n?/g, "\n");
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (OTHER_FORMAT_PATTERN.test(sample)) throw createFileError("NOT_A_SPREADSHEET", "Must be xlsx or delimited text");

  const delimiter = selectDelimiter(kind, sample);
  // Papa recognises an opening quote only directly after the delimiter.
  const paddedFieldPattern = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*){0,999}")`, "gm");
  const collectRow = createRowCollector();
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text.replace(paddedFieldPattern, "$1$2"), {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole file into lines before the row limit can stop it.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0)
        throw createFileError("UNCLOSED_QUOTE", `Row ${rowNumber} has an unbalanced quote`, { rowNumber });
      collectRow(rows, rowNumber, data);
    },
  });
  return { name: null, rows };
}
