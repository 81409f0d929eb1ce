import { z } from "zod";
import { LANGUAGES } from "../domain/languages";
import { documentSummarySchema, serviceSummarySchema } from "./alert-kinds";
import { defineEndpoint } from "./core/endpoint";
import { idField } from "./core/fields";
import { createPageSchema, pageQuerySchema } from "./core/page";

export const REMINDER_KINDS = ["service", "document"] as const;

const reminderSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(REMINDER_KINDS),
  targetId: z.string(),
  dueAt: z.string(),
  /** Whether the server has announced it with `reminderDue`. */
  sent: z.boolean(),
  service: serviceSummarySchema.pick({ start: true, pickup: true, dropoff: true }).nullable(),
  document: documentSummarySchema.nullable(),
});

const serviceVersionSchema = z.object({ id: idField, version: z.int32().min(1) });

export type Reminder = z.output<typeof reminderSchema>;
export type ServiceVersion = z.output<typeof serviceVersionSchema>;

export const reminderEndpoints = {
  list: defineEndpoint({
    summary: "List the caller's reminders in order of dueAt",
    method: "GET",
    path: "/reminders",
    permission: "account:use",
    entities: ["reminders"],
    query: pageQuerySchema,
    response: createPageSchema(reminderSchema),
  }),
  updatePreferences: defineEndpoint({
    summary: "Set the language of the caller's emails",
    method: "PATCH",
    path: "/reminders/preferences",
    permission: "account:use",
    entities: [],
    body: z.object({ language: z.enum(LANGUAGES) }),
    response: z.null(),
  }),
  reportDelivery: defineEndpoint({
    summary: "Report the version of every service that the driver's device holds",
    method: "POST",
    path: "/delivery-receipts",
    permission: "services:drive",
    entities: [],
    body: z.object({ services: z.array(serviceVersionSchema).max(10_000) }),
    response: z.null(),
  }),
};
