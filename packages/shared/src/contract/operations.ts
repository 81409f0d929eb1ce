import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { failureEnvelopeSchema } from "./core/envelope";
import { idParamsSchema } from "./core/resource";

export const OPERATION_STATES = ["running", "succeeded", "failed"] as const;

/** The `data` of a 202 response. */
export const acceptedOperationSchema = z.object({ operationId: z.string() });

export const operationErrorSchema = failureEnvelopeSchema.shape.error.omit({ referenceId: true });

const operationSchema = z.object({
  id: z.string(),
  state: z.enum(OPERATION_STATES),
  /** From 0 to 1. */
  progress: z.number(),
  /** Once it has succeeded, the response of the endpoint that started the operation. */
  result: z.unknown(),
  /** A cancelled operation fails with `OPERATION_CANCELLED`. */
  error: operationErrorSchema.nullable(),
});

export type Operation = z.output<typeof operationSchema>;
export type OperationError = z.output<typeof operationErrorSchema>;

const member = {
  path: "/operations/:id",
  permission: "account:use",
  entities: [],
  params: idParamsSchema,
  response: operationSchema,
} as const;

export const operationEndpoints = {
  get: defineEndpoint({ ...member, summary: "Read a long operation that the caller started", method: "GET" }),
  cancel: defineEndpoint({ ...member, summary: "Cancel a long operation; committed work stays", method: "DELETE" }),
};
