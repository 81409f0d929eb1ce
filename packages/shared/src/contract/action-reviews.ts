import { z } from "zod";
import type { ErrorCode } from "../domain/error-codes";
import { SERVICE_STATES } from "../domain/services/service-states";
import { defineEndpoint } from "./core/endpoint";
import { idField } from "./core/fields";
import { createPageSchema, MAX_PAGE_SIZE, pageQuerySchema } from "./core/page";
import type { DriverAction } from "./driver-actions";
import { serviceSchema } from "./services";

export const ACTION_REVIEW_STATES = ["pending", "applied", "dismissed"] as const;

const actionReviewSchema = z.object({
  /** The id of the refused action. */
  id: z.string(),
  serviceId: z.string(),
  driverId: z.string(),
  vehicleId: z.string(),
  action: z.looseObject({}) as unknown as z.ZodType<DriverAction, DriverAction>,
  errorCode: z.string() as z.ZodType<ErrorCode, ErrorCode>,
  receivedAt: z.string(),
  state: z.enum(ACTION_REVIEW_STATES),
  resolverId: z.string().nullable(),
  resolvedAt: z.string().nullable(),
  service: z.object({
    start: z.string(),
    pickup: z.string(),
    dropoff: z.string(),
    state: z.enum(SERVICE_STATES),
    driverId: z.string().nullable(),
    vehicleId: z.string().nullable(),
    startedAt: z.string().nullable(),
  }),
});

const actionReviewQuerySchema = pageQuerySchema.extend({
  state: z.enum(ACTION_REVIEW_STATES).default("pending"),
  serviceId: idField.optional(),
});

export type ActionReview = z.output<typeof actionReviewSchema>;
export type ActionReviewQuery = z.output<typeof actionReviewQuerySchema>;

const resolution = {
  method: "POST",
  permission: "services:manage",
  entities: ["services"],
  body: z.object({ actionReviewIds: z.array(idField).min(1).max(MAX_PAGE_SIZE) }),
  response: serviceSchema,
} as const;

export const actionReviewEndpoints = {
  list: defineEndpoint({
    summary: "List refused driver actions in the order in which they arrived",
    method: "GET",
    path: "/action-reviews",
    permission: "services:manage",
    entities: ["services"],
    query: actionReviewQuerySchema,
    response: createPageSchema(actionReviewSchema),
  }),
  apply: defineEndpoint({
    ...resolution,
    summary: "Restore a driver and vehicle on one service and replay their refused actions",
    path: "/action-reviews/apply",
  }),
  dismiss: defineEndpoint({
    ...resolution,
    summary: "Dismiss the refused actions of one driver and vehicle on one service",
    path: "/action-reviews/dismiss",
  }),
};
