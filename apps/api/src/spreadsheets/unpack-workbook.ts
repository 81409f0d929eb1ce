import { MAX_UNPACKED_IMPORT_BYTES } from "@traslia/shared/contract/imports";
import { Unzip, UnzipInflate } from "fflate";
import { createLimitError } from "./file-errors";

/** Deflate expands a chunk about a thousandfold at most, which bounds the excess over the limit. */
const CHUNK_BYTES = 8192;

/** The XML parts of an xlsx file by path. Counts the inflated bytes, because an archive's declared sizes can be false. */
export function unpackWorkbook(bytes: Uint8Array): Record<string, Buffer> {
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
  return parts;
}
