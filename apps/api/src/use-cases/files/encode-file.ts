import path from "node:path";
import type { FileContent } from "@traslia/shared/contract/core/binary";
import { createValidationError, DomainError } from "@traslia/shared/domain/errors";
import sharp from "sharp";
import type { FileRow } from "../../db/schema/files";
import type { FileRule } from "./file-rules";

const MAX_PIXEL_COUNT = 100_000_000;
const THUMBNAIL_SIDE_PIXELS = 192;
const SCALE_DOWN = { fit: "inside", withoutEnlargement: true } as const;

/** Leading bytes in hex. No other format, SVG in particular, reaches the image decoder. */
const PDF_SIGNATURE = /^255044462d/;
const IMAGE_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Each image is processed once, so libvips's cache would only hold memory.
sharp.cache(false);

type EncodedFile = Pick<FileRow, "fileName" | "contentType" | "bytes" | "thumbnailUrl">;

function rejectFile(message: string): never {
  throw createValidationError({ field: "file", code: "UNSUPPORTED_FILE", message });
}

function rejectCorruptImage(error: Error): never {
  return rejectFile(`Image cannot be decoded: ${error.message}`);
}

/** Determines the type from the content. An image is re-encoded, which drops EXIF data; a PDF is kept as it is. */
export async function encodeFile(file: FileContent, rule: FileRule): Promise<EncodedFile> {
  const { allowsPdf, imageFormat, maxSidePixels } = rule;
  const baseName = path.parse(file.fileName).name || "file";
  const signature = Buffer.from(file.bytes.subarray(0, 12)).toString("hex");

  if (allowsPdf && PDF_SIGNATURE.test(signature)) {
    const bytes = Buffer.from(file.bytes);
    return { bytes, fileName: `${baseName}.pdf`, contentType: "application/pdf", thumbnailUrl: null };
  }
  if (!IMAGE_SIGNATURE.test(signature)) rejectFile(`Must be ${allowsPdf ? "PDF, " : ""}JPEG, PNG or WebP`);

  const image = sharp(file.bytes, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectCorruptImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new DomainError("PAYLOAD_TOO_LARGE", `file has ${width}x${height} pixels; the limit is ${MAX_PIXEL_COUNT}`);
  }
  const bytes = await image
    .resize(maxSidePixels, maxSidePixels, SCALE_DOWN)
    .flatten(imageFormat === "jpeg" && { background: "white" })
    .toFormat(imageFormat)
    .toBuffer()
    .catch(rejectCorruptImage);
  const thumbnail = await sharp(bytes).resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS, SCALE_DOWN).toBuffer();

  const contentType = `image/${imageFormat}`;
  const thumbnailUrl = `data:${contentType};base64,${thumbnail.toString("base64")}`;
  return { bytes, fileName: `${baseName}.${imageFormat}`, contentType, thumbnailUrl };
}
