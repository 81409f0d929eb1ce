import { z } from "zod";
import { fileResponseSchema } from "./core/binary";
import { defineEndpoint } from "./core/endpoint";
import { dateField, idField, reasonField } from "./core/fields";
import { idParamsSchema, requestIdShape } from "./core/resource";
import { languageQueryShape } from "./core/table-export";

const MAX_BATCH_SIZE = 5000;
const MAX_DELAY_MINUTES = 48 * 60;

export const serviceIdsField = z.array(idField).min(1).max(MAX_BATCH_SIZE);

const batchShape = { ...requestIdShape, serviceIds: serviceIdsField };

const batchAssignmentSchema = z.object({ ...batchShape, driverId: idField.nullable(), vehicleId: idField.nullable() });
const batchCancellationSchema = z.object({ ...batchShape, reason: reasonField });
const batchDelaySchema = z.object({ ...batchShape, minutes: z.int().min(-MAX_DELAY_MINUTES).max(MAX_DELAY_MINUTES) });

const recurrenceSchema = z.object({
  ...requestIdShape,
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
  until: dateField,
  keepsAssignment: z.boolean().optional(),
});

const batchResultSchema = z.object({ serviceCount: z.number(), warningCount: z.number() });

export type BatchAssignment = z.output<typeof batchAssignmentSchema>;
export type BatchCancellation = z.output<typeof batchCancellationSchema>;
export type BatchDelay = z.output<typeof batchDelaySchema>;
export type BatchResult = z.output<typeof batchResultSchema>;
export type RecurrenceRequest = z.output<typeof recurrenceSchema>;

const batchWrite = {
  method: "POST",
  permission: "services:manage",
  entities: ["services"],
  response: batchResultSchema,
} as const;

const dayDownload = {
  method: "GET",
  permission: "services:manage",
  entities: ["services"],
  query: z.object({ date: dateField, ...languageQueryShape }),
  response: fileResponseSchema,
} as const;

export const serviceBatchEndpoints = {
  assign: defineEndpoint({
    ...batchWrite,
    summary: "Give several services one driver and vehicle",
    path: "/services/assignments",
    body: batchAssignmentSchema,
  }),
  cancel: defineEndpoint({
    ...batchWrite,
    summary: "Cancel several services",
    path: "/services/cancellations",
    body: batchCancellationSchema,
  }),
  delay: defineEndpoint({
    ...batchWrite,
    summary: "Move the start of several services",
    path: "/services/delays",
    body: batchDelaySchema,
  }),
  repeat: defineEndpoint({
    ...batchWrite,
    summary: "Create a service's later occurrences",
    path: "/services/:id/recurrence",
    params: idParamsSchema,
    body: recurrenceSchema,
  }),
  exportDay: defineEndpoint({ ...dayDownload, summary: "Download a day's services as xlsx", path: "/services/export" }),
  printDay: defineEndpoint({ ...dayDownload, summary: "Download a day's services as PDF", path: "/services/pdf" }),
};
