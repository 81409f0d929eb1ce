import { z } from "zod";
import { fileResponseSchema } from "./core/binary";
import { defineEndpoint } from "./core/endpoint";
import { idParamsSchema } from "./core/resource";

/** The fields that come from other records. A service keeps a copy, which no longer changes once it has finished. */
const routeSheetPartiesSchema = z.object({
  companyName: z.string(),
  companyTaxId: z.string(),
  timeZone: z.string(),
  contractLocation: z.string().nullable(),
  clientName: z.string().nullable(),
  clientTaxId: z.string().nullable(),
  intermediaryName: z.string().nullable(),
  driverName: z.string(),
  plate: z.string(),
  authorizationNumber: z.string().nullable(),
});

/** Everything that `routeSheetHash` covers. */
export const routeSheetContentSchema = routeSheetPartiesSchema.extend({
  serviceId: z.string(),
  contractNumber: z.string(),
  contractedAt: z.string(),
  start: z.string(),
  estimatedEnd: z.string(),
  pickup: z.string(),
  dropoff: z.string(),
  farthestAddress: z.string().nullable(),
  passengers: z.array(z.object({ name: z.string(), count: z.number() })),
});

export const routeSheetSchema = routeSheetContentSchema.extend({
  routeSheetHash: z.string(),
  qrPayload: z.string(),
  /** Outside the hash, so that its arrival makes no pending confirmation or start stale. */
  vtcRef: z.string().nullable(),
});

export type RouteSheetParties = z.output<typeof routeSheetPartiesSchema> & {
  /** The names that the sheet must keep after they were erased from the service. */
  retainedPassengers?: RouteSheetContent["passengers"];
};
export type RouteSheetContent = z.output<typeof routeSheetContentSchema>;
export type RouteSheet = z.output<typeof routeSheetSchema>;

const common = { method: "GET", permission: "services:read", entities: ["services"], params: idParamsSchema } as const;

export const routeSheetEndpoints = {
  get: defineEndpoint({
    ...common,
    summary: "Read the route sheet of a service that has a driver and a vehicle",
    path: "/services/:id/route-sheet",
    response: routeSheetSchema,
  }),
  getPdf: defineEndpoint({
    ...common,
    summary: "Download a route sheet as a PDF",
    path: "/services/:id/route-sheet/pdf",
    response: fileResponseSchema,
  }),
};
