import { z } from "zod";
import { tokenField } from "./auth";
import { fileResponseSchema } from "./core/binary";
import { phoneField } from "./core/contact-fields";
import { defineEndpoint } from "./core/endpoint";
import { allowBlank, nameField } from "./core/fields";
import { deletedRecordSchema, idParamsSchema } from "./core/resource";

const passengerIdentitySchema = z.object({ name: nameField.min(2), phone: allowBlank(phoneField).optional() });

const passengerSummarySchema = z.object({
  services: z.array(
    z.object({
      id: z.string(),
      start: z.string(),
      pickup: z.string(),
      dropoff: z.string(),
      isOpen: z.boolean(),
      /** Until this instant, the route sheet must keep the name. */
      retainedUntil: z.string().nullable(),
    }),
  ),
  /** Quotes, requests and other records that name the passenger. */
  otherRecordCount: z.number(),
});

export type PassengerIdentity = z.output<typeof passengerIdentitySchema>;
export type PassengerSummary = z.output<typeof passengerSummarySchema>;

const adminPost = { method: "POST", permission: "company:manage", entities: [] } as const;

export const privacyEndpoints = {
  getTerms: defineEndpoint({
    summary: "Read the company's contact and retention periods",
    method: "GET",
    path: "/privacy",
    permission: "account:use",
    entities: ["company"],
    response: z.object({
      name: z.string(),
      email: z.string().nullable(),
      locationRetentionDays: z.number(),
      passengerRetentionMonths: z.number().nullable(),
    }),
  }),
  createExportLink: defineEndpoint({
    ...adminPost,
    summary: "Issue a single-use link that downloads all of the company's data",
    path: "/company/export",
    response: z.object({ url: z.string() }),
  }),
  downloadExport: defineEndpoint({
    summary: "Download all of the company's data as a ZIP stream",
    method: "GET",
    path: "/company/export",
    permission: "public",
    entities: [],
    query: z.object({ token: tokenField }),
    response: fileResponseSchema,
  }),
  exportUser: defineEndpoint({
    ...adminPost,
    summary: "Download the personal data of a user",
    path: "/users/:id/export",
    params: idParamsSchema,
    response: fileResponseSchema,
  }),
  eraseUser: defineEndpoint({
    ...adminPost,
    summary: "Erase the personal data of a deactivated user",
    path: "/users/:id/erasure",
    entities: ["users", "drivers", "documents", "absences", "errorLogs"],
    params: idParamsSchema,
    response: deletedRecordSchema,
  }),
  // These three take the passenger in the body, which keeps the name out of URLs.
  findPassenger: defineEndpoint({
    ...adminPost,
    summary: "List the records that name a passenger",
    path: "/passengers/search",
    body: passengerIdentitySchema,
    response: passengerSummarySchema,
  }),
  exportPassenger: defineEndpoint({
    ...adminPost,
    summary: "Download the personal data of a passenger",
    path: "/passengers/export",
    body: passengerIdentitySchema,
    response: fileResponseSchema,
  }),
  erasePassenger: defineEndpoint({
    ...adminPost,
    summary: "Erase the personal data of a passenger",
    path: "/passengers/erasure",
    entities: ["services", "quotes", "clients", "transferRequests"],
    body: passengerIdentitySchema,
    response: passengerSummarySchema,
  }),
};
