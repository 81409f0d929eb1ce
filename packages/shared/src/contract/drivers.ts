import { z } from "zod";
import { PAY_TYPES } from "../domain/settlements/pay-terms";
import { phoneField, spanishTaxIdField } from "./core/contact-fields";
import {
  allowBlank,
  amountField,
  clockTimeField,
  dateField,
  idField,
  nameField,
  notesField,
  percentageField,
} from "./core/fields";
import { defineResource, expectedVersionShape, recordShape, requestIdShape } from "./core/resource";
import { documentExpiriesSchema } from "./documents";

const shiftsSchema = z
  .array(z.object({ weekday: z.int().min(1).max(7), startTime: clockTimeField, endTime: clockTimeField }))
  .max(28);

const driverSchema = z.object({
  ...recordShape,
  name: z.string(),
  phone: z.string().nullable(),
  taxId: z.string().nullable(),
  defaultVehicleId: z.string().nullable(),
  notes: z.string().nullable(),
  payType: z.enum(PAY_TYPES),
  payPercentage: z.number(),
  payPerService: z.number(),
  active: z.boolean(),
  status: z.enum(["available", "on_service", "off"]),
  accountStatus: z.enum(["none", "invited", "active", "deactivated"]),
  documentExpiries: documentExpiriesSchema,
  licenceExpiry: z.string().nullable(),
  capExpiry: z.string().nullable(),
  shifts: shiftsSchema,
  /** Omits those that ended over a month ago. */
  absences: z.array(z.object({ startDate: z.string(), endDate: z.string() })),
});

const driverFieldsSchema = z.object({
  name: nameField,
  phone: allowBlank(phoneField).optional(),
  taxId: allowBlank(spanishTaxIdField).optional(),
  shifts: shiftsSchema.optional(),
  defaultVehicleId: idField.nullish(),
  notes: notesField.optional(),
  payType: z.enum(PAY_TYPES).optional(),
  payPercentage: percentageField.optional(),
  payPerService: amountField.optional(),
  active: z.boolean().optional(),
});

const newDriverSchema = driverFieldsSchema.extend({
  ...requestIdShape,
  licenceExpiry: dateField.nullish(),
  capExpiry: dateField.nullish(),
});

export type NewDriver = z.output<typeof newDriverSchema>;
export type Driver = z.output<typeof driverSchema>;

export const driverEndpoints = defineResource({
  entity: "drivers",
  derivedFrom: ["services", "documents", "absences", "users"],
  affects: ["alerts"],
  path: "/drivers",
  permission: "fleet:manage",
  record: driverSchema,
  create: newDriverSchema,
  update: driverFieldsSchema.partial().extend(expectedVersionShape),
});
