import { unescape } from "node:querystring";
import { promisify } from "node:util";
import { BYTES_PER_MEGABYTE, type FileContent } from "@traslia/shared/contract/core/binary";
import { createValidationError, DomainError } from "@traslia/shared/domain/errors";
import type { Request, Response } from "express";
import multer, { MulterError } from "multer";

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 8192;

/** React Native passes a file's name through `encodeURIComponent`. Browsers send it unchanged. */
function decodeFileName(name: string): string {
  return /^[\w.!~*'()%-]+$/.test(name) ? unescape(name) : name;
}

/** Returns a function that sets `request.body` to the form's text fields and its `file` part. */
export function createMultipartReader(maxFileBytes: number): (request: Request, response: Response) => Promise<void> {
  const limits = { fileSize: maxFileBytes, files: 1, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES };
  const parseForm = promisify(multer({ limits, defParamCharset: "utf8" }).single("file"));
  const createSizeError = (): DomainError =>
    new DomainError("PAYLOAD_TOO_LARGE", `file exceeds ${maxFileBytes / BYTES_PER_MEGABYTE} MB`);

  return async (request, response) => {
    if (Number(request.headers["content-length"]) > maxFileBytes + MAX_FIELD_COUNT * MAX_FIELD_BYTES) {
      throw createSizeError();
    }
    await parseForm(request, response).catch((error: Error) => {
      if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") throw createSizeError();
      throw createValidationError({ field: "file", code: "INVALID", message: `Malformed form: ${error.message}` });
    });

    const file: FileContent | undefined = request.file && {
      bytes: request.file.buffer,
      fileName: [...decodeFileName(request.file.originalname).replace(/\p{C}/gu, "")].slice(-200).join(""),
      contentType: request.file.mimetype,
    };
    request.body = { ...request.body, file };
  };
}
