import { z } from "zod";
import { phoneField } from "./core/contact-fields";
import { allowBlank, idField, nameField, notesField } from "./core/fields";
import { defineResource, expectedVersionShape, recordShape, requestIdShape } from "./core/resource";

const driverSchema = z.object({
  ...recordShape,
  name: z.string(),
  phone: z.string().nullable(),
  defaultVehicleId: z.string().nullable(),
  notes: z.string().nullable(),
  active: z.boolean(),
  status: z.enum(["available", "on_service", "off"]),
});

const driverFieldsSchema = z.object({
  name: nameField,
  phone: allowBlank(phoneField).optional(),
  defaultVehicleId: idField.nullish(),
  notes: notesField.optional(),
  active: z.boolean().optional(),
});

export type Driver = z.output<typeof driverSchema>;

export const driverEndpoints = defineResource({
  entity: "drivers",
  derivedFrom: ["services"],
  path: "/drivers",
  permission: "fleet:manage",
  record: driverSchema,
  create: driverFieldsSchema.extend(requestIdShape),
  update: driverFieldsSchema.partial().extend(expectedVersionShape),
});
