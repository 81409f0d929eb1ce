import { z } from "zod";
import { EXCLUSION_REASONS } from "../domain/invoices/plan-invoice-run";
import { addDays } from "../domain/time/local-time";
import { defineEndpoint } from "./core/endpoint";
import { describeIssue } from "./core/field-errors";
import { idField } from "./core/fields";
import { periodSchema } from "./core/period";
import { requestIdShape } from "./core/resource";
import { operationErrorSchema } from "./operations";
import { serviceIdsField } from "./service-batches";

const MAX_PERIOD_DAY_COUNT = 366;

const invoicePeriodSchema = periodSchema
  .safeExtend({
    /** Without it, every client is invoiced. */
    clientId: idField.optional(),
  })
  .refine(({ from, to }) => to < addDays(from, MAX_PERIOD_DAY_COUNT), {
    path: ["to"],
    ...describeIssue("INVALID", `Must be within ${MAX_PERIOD_DAY_COUNT} days of from`),
  });

/** `serviceIds` narrows the period to a selection. */
const invoiceScopeSchema = invoicePeriodSchema.safeExtend({ serviceIds: serviceIdsField.optional() });

const invoiceRunPreviewSchema = z.object({
  invoices: z.array(
    z.object({
      clientId: z.string(),
      clientName: z.string(),
      agencyName: z.string().nullable(),
      month: z.string(),
      serviceIds: z.array(z.string()),
      total: z.number(),
    }),
  ),
  exclusions: z.array(
    z.object({
      reason: z.enum(EXCLUSION_REASONS),
      serviceCount: z.number(),
      /** The first 200. */
      services: z.array(z.object({ id: z.string(), start: z.string(), pickup: z.string(), dropoff: z.string() })),
    }),
  ),
});

const invoiceRunResultSchema = z.object({
  invoiceIds: z.array(z.string()),
  invoices: z.array(z.object({ id: z.string(), fullNumber: z.string(), clientId: z.string() })),
  total: z.number(),
  /** The invoices that a rule refused. */
  failures: z.array(z.object({ clientName: z.string(), error: operationErrorSchema })),
});

export type InvoicePeriod = z.output<typeof invoiceScopeSchema>;
export type InvoiceRunPreview = z.output<typeof invoiceRunPreviewSchema>;
export type InvoiceRunResult = z.output<typeof invoiceRunResultSchema>;

export const invoiceRunEndpoints = {
  preview: defineEndpoint({
    summary: "List the invoices that a period would produce, and the services left out",
    method: "GET",
    path: "/invoice-runs/preview",
    permission: "billing:manage",
    entities: ["services", "clients", "agencies"],
    query: invoicePeriodSchema,
    response: invoiceRunPreviewSchema,
  }),
  previewSelection: defineEndpoint({
    summary: "Like the preview, for a selection of services that is too long for a query string",
    method: "POST",
    path: "/invoice-runs/preview",
    permission: "billing:manage",
    entities: [],
    body: invoiceScopeSchema,
    response: invoiceRunPreviewSchema,
  }),
  issue: defineEndpoint({
    summary: "Invoice a period's closed account services and cancellation fees",
    method: "POST",
    path: "/invoice-runs",
    permission: "billing:manage",
    entities: ["invoices", "services"],
    isLongRunning: true,
    body: invoiceScopeSchema.safeExtend(requestIdShape),
    response: invoiceRunResultSchema,
  }),
};
