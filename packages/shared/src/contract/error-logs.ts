import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { createOptionalTextField, createTextField, instantField } from "./core/fields";
import { createPageSchema, pageQuerySchema } from "./core/page";
import { idParamsSchema, requestIdShape } from "./core/resource";

export const MAX_ERROR_TEXT_LENGTH = 4000;

const errorLogSchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  screen: z.string(),
  message: z.string(),
  stack: z.string().nullable(),
  at: z.string(),
});

const newErrorLogSchema = z.object({
  ...requestIdShape,
  screen: createTextField(200),
  message: createTextField(MAX_ERROR_TEXT_LENGTH),
  stack: createOptionalTextField(MAX_ERROR_TEXT_LENGTH).optional(),
  at: instantField.optional(),
});

const errorLogQuerySchema = pageQuerySchema.extend({
  /** The start of an entry's id, in any letter case, with or without separators. */
  reference: createOptionalTextField(60).optional(),
});

export type ErrorLog = z.output<typeof errorLogSchema>;
export type NewErrorLog = z.output<typeof newErrorLogSchema>;
export type ErrorLogQuery = z.output<typeof errorLogQuerySchema>;

export const errorLogEndpoints = {
  list: defineEndpoint({
    summary: "List logged failures, newest first",
    method: "GET",
    path: "/error-logs",
    permission: "errorLogs:read",
    entities: ["errorLogs"],
    query: errorLogQuerySchema,
    response: createPageSchema(errorLogSchema),
  }),
  get: defineEndpoint({
    summary: "Read a logged failure by its reference",
    method: "GET",
    path: "/error-logs/:id",
    permission: "errorLogs:read",
    entities: ["errorLogs"],
    params: idParamsSchema,
    response: errorLogSchema,
  }),
  create: defineEndpoint({
    summary: "Log a failure; its id is the reference shown to the user",
    method: "POST",
    path: "/error-logs",
    permission: "account:use",
    entities: ["errorLogs"],
    body: newErrorLogSchema,
    response: errorLogSchema,
  }),
};
