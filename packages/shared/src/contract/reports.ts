import { z } from "zod";
import { fileResponseSchema } from "./core/binary";
import { defineEndpoint } from "./core/endpoint";
import { periodSchema } from "./core/period";
import { languageQueryShape } from "./core/table-export";

export const REPORT_DIMENSIONS = ["month", "client", "agency", "driver", "vehicle"] as const;

const reportFiguresSchema = z.object({
  /** Net prices of closed services, plus cancellation fees. */
  revenue: z.number(),
  serviceCount: z.number(),
  km: z.number(),
  expenses: z.number(),
});

const reportRowSchema = reportFiguresSchema.extend({
  /** The record's id or the month (`YYYY-MM`). Null, like `name`, for the services that have no such record. */
  key: z.string().nullable(),
  name: z.string().nullable(),
});

const reportSchema = z.object({ items: z.array(reportRowSchema), totals: reportFiguresSchema });
const reportQuerySchema = periodSchema.safeExtend({ groupBy: z.enum(REPORT_DIMENSIONS) });

export const REPORT_METRICS = reportFiguresSchema.keyof().options;

export type Report = z.output<typeof reportSchema>;
export type ReportMetric = (typeof REPORT_METRICS)[number];
export type ReportQuery = z.output<typeof reportQuerySchema>;
export type ReportRow = z.output<typeof reportRowSchema>;

// No entity: a report spans too many services to be recomputed whenever one of them changes.
const read = { method: "GET", permission: "billing:manage", entities: [] } as const;

export const reportEndpoints = {
  get: defineEndpoint({
    ...read,
    summary: "Total revenue, services, km and expenses over a period",
    path: "/reports",
    query: reportQuerySchema,
    response: reportSchema,
  }),
  exportTable: defineEndpoint({
    ...read,
    summary: "Export a report as xlsx",
    path: "/reports/export",
    query: reportQuerySchema.safeExtend(languageQueryShape),
    response: fileResponseSchema,
  }),
};
