import { z } from "zod";
import { PAY_TYPES } from "../domain/settlements/pay-terms";
import { phoneField } from "./core/contact-fields";
import { allowBlank, amountField, idField, nameField, notesField, percentageField } from "./core/fields";
import { defineResource, expectedVersionShape, recordShape, requestIdShape } from "./core/resource";

const driverSchema = z.object({
  ...recordShape,
  name: z.string(),
  phone: z.string().nullable(),
  defaultVehicleId: z.string().nullable(),
  notes: z.string().nullable(),
  payType: z.enum(PAY_TYPES),
  payPercentage: z.number(),
  payPerService: z.number(),
  active: z.boolean(),
  status: z.enum(["available", "on_service", "off"]),
});

const driverFieldsSchema = z.object({
  name: nameField,
  phone: allowBlank(phoneField).optional(),
  defaultVehicleId: idField.nullish(),
  notes: notesField.optional(),
  payType: z.enum(PAY_TYPES).optional(),
  payPercentage: percentageField.optional(),
  payPerService: amountField.optional(),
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
