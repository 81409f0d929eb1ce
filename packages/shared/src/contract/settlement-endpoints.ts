import { z } from "zod";
import { fileResponseSchema } from "./core/binary";
import { defineEndpoint } from "./core/endpoint";
import { dateField, idField, reasonField } from "./core/fields";
import { createPageSchema, pageQuerySchema } from "./core/page";
import { periodSchema } from "./core/period";
import { idParamsSchema, requestIdShape } from "./core/resource";
import { languageQueryShape } from "./core/table-export";
import {
  PARTY_TYPES,
  pendingSettlementSchema,
  SETTLEMENT_STATES,
  settlementDetailSchema,
  settlementPreviewSchema,
  settlementSchema,
  settlementSummarySchema,
} from "./settlements";

const filterSchema = z
  .object({ partyType: z.enum(PARTY_TYPES), partyId: idField, state: z.enum(SETTLEMENT_STATES) })
  .partial();

const allPartiesSchema = periodSchema.safeExtend({ partyType: z.enum(PARTY_TYPES) });
const onePartySchema = allPartiesSchema.safeExtend({ partyId: idField });

const issueShape = {
  ...requestIdShape,
  /** The total that the caller previewed. A different one is `SETTLEMENT_CHANGED`. */
  expectedTotal: z.number().min(-1e12).max(1e12).optional(),
};

export type SettlementFilter = z.output<typeof filterSchema>;

/** Without `partyId`, every party of `partyType`. */
export type SettlementScope = z.output<typeof allPartiesSchema> & { partyId?: string };

const read = { method: "GET", permission: "settlements:read", entities: ["settlements"] } as const;
const download = { ...read, params: idParamsSchema, query: z.object(languageQueryShape), response: fileResponseSchema };
const preview = { ...read, permission: "billing:manage" } as const;
const write = { ...preview, method: "POST", response: settlementDetailSchema } as const;

export const settlementEndpoints = {
  list: defineEndpoint({
    ...read,
    summary: "List settlements; a driver or partner gets only their own",
    path: "/settlements",
    query: pageQuerySchema.extend(filterSchema.shape),
    response: createPageSchema(settlementSchema),
  }),
  getSummary: defineEndpoint({
    ...read,
    summary: "Total the unpaid settlements",
    path: "/settlements/summary",
    response: settlementSummarySchema,
  }),
  exportList: defineEndpoint({
    ...read,
    summary: "Export settlements as xlsx",
    path: "/settlements/export",
    query: filterSchema.extend(languageQueryShape),
    response: fileResponseSchema,
  }),
  listPending: defineEndpoint({
    ...preview,
    summary: "Total what each party has left to settle",
    path: "/settlements/pending",
    query: allPartiesSchema,
    response: z.object({ items: z.array(pendingSettlementSchema), total: z.number() }),
  }),
  preview: defineEndpoint({
    ...preview,
    summary: "Preview one party's settlement",
    path: "/settlements/preview",
    entities: ["settlements", "services", "drivers"],
    query: onePartySchema,
    response: settlementPreviewSchema,
  }),
  get: defineEndpoint({
    ...read,
    summary: "Read a settlement with its items",
    path: "/settlements/:id",
    params: idParamsSchema,
    response: settlementDetailSchema,
  }),
  getPdf: defineEndpoint({ ...download, summary: "Render a settlement", path: "/settlements/:id/pdf" }),
  exportItems: defineEndpoint({
    ...download,
    summary: "Export a settlement's items as xlsx",
    path: "/settlements/:id/export",
  }),
  issue: defineEndpoint({
    ...write,
    summary: "Issue one party's settlement",
    path: "/settlements",
    body: onePartySchema.safeExtend(issueShape),
  }),
  issueAll: defineEndpoint({
    ...write,
    summary: "Issue a settlement for every party that has items",
    path: "/settlements/batch",
    body: allPartiesSchema.safeExtend(issueShape),
    response: z.object({ items: z.array(settlementSchema) }),
  }),
  markPaid: defineEndpoint({
    ...write,
    summary: "Mark a settlement as paid, today by default",
    path: "/settlements/:id/pay",
    params: idParamsSchema,
    body: z.object({ ...requestIdShape, paidDate: dateField.optional() }),
  }),
  void: defineEndpoint({
    ...write,
    summary: "Void an unpaid settlement and free its items",
    path: "/settlements/:id/void",
    params: idParamsSchema,
    body: z.object({ ...requestIdShape, reason: reasonField }),
  }),
};
