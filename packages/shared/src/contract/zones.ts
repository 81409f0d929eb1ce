import { z } from "zod";
import { nameField } from "./core/fields";
import { defineResource, expectedVersionShape, recordShape, requestIdShape } from "./core/resource";
import { municipalityCodeField } from "./municipalities";

const zoneSchema = z.object({
  ...recordShape,
  name: z.string(),
  municipalityCodes: z.array(z.string()),
  municipalityNames: z.array(z.string()),
  airportCodes: z.array(z.string()),
});

const zoneFieldsSchema = z.object({
  name: nameField,
  municipalityCodes: z.array(municipalityCodeField).max(500).optional(),
  /** IATA codes. */
  airportCodes: z
    .array(
      z
        .string()
        .length(3)
        .regex(/^[A-Z]{3}$/),
    )
    .max(60)
    .optional(),
});

export type Zone = z.output<typeof zoneSchema>;

export const zoneEndpoints = defineResource({
  entity: "zones",
  path: "/zones",
  permission: "tariffs:manage",
  record: zoneSchema,
  create: zoneFieldsSchema.extend(requestIdShape),
  update: zoneFieldsSchema.partial().extend(expectedVersionShape),
});
