import { z } from "zod";
import { VTC_FAILURES, VTC_OPERATIONS, VTC_SETUP_FAILURES } from "../domain/vtc/vtc-failures";
import { defineEndpoint } from "./core/endpoint";
import { describeIssue } from "./core/field-errors";
import { createNormalizedField, dateField, idField } from "./core/fields";
import { MAX_PAGE_SIZE } from "./core/page";
import { expectedVersionShape, idParamsSchema, requestIdShape } from "./core/resource";
import { driverServiceSchema, serviceSchema } from "./services";
import { partialVtcDataSchema } from "./vtc-data";

/** The register's ids are 64-bit integers. */
const referenceField = createNormalizedField(
  (text) => /^0*([1-9]\d{0,18})$/.exec(text.replace(/[\s.]/g, ""))?.[1] ?? null,
  "INVALID_INTEGER",
  "Must be a positive integer of at most 19 digits",
);

const referenceEntrySchema = z.object({ vtcRef: referenceField, ...expectedVersionShape });

const attemptSchema = z.object({
  id: z.string(),
  operation: z.enum(VTC_OPERATIONS),
  at: z.string(),
  /** Null for the background job. */
  userName: z.string().nullable(),
  isPending: z.boolean(),
  failure: z.enum(VTC_FAILURES).nullable(),
  resultCode: z.string().nullable(),
  /** The ministry's own record of the error. */
  errorId: z.string().nullable(),
  reference: z.string().nullable(),
  data: partialVtcDataSchema.nullable(),
});

const communicationSchema = z.object({
  data: partialVtcDataSchema,
  /** What the register holds, which may be outdated. */
  registration: z
    .object({ reference: z.string(), data: partialVtcDataSchema, isManual: z.boolean(), isStarted: z.boolean() })
    .nullable(),
  setupFailure: z.enum(VTC_SETUP_FAILURES).nullable(),
  mayHaveDuplicate: z.boolean(),
  nextAttemptAt: z.string().nullable(),
  /** The latest 100, newest first. */
  attempts: z.array(attemptSchema),
});

const runSchema = z
  .object({
    ...requestIdShape,
    date: dateField.optional(),
    serviceIds: z.array(idField).min(1).max(MAX_PAGE_SIZE).optional(),
  })
  .refine(({ date, serviceIds }) => !date !== !serviceIds, {
    path: ["date"],
    ...describeIssue("REQUIRED", "Exactly one of date and serviceIds is required"),
  });

/** Services that were already communicated, or need no communication, are in neither count. */
const runResultSchema = z.object({ sentCount: z.number(), failedCount: z.number() });

export type VtcReferenceEntry = z.output<typeof referenceEntrySchema>;
export type VtcAttempt = z.output<typeof attemptSchema>;
export type VtcCommunication = z.output<typeof communicationSchema>;
export type VtcRun = z.output<typeof runSchema>;

const common = { permission: "services:manage", entities: ["services"] } as const;

export const vtcEndpoints = {
  get: defineEndpoint({
    ...common,
    summary: "Read a service's values for the VTC register, what the register holds, and each attempt",
    method: "GET",
    path: "/services/:id/vtc",
    params: idParamsSchema,
    response: communicationSchema,
  }),
  communicate: defineEndpoint({
    ...common,
    summary: "Communicate a service to the VTC register; the result is in vtcStatus and vtcFailure",
    method: "POST",
    path: "/services/:id/vtc",
    permission: "services:read",
    params: idParamsSchema,
    body: z.object({
      /** Sends a registration again although the outcome of the previous one is unknown. */
      allowDuplicate: z.boolean().default(false),
    }),
    response: serviceSchema,
    responseByRole: { driver: driverServiceSchema },
  }),
  enterReference: defineEndpoint({
    ...common,
    summary: "Record the reference of a communication made on the ministry's site",
    method: "POST",
    path: "/services/:id/vtc/reference",
    params: idParamsSchema,
    body: referenceEntrySchema,
    response: serviceSchema,
  }),
  run: defineEndpoint({
    ...common,
    summary: "Communicate the pending services of a day, or those among serviceIds",
    method: "POST",
    path: "/vtc-runs",
    isLongRunning: true,
    body: runSchema,
    response: runResultSchema,
  }),
};
