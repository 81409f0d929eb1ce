import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { dateField } from "./core/fields";
import { idParamsSchema, requestIdShape } from "./core/resource";

export const PLAN_STATES = ["proposed", "applied", "undone"] as const;

const unassignedReasonSchema = z.enum([
  "SEATS_EXCEEDED",
  "VEHICLE_NOT_AUTHORIZED",
  "VEHICLE_UNAVAILABLE",
  "DRIVER_UNAVAILABLE",
  "DOCUMENT_EXPIRED",
  "DRIVER_CONFLICT",
  "VEHICLE_CONFLICT",
  "DUTY_EXCEEDED",
  "PARTIAL_ASSIGNMENT",
  "VEHICLE_CHANGE_REQUIRED",
]);

const proposalSchema = z.object({
  assignments: z.array(z.object({ serviceId: z.string(), driverId: z.string(), vehicleId: z.string() })),
  unassignedServices: z.array(z.object({ serviceId: z.string(), reason: unassignedReasonSchema })),
  /** Of the whole day, existing assignments included. */
  emptyKm: z.number(),
});

const planSchema = proposalSchema.extend({
  id: z.string(),
  date: z.string(),
  state: z.enum(PLAN_STATES),
  replanUnconfirmed: z.boolean(),
  seed: z.number(),
});

const planDetailSchema = planSchema.extend({
  /** Whether a change since the proposal prevents applying it. */
  isOutdated: z.boolean(),
  /** The most recently applied plan of the same date that has not been undone. */
  lastAppliedPlanId: z.string().nullable(),
});

const planRequestSchema = z.object({
  ...requestIdShape,
  date: dateField,
  /** Also plans the services whose driver has not confirmed. Those left out lose their assignment. */
  replanUnconfirmed: z.boolean().default(false),
  seed: z.int32().min(0).default(1),
});

export type UnassignedReason = z.output<typeof unassignedReasonSchema>;
export type Proposal = z.output<typeof proposalSchema>;
export type PlanDetail = z.output<typeof planDetailSchema>;
export type PlanRequest = z.output<typeof planRequestSchema>;

export const planEndpoints = {
  create: defineEndpoint({
    summary: "Propose a driver and vehicle for a day's unassigned services; changes no service",
    method: "POST",
    path: "/plans",
    permission: "services:manage",
    entities: ["plans"],
    isLongRunning: true,
    body: planRequestSchema,
    response: planSchema,
  }),
  get: defineEndpoint({
    summary: "Read a plan",
    method: "GET",
    path: "/plans/:id",
    permission: "services:manage",
    entities: ["plans", "services", "drivers", "vehicles", "documents", "absences", "maintenanceWindows", "company"],
    params: idParamsSchema,
    response: planDetailSchema,
  }),
  apply: defineEndpoint({
    summary: "Apply every assignment of a plan, or none if the plan is outdated",
    method: "POST",
    path: "/plans/:id/apply",
    permission: "services:manage",
    entities: ["plans", "services"],
    params: idParamsSchema,
    response: planSchema,
  }),
  undo: defineEndpoint({
    summary: "Restore the assignments that a plan replaced",
    method: "POST",
    path: "/plans/:id/undo",
    permission: "services:manage",
    entities: ["plans", "services"],
    params: idParamsSchema,
    response: planSchema.extend({
      /** Services left as they are, because they were reassigned, started or cancelled after the plan was applied. */
      skippedCount: z.number(),
    }),
  }),
};
