import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { allowBlank, createOptionalTextField, netPriceField, reasonField } from "./core/fields";
import { createPageSchema, pageQuerySchema } from "./core/page";
import { expectedVersionShape, idParamsSchema, requestIdShape } from "./core/resource";
import { serviceFieldsSchema } from "./services";
import { newRequestSchema, requestFieldsSchema, transferRequestSchema } from "./transfer-requests";

/** `pending` awaits a decision of the office, on the request or on its amendment. */
export const REQUEST_VIEWS = ["pending", "upcoming", "past"] as const;

const requestFilterSchema = z.object({
  view: z.enum(REQUEST_VIEWS).optional(),
  search: createOptionalTextField(100).optional(),
});

const actionShape = { ...requestIdShape, ...expectedVersionShape };
const requestChangesSchema = requestFieldsSchema.partial().extend(expectedVersionShape);
const acceptanceSchema = serviceFieldsSchema
  .pick({ kind: true, price: true, vatRate: true, paymentMethod: true })
  .partial()
  .extend(actionShape);
const refusalSchema = z.object({ ...actionShape, reason: reasonField });
const amendmentAcceptanceSchema = z.object({
  ...actionShape,
  /** Applies to a change. */
  price: netPriceField.nullish(),
  /** Applies to a cancellation. */
  cancellationFee: netPriceField.nullish(),
});

export type RequestFilter = z.output<typeof requestFilterSchema>;
export type RequestChanges = z.output<typeof requestChangesSchema>;
export type RequestAcceptance = z.output<typeof acceptanceSchema>;
export type RequestRefusal = z.output<typeof refusalSchema>;
export type AmendmentAcceptance = z.output<typeof amendmentAcceptanceSchema>;

const member = { params: idParamsSchema, response: transferRequestSchema };
const read = { method: "GET", permission: "requests:read", entities: ["transferRequests", "services"] } as const;
const submit = { method: "POST", permission: "requests:submit", entities: ["transferRequests", "alerts"] } as const;
const answer = { ...member, ...read, method: "POST", permission: "services:manage" } as const;

export const transferRequestEndpoints = {
  list: defineEndpoint({
    ...read,
    summary:
      "List transfer requests, latest start first unless view is pending or upcoming; a partner gets their agency's",
    path: "/transfer-requests",
    query: pageQuerySchema.extend(requestFilterSchema.shape),
    response: createPageSchema(transferRequestSchema),
  }),
  get: defineEndpoint({ ...read, ...member, summary: "Read a transfer request", path: "/transfer-requests/:id" }),
  create: defineEndpoint({
    ...submit,
    summary: "Request a transfer",
    path: "/transfer-requests",
    body: newRequestSchema,
    response: transferRequestSchema,
  }),
  update: defineEndpoint({
    ...submit,
    ...member,
    summary: "Edit a pending request",
    method: "PATCH",
    path: "/transfer-requests/:id",
    body: requestChangesSchema,
  }),
  withdraw: defineEndpoint({
    ...submit,
    ...member,
    summary: "Withdraw a pending request",
    path: "/transfer-requests/:id/withdraw",
    body: z.object(actionShape),
  }),
  requestChange: defineEndpoint({
    ...submit,
    ...member,
    summary: "Ask for a change to an accepted request",
    path: "/transfer-requests/:id/change",
    body: requestChangesSchema.extend(requestIdShape),
  }),
  requestCancellation: defineEndpoint({
    ...submit,
    ...member,
    summary: "Ask for the cancellation of an accepted request",
    path: "/transfer-requests/:id/cancellation",
    body: z.object({ ...actionShape, reason: allowBlank(reasonField).optional() }),
  }),
  withdrawAmendment: defineEndpoint({
    ...submit,
    ...member,
    summary: "Withdraw the pending change or cancellation",
    path: "/transfer-requests/:id/amendment/withdraw",
    body: z.object(actionShape),
  }),
  accept: defineEndpoint({
    ...answer,
    summary: "Accept a request and create its service",
    path: "/transfer-requests/:id/accept",
    body: acceptanceSchema,
  }),
  decline: defineEndpoint({
    ...answer,
    summary: "Decline a request",
    path: "/transfer-requests/:id/decline",
    body: refusalSchema,
  }),
  acceptAmendment: defineEndpoint({
    ...answer,
    summary: "Apply the pending change or cancellation to the service",
    path: "/transfer-requests/:id/amendment/accept",
    body: amendmentAcceptanceSchema,
  }),
  declineAmendment: defineEndpoint({
    ...answer,
    summary: "Decline the pending change or cancellation",
    path: "/transfer-requests/:id/amendment/decline",
    body: refusalSchema,
  }),
};
