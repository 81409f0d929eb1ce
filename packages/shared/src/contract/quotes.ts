import { z } from "zod";
import { QUOTE_STATES } from "../domain/quotes/quote-states";
import { fileResponseSchema } from "./core/binary";
import { defineEndpoint } from "./core/endpoint";
import {
  addressField,
  allowBlank,
  createOptionalTextField,
  dateField,
  emailField,
  idField,
  instantField,
  nameField,
  netPriceField,
  notesField,
  passengerCountField,
  percentageField,
} from "./core/fields";
import { pageQuerySchema } from "./core/page";
import { defineResource, expectedVersionShape, idParamsSchema, recordShape, requestIdShape } from "./core/resource";
import { languageQueryShape } from "./core/table-export";
import { SERVICE_KINDS } from "./services";

const quoteSchema = z.object({
  ...recordShape,
  number: z.string(),
  issueDate: z.string(),
  state: z.enum(QUOTE_STATES),
  clientId: z.string(),
  clientName: z.string(),
  agencyId: z.string().nullable(),
  kind: z.enum(SERVICE_KINDS),
  start: z.string(),
  pickup: z.string(),
  dropoff: z.string(),
  passengerName: z.string().nullable(),
  passengerCount: z.number(),
  price: z.number(),
  vatRate: z.number(),
  validUntil: z.string(),
  notes: z.string().nullable(),
  sentAt: z.string().nullable(),
  sentTo: z.string().nullable(),
  serviceId: z.string().nullable(),
});

const quoteFieldsSchema = z.object({
  clientId: idField,
  agencyId: idField.nullish(),
  kind: z.enum(SERVICE_KINDS).optional(),
  start: instantField,
  pickup: addressField,
  dropoff: addressField,
  passengerName: allowBlank(nameField).optional(),
  passengerCount: passengerCountField.optional(),
  price: netPriceField,
  vatRate: percentageField,
  validUntil: dateField,
  notes: notesField.optional(),
});

const quoteFilterSchema = z.object({
  state: z.enum(QUOTE_STATES).optional(),
  search: createOptionalTextField(200).optional(),
});

const quoteEmailSchema = z.object({
  ...requestIdShape,
  /** The client's address by default. */
  email: allowBlank(emailField).optional(),
  message: notesField.optional(),
});

/** By state. `total` includes VAT. */
const quoteSummarySchema = z.partialRecord(z.enum(QUOTE_STATES), z.object({ count: z.number(), total: z.number() }));

export type Quote = z.output<typeof quoteSchema>;
export type QuoteFields = z.output<typeof quoteFieldsSchema>;
export type QuoteFilter = z.output<typeof quoteFilterSchema>;
export type QuoteEmail = z.output<typeof quoteEmailSchema>;
export type QuoteSummary = z.output<typeof quoteSummarySchema>;

const resourceEndpoints = defineResource({
  entity: "quotes",
  derivedFrom: ["clients"],
  path: "/quotes",
  permission: "quotes:manage",
  record: quoteSchema,
  create: quoteFieldsSchema.extend(requestIdShape),
  update: quoteFieldsSchema.partial().extend(expectedVersionShape),
});

const read = { method: "GET", permission: "quotes:manage", entities: ["quotes"] } as const;
const action = {
  ...read,
  method: "POST",
  params: idParamsSchema,
  body: z.object(requestIdShape),
  response: quoteSchema,
} as const;

export const quoteEndpoints = {
  ...resourceEndpoints,
  list: defineEndpoint({ ...resourceEndpoints.list, query: pageQuerySchema.extend(quoteFilterSchema.shape) }),
  getSummary: defineEndpoint({
    ...read,
    summary: "Count and total the quotes in each state",
    path: "/quotes/summary",
    response: quoteSummarySchema,
  }),
  exportList: defineEndpoint({
    ...read,
    summary: "Export quotes as xlsx",
    path: "/quotes/export",
    query: quoteFilterSchema.extend(languageQueryShape),
    response: fileResponseSchema,
  }),
  getPdf: defineEndpoint({
    ...read,
    summary: "Render a quote in its client's language",
    path: "/quotes/:id/pdf",
    params: idParamsSchema,
    response: fileResponseSchema,
  }),
  send: defineEndpoint({ ...action, summary: "Email a quote's PDF", path: "/quotes/:id/send", body: quoteEmailSchema }),
  accept: defineEndpoint({
    ...action,
    summary: "Accept a quote and create its draft service",
    path: "/quotes/:id/accept",
    entities: ["quotes", "services"],
  }),
  reject: defineEndpoint({ ...action, summary: "Reject a quote", path: "/quotes/:id/reject" }),
};
