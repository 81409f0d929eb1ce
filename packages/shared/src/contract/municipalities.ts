import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { createTextField } from "./core/fields";

/** INE code: two digits of the province and three of the municipality. */
export const municipalityCodeField = z
  .string()
  .length(5)
  .regex(/^\d{5}$/);

export const municipalitySchema = z.object({
  code: z.string(),
  name: z.string(),
  province: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export type Municipality = z.output<typeof municipalitySchema>;

export const municipalityEndpoints = {
  search: defineEndpoint({
    summary: "Find up to 20 Spanish municipalities by name, town, airport or INE code",
    method: "GET",
    path: "/municipalities",
    permission: "account:use",
    entities: [],
    query: z.object({ search: createTextField(100) }),
    response: z.array(municipalitySchema),
  }),
};
