import { z } from "zod";
import { AUTHORIZATION_KINDS } from "../domain/fleet/documents";
import { normalizeIdentifier } from "../domain/input/normalize-text";
import { createNormalizedField, nameField, notesField } from "./core/fields";
import { defineResource, expectedVersionShape, recordShape, requestIdShape } from "./core/resource";
import { documentExpiriesSchema } from "./documents";

const plateField = createNormalizedField(
  (text) => /^[A-Z\d]{4,10}$/.exec(normalizeIdentifier(text))?.[0] ?? null,
  "INVALID_PLATE",
  "Must be 4 to 10 letters and digits",
);

const vehicleSchema = z.object({
  ...recordShape,
  plate: z.string(),
  model: z.string(),
  seats: z.number(),
  notes: z.string().nullable(),
  active: z.boolean(),
  status: z.enum(["available", "on_service", "off"]),
  /** The `endKm` of the latest closed service. */
  odometerKm: z.number().nullable(),
  documentExpiries: documentExpiriesSchema,
  /** From the latest document of type `authorization`. */
  authorization: z.object({ kind: z.enum(AUTHORIZATION_KINDS), number: z.string().nullable() }).nullable(),
  /** Omits those that ended over a month ago. */
  maintenanceWindows: z.array(z.object({ start: z.string(), end: z.string() })),
});

const vehicleFieldsSchema = z.object({
  plate: plateField,
  model: nameField,
  /** Passenger seats, driver excluded. */
  seats: z.int().min(1).max(99),
  notes: notesField.optional(),
  active: z.boolean().optional(),
});

export type Vehicle = z.output<typeof vehicleSchema>;

export const vehicleEndpoints = defineResource({
  entity: "vehicles",
  derivedFrom: ["services", "documents", "maintenanceWindows"],
  affects: ["alerts"],
  path: "/vehicles",
  permission: "fleet:manage",
  record: vehicleSchema,
  create: vehicleFieldsSchema.extend(requestIdShape),
  update: vehicleFieldsSchema.partial().extend(expectedVersionShape),
});
