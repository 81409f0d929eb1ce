import { pipeline } from "node:stream/promises";
import type { OutgoingFile } from "@traslia/shared/contract/core/binary";
import type { Response } from "express";

const MAX_FILE_NAME_LENGTH = 120;

/** ASCII letters, digits, `_`, `-` and inner dots only, so that the name is safe in a header and on any file system. */
function sanitizeFileName(fileName: string): string {
  const asciiName = fileName
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .replace(/[^\w.]+/g, "-");
  return asciiName.slice(-MAX_FILE_NAME_LENGTH).replace(/^-*(?=\.|$)/, "file");
}

export async function sendFile(response: Response, { bytes, fileName, contentType }: OutgoingFile): Promise<void> {
  response.attachment(sanitizeFileName(fileName)).type(contentType);
  if (bytes instanceof Uint8Array) response.send(bytes);
  else await pipeline(bytes, response);
}
