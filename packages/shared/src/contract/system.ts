import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";

export const systemEndpoints = {
  getHealth: defineEndpoint({
    summary: "Succeeds once the database answers",
    method: "GET",
    path: "/health",
    permission: "public",
    entities: [],
    response: z.object({ status: z.literal("ok") }),
  }),
};
