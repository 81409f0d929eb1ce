import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { createPageSchema, pageQuerySchema } from "./core/page";
import { idParamsSchema } from "./core/resource";

export const MAX_PINGS_PER_REQUEST = 1000;
export const STREET_TILES_PATH = "/map/streets.pmtiles";

/** Checks types only: an implausible ping is dropped without failing its batch. */
export const pingSchema = z.object({ lat: z.number(), lng: z.number(), at: z.iso.datetime({ offset: true }) });

const positionSchema = pingSchema.extend({ driverId: z.string() });

/** `shouldStop` tells a phone in the background that its driver no longer has a started service. */
const pingReceiptSchema = z.object({ shouldStop: z.boolean() });

export type Ping = z.output<typeof pingSchema>;
export type Position = z.output<typeof positionSchema>;
export type PingReceipt = z.output<typeof pingReceiptSchema>;

export const locationEndpoints = {
  create: defineEndpoint({
    summary: "Record the caller's pings; only those taken during a started service are kept",
    method: "POST",
    path: "/locations",
    permission: "services:drive",
    entities: [],
    body: z.object({ pings: z.array(pingSchema).max(MAX_PINGS_PER_REQUEST) }),
    response: pingReceiptSchema,
  }),
  list: defineEndpoint({
    summary: "List the last position of each active driver",
    method: "GET",
    path: "/locations",
    permission: "services:manage",
    entities: ["drivers"],
    query: pageQuerySchema,
    response: createPageSchema(positionSchema),
  }),
  listTrack: defineEndpoint({
    summary: "List the pings taken during a service, oldest first",
    method: "GET",
    path: "/services/:id/track",
    permission: "services:manage",
    entities: ["services"],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(pingSchema),
  }),
  getMapSettings: defineEndpoint({
    summary: "Tell whether the operator supplies street-level tiles",
    method: "GET",
    path: "/map-settings",
    permission: "services:manage",
    entities: [],
    response: z.object({ hasStreetTiles: z.boolean() }),
  }),
};
