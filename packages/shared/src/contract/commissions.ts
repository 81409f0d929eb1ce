import { z } from "zod";
import { fileResponseSchema } from "./core/binary";
import { defineEndpoint } from "./core/endpoint";
import { idField } from "./core/fields";
import { languageQueryShape } from "./core/table-export";

export const monthField = z
  .string()
  .regex(/^(19[7-9]|20\d)\d-(0[1-9]|1[0-2])$/, "Must be YYYY-MM between 1970 and 2099");

const commissionSchema = z.object({
  /** The service's id. */
  id: z.string(),
  agencyId: z.string(),
  contractNumber: z.string(),
  externalReference: z.string().nullable(),
  start: z.string(),
  pickup: z.string(),
  dropoff: z.string(),
  price: z.number().nullable(),
  commissionRate: z.number(),
  amount: z.number(),
});

const commissionFilterSchema = z.object({ month: monthField, agencyId: idField.optional() });

export type Commission = z.output<typeof commissionSchema>;
export type CommissionFilter = z.output<typeof commissionFilterSchema>;

const read = { method: "GET", permission: "commissions:read", entities: ["services"] } as const;

export const commissionEndpoints = {
  list: defineEndpoint({
    ...read,
    summary: "List a month's commissions on closed services; a partner gets only their agency's",
    path: "/commissions",
    query: commissionFilterSchema,
    response: z.object({ items: z.array(commissionSchema), total: z.number() }),
  }),
  exportList: defineEndpoint({
    ...read,
    summary: "Export a month's commissions as xlsx",
    path: "/commissions/export",
    query: commissionFilterSchema.extend(languageQueryShape),
    response: fileResponseSchema,
  }),
};
