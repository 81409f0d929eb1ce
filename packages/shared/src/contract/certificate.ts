import { z } from "zod";
import { BYTES_PER_MEGABYTE, uploadField } from "./core/binary";
import { defineEndpoint } from "./core/endpoint";

const certificateSchema = z.object({
  subjectName: z.string(),
  issuerName: z.string(),
  expiresAt: z.string(),
  uploadedAt: z.string(),
});

export type Certificate = z.output<typeof certificateSchema>;

const certificate = {
  path: "/company/certificate",
  permission: "company:manage",
  entities: ["certificate", "alerts"],
  response: certificateSchema.nullable(),
} as const;

export const certificateEndpoints = {
  get: defineEndpoint({ ...certificate, summary: "Describe the company's certificate, or null", method: "GET" }),
  upload: defineEndpoint({
    ...certificate,
    summary: "Install or replace the company's certificate from a PKCS #12 file",
    method: "POST",
    maxUploadBytes: BYTES_PER_MEGABYTE,
    body: z.object({ file: uploadField, password: z.string().max(200).default("") }),
  }),
  remove: defineEndpoint({ ...certificate, summary: "Delete the company's certificate", method: "DELETE" }),
};
