import { z } from "zod";
import { SUBMISSION_FAILURES } from "../domain/verifactu/flow-control";
import { RECORD_KINDS, RECORD_STATUSES } from "../domain/verifactu/record-status";
import { defineEndpoint } from "./core/endpoint";

export const verifactuRecordSchema = z.object({
  id: z.string(),
  kind: z.enum(RECORD_KINDS),
  generatedAt: z.string(),
  recordHash: z.string(),
  status: z.enum(RECORD_STATUSES),
  errorCode: z.string().nullable(),
  /** The tax agency's own text, in Spanish. */
  errorMessage: z.string().nullable(),
  /** The tax agency's receipt, `CSV`. */
  receiptCode: z.string().nullable(),
});

export const producerSchema = z.object({
  name: z.string(),
  taxId: z.string(),
  address: z.string(),
  declarationDate: z.string(),
  declarationLocation: z.string(),
});

const verifactuStatusSchema = z.object({
  /** Null unless the server has `AEAT_URL` and the producer's declaration. */
  producer: producerSchema.nullable(),
  pendingCount: z.number(),
  nextSubmissionAt: z.string().nullable(),
  failure: z.enum(SUBMISSION_FAILURES).nullable(),
  failureMessage: z.string().nullable(),
});

export type Producer = z.output<typeof producerSchema>;
export type VerifactuStatus = z.output<typeof verifactuStatusSchema>;

export const verifactuEndpoints = {
  getStatus: defineEndpoint({
    summary: "Read the state of the VERI*FACTU queue and the producer's declaration",
    method: "GET",
    path: "/verifactu",
    permission: "billing:manage",
    entities: ["invoices"],
    response: verifactuStatusSchema,
  }),
  retry: defineEndpoint({
    summary: "Resume submission after a failure, without waiting for the retry delay",
    method: "POST",
    path: "/verifactu/retry",
    permission: "billing:manage",
    entities: ["invoices", "alerts"],
    response: verifactuStatusSchema,
  }),
};
