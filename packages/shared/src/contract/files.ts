import { z } from "zod";
import { BYTES_PER_MEGABYTE, fileResponseSchema, uploadField } from "./core/binary";
import { API_BASE_PATH, defineEndpoint } from "./core/endpoint";
import { idParamsSchema, requestIdShape } from "./core/resource";

/** Each purpose has its access rules in the API's `use-cases/files/file-rules.ts`. */
export const FILE_PURPOSES = ["receipt", "incident", "document", "logo"] as const;
export type FilePurpose = (typeof FILE_PURPOSES)[number];

/** Followed by a file's id, the path at which `fileEndpoints.download` serves it. */
export const FILE_URL_PREFIX = `${API_BASE_PATH}/files/`;

const storedFileSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  contentType: z.string(),
  byteCount: z.number(),
  /** A `data:` URL; null for a PDF. */
  thumbnailUrl: z.string().nullable(),
});

export type StoredFile = z.output<typeof storedFileSchema>;

// A stored file never changes, so no entity invalidates it.
const common = { permission: "account:use", entities: [] } as const;

export const fileEndpoints = {
  upload: defineEndpoint({
    ...common,
    summary: "Store a JPEG, PNG, WebP or PDF file, to be attached to a record by its id",
    method: "POST",
    path: "/files",
    maxUploadBytes: 15 * BYTES_PER_MEGABYTE,
    body: z.object({ ...requestIdShape, purpose: z.enum(FILE_PURPOSES), file: uploadField }),
    response: storedFileSchema,
  }),
  getMetadata: defineEndpoint({
    ...common,
    summary: "Read a file's name, type and thumbnail",
    method: "GET",
    path: "/files/:id/metadata",
    params: idParamsSchema,
    response: storedFileSchema,
  }),
  download: defineEndpoint({
    ...common,
    summary: "Download a file",
    method: "GET",
    path: "/files/:id",
    params: idParamsSchema,
    response: fileResponseSchema,
  }),
};
