import { z } from "zod";
import type { Endpoint } from "./endpoint";
import { describeIssue } from "./field-errors";

export const BYTES_PER_MEGABYTE = 1024 * 1024;

type FileMetadata = { fileName: string; contentType: string };

/** A received file. In an upload, `fileName` and `contentType` are the sender's unverified claims. */
export type FileContent = FileMetadata & { bytes: Uint8Array };

/** What a handler returns. A stream is read after the handler's transaction has ended. */
export type OutgoingFile = FileMetadata & { bytes: Uint8Array | AsyncIterable<Uint8Array> };

/** A file on the device, in the form that React Native's `FormData` takes. */
export type LocalFile = { uri: string; name: string; type: string };

/** As an endpoint's `response`: the body is the file itself, without an envelope. */
export const fileResponseSchema = z.custom(Boolean, "Must be an attachment") as z.ZodType<FileContent, OutgoingFile>;

/** The `file` field in the body of an endpoint that has `maxUploadBytes`. */
export const uploadField = z
  .custom((value) => typeof value === "object" && value !== null, describeIssue("REQUIRED", "Must be a file"))
  .meta({ type: "string", format: "binary" }) as z.ZodType<FileContent, Blob | LocalFile>;

export function hasFileResponse(endpoint: Endpoint): boolean {
  return endpoint.response === fileResponseSchema;
}

/** The multipart form of `body`. Null and undefined fields are omitted. */
export function buildFormData(body: object): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value !== undefined && value !== null) formData.append(name, name === "file" ? value : String(value));
  }
  return formData;
}
