import { PLAN_STATES, type Proposal } from "@traslia/shared/contract/plans";
import { boolean, date, doublePrecision, integer, jsonb, text } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";

/** A service as the planner read it. */
type BaselineService = { serviceId: string; version: number; driverId: string | null; vehicleId: string | null };

export const plans = defineTenantTable(
  "plans",
  {
    date: date().notNull(),
    state: text({ enum: PLAN_STATES }).notNull().default("proposed"),
    replanUnconfirmed: boolean().notNull(),
    seed: integer().notNull(),
    assignments: jsonb().$type<Proposal["assignments"]>().notNull(),
    unassignedServices: jsonb().$type<Proposal["unassignedServices"]>().notNull(),
    emptyKm: doublePrecision().notNull(),
    /** Each service that the plan assigns or unassigns. */
    baseline: jsonb().$type<BaselineService[]>().notNull(),
    updatedAt: instant().notNull(),
  },
  (table, { createEnumCheck }) => [createEnumCheck(table.state, PLAN_STATES)],
);

export type PlanRow = typeof plans.$inferSelect;
