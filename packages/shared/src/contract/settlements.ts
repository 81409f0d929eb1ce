import { z } from "zod";
import { EXPENSE_CATEGORIES } from "./expenses";

export const PARTY_TYPES = ["driver", "agency"] as const;
export const SETTLEMENT_STATES = ["issued", "paid", "voided"] as const;
export const SETTLEMENT_ITEM_KINDS = ["commission", "pay", "expense", "cash"] as const;

const settlementItemSchema = z.object({
  id: z.string(),
  kind: z.enum(SETTLEMENT_ITEM_KINDS),
  serviceId: z.string(),
  contractNumber: z.string(),
  externalReference: z.string().nullable(),
  start: z.string(),
  pickup: z.string(),
  dropoff: z.string(),
  expenseCategory: z.enum(EXPENSE_CATEGORIES).nullable(),
  /** With `rate`, the net price to which it applies. In an adjustment, the change in that value. */
  baseAmount: z.number(),
  rate: z.number().nullable(),
  /** Positive when the company owes it. */
  amount: z.number(),
  isAdjustment: z.boolean(),
});

const itemsShape = { items: z.array(settlementItemSchema) };

const statementShape = {
  partyType: z.enum(PARTY_TYPES),
  partyId: z.string(),
  partyName: z.string(),
  from: z.string(),
  to: z.string(),
  subtotals: z.partialRecord(z.enum(SETTLEMENT_ITEM_KINDS), z.number()),
  total: z.number(),
};

export const settlementSchema = z.object({
  id: z.string(),
  number: z.string(),
  ...statementShape,
  state: z.enum(SETTLEMENT_STATES),
  issuedAt: z.string(),
  paidDate: z.string().nullable(),
  voidReason: z.string().nullable(),
});

export const settlementDetailSchema = settlementSchema.extend(itemsShape);

export const pendingSettlementSchema = z.object({
  ...statementShape,
  /** Services that count as zero until they get a price. */
  unpricedServiceCount: z.number(),
});

export const settlementPreviewSchema = pendingSettlementSchema.extend(itemsShape);

/** Of the unpaid settlements: what the company owes, and what it is owed. */
export const settlementSummarySchema = z.object({
  unpaidCount: z.number(),
  payableTotal: z.number(),
  receivableTotal: z.number(),
});

export type PartyType = (typeof PARTY_TYPES)[number];
export type Settlement = z.output<typeof settlementSchema>;
export type SettlementDetail = z.output<typeof settlementDetailSchema>;
export type SettlementItem = z.output<typeof settlementItemSchema>;
export type SettlementPreview = z.output<typeof settlementPreviewSchema>;
export type SettlementSummary = z.output<typeof settlementSummarySchema>;
