import type { Booking } from "@traslia/shared/contract/bookings";
import { MAX_IMPORT_ROW_COUNT, type ImportLayout } from "@traslia/shared/contract/imports";
import { DomainError } from "@traslia/shared/domain/errors";
import { detectCellFormat, type ReadSettings } from "@traslia/shared/domain/imports/cell-format";
import type { ImportKind, RecordImportKind } from "@traslia/shared/domain/imports/import-fields";
import { mapTables } from "@traslia/shared/domain/imports/map-tables";
import { readBookings } from "@traslia/shared/domain/imports/read-bookings";
import type { ListedRecord } from "@traslia/shared/domain/imports/read-records";
import type { ParsedRow } from "@traslia/shared/domain/imports/row-reader";
import { createFileError, createLimitError } from "./file-errors";
import { readDelimitedText } from "./read-delimited-text";
import { readWorkbook } from "./read-workbook";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");

type ImportFile = { kind: ImportKind; bytes: Uint8Array; settings: ReadSettings };

export type ParsedFile = { layout: ImportLayout; hasAmbiguousDates: boolean } & (
  { kind: "services"; rows: ParsedRow<Booking>[] } | { kind: RecordImportKind; rows: ParsedRow<ListedRecord>[] }
);

async function parseRows({ kind, bytes, settings }: ImportFile): Promise<ParsedFile> {
  const isWorkbook = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  const sheets = (isWorkbook ? await readWorkbook(bytes) : [readDelimitedText(kind, bytes)]).filter(
    ({ rows }) => rows.length > 0,
  );
  if (sheets.length === 0) throw createFileError("NO_DATA_ROWS", "Is empty");

  const { tables, layout } = mapTables(kind, sheets, settings.mapping);
  const rowCount = tables.reduce((count, { rows }) => count + rows.length, 0);
  if (rowCount === 0) throw createFileError("NO_DATA_ROWS", "Has no data rows");
  if (rowCount > MAX_IMPORT_ROW_COUNT) throw createLimitError(MAX_IMPORT_ROW_COUNT, "rows");

  const format = detectCellFormat(tables, settings);
  const summary = { layout, hasAmbiguousDates: format.hasAmbiguousDates };
  if (kind === "services") return { ...summary, kind, rows: readBookings(tables, format) };
  // Loaded on demand, because the tax id validators of every country would delay a thread's first booking list.
  const { readRecords } = await import("@traslia/shared/domain/imports/read-records");
  return { ...summary, kind, rows: readRecords(kind, tables, format) };
}

/** A worker task. A refusal is returned, because a thrown error loses its code between threads. */
export function parseImportFile(
  file: ImportFile,
): Promise<ParsedFile | { refusal: Pick<DomainError, "code" | "message" | "details"> }> {
  return parseRows(file).catch((error: unknown) => {
    if (!(error instanceof DomainError)) throw error;
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  });
}
