import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { odometerField } from "./core/fields";
import { expectedVersionShape, idParamsSchema, recordShape } from "./core/resource";

/** The part of a service that a driver and vehicle drove before the office replaced one of them. */
export const handoverSchema = z.object({
  ...recordShape,
  serviceId: z.string(),
  driverId: z.string(),
  vehicleId: z.string(),
  startKm: z.number(),
  endKm: z.number().nullable(),
  startedAt: z.string(),
  endedAt: z.string(),
  reason: z.string(),
});

export type Handover = z.output<typeof handoverSchema>;

export const handoverEndpoints = {
  update: defineEndpoint({
    summary: "Correct the odometer reading at a hand-over",
    method: "PATCH",
    path: "/handovers/:id",
    permission: "services:manage",
    entities: ["services"],
    params: idParamsSchema,
    body: z.object({ ...expectedVersionShape, endKm: odometerField }),
    response: handoverSchema,
  }),
};
