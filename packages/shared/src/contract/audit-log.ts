import { z } from "zod";
import { auditEntrySchema } from "./audit-entries";
import { defineEndpoint } from "./core/endpoint";
import { createPageSchema, pageQuerySchema } from "./core/page";

export const AUDIT_CATEGORIES = ["users", "settings", "money", "privacy"] as const;

/** A change to one of these puts an entry of a service's history in the audit log. */
export const SERVICE_MONEY_FIELDS = [
  "price",
  "vatRate",
  "paymentMethod",
  "cancellationFee",
  "collectedAmount",
  "amount",
  "paidBy",
];

export const CATEGORY_BY_AUDITED_ENTITY = {
  users: "users",
  company: "settings",
  certificate: "settings",
  sso: "settings",
  services: "money",
  quotes: "money",
  tariffs: "money",
  invoices: "money",
  payments: "money",
  settlements: "money",
  agencies: "money",
  drivers: "money",
  privacy: "privacy",
} as const satisfies Record<string, AuditCategory>;

export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];
export type AuditedEntity = keyof typeof CATEGORY_BY_AUDITED_ENTITY;

const auditLogEntrySchema = auditEntrySchema.extend({
  entity: z.enum(Object.keys(CATEGORY_BY_AUDITED_ENTITY) as AuditedEntity[]),
  /** The name or number of the record. */
  subject: z.string().nullable(),
});

const auditLogQuerySchema = pageQuerySchema.extend({ category: z.enum(AUDIT_CATEGORIES).optional() });

export type AuditLogEntry = z.output<typeof auditLogEntrySchema>;
export type AuditLogQuery = z.output<typeof auditLogQuerySchema>;

export const auditLogEndpoints = {
  list: defineEndpoint({
    summary: "List changes to users, settings, certificates and money, newest first",
    method: "GET",
    path: "/audit-entries",
    permission: "company:manage",
    entities: ["users", "company", "certificate", "invoices", "settlements", "agencies", "drivers"],
    query: auditLogQuerySchema,
    response: createPageSchema(auditLogEntrySchema),
  }),
};
