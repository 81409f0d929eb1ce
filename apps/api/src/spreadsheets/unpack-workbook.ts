import { MAX_UNPACKED_IMPORT_BYTES } from "@traslia/shared/contract/imports";
import { Unzip, UnzipInflate } from "fflate";
import { createLimitError } from "./file-errors";

/** Deflate expands a chunk about a thousandfold at most, which bounds the excess over the limit. */
const CHUNK_BYTES = 8192;
const MAX_GRID_CELL_COUNT = 12_000_000;
const REFERENCE_PATTERN = /\sr\s*=\s*["']([A-Z]*)([^"']*)["'](?=([^<>]{0,80}\/>)?)/g;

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

/** The XML parts of an xlsx file by path. Counts the inflated bytes, because an archive's declared sizes can be false. */
export function unpackWorkbook(bytes: Uint8Array): Record<string, Uint8Array> {
  const parts: Record<string, Buffer> = {};
  let unpackedByteCount = 0;
  const archive = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      unpackedByteCount += chunk.length;
      if (Math.max(unpackedByteCount, entry.originalSize ?? 0) > MAX_UNPACKED_IMPORT_BYTES)
        throw createLimitError(MAX_UNPACKED_IMPORT_BYTES, "bytes when unpacked");
      chunks.push(chunk);
      if (isFinal) parts[entry.name] = Buffer.concat(chunks);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES)
    archive.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);

  const gridCellCount = Object.values(parts)
    .filter((part) => part.includes("sheetData"))
    .reduce((count, part) => count + countGridCells(part.toString("latin1")), 0);
  if (!(gridCellCount <= MAX_GRID_CELL_COUNT)) throw createLimitError(MAX_GRID_CELL_COUNT, "cells");
  return parts;
}
