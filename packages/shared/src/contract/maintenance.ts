import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import {
  amountField,
  createOptionalTextField,
  dateField,
  idField,
  instantField,
  notesField,
  odometerField,
} from "./core/fields";
import {
  addListFilter,
  defineResource,
  expectedVersionShape,
  idParamsSchema,
  recordShape,
  requestIdShape,
} from "./core/resource";

export const MAINTENANCE_KINDS = ["scheduled", "oil", "tyres", "brakes", "repair", "other"] as const;

const newRecordShape = { ...requestIdShape, vehicleId: idField };
const vehicleFilterShape = { vehicleId: idField.optional() };

export const maintenanceEntrySchema = z.object({
  ...recordShape,
  vehicleId: z.string(),
  kind: z.enum(MAINTENANCE_KINDS),
  date: z.string(),
  description: z.string().nullable(),
  odometerKm: z.number().nullable(),
  cost: z.number().nullable(),
  nextDueDate: z.string().nullable(),
  nextDueKm: z.number().nullable(),
  /** Whether a later entry records the same work, which fulfils this one's due date and reading. */
  isSuperseded: z.boolean(),
});

const entryFieldsSchema = z.object({
  kind: z.enum(MAINTENANCE_KINDS),
  date: dateField,
  description: createOptionalTextField(300).optional(),
  odometerKm: odometerField.nullish(),
  cost: amountField.nullish(),
  nextDueDate: dateField.nullish(),
  nextDueKm: odometerField.nullish(),
});

const windowSchema = z.object({
  ...recordShape,
  vehicleId: z.string(),
  start: z.string(),
  end: z.string(),
  notes: z.string().nullable(),
});

const windowFieldsSchema = z.object({ start: instantField, end: instantField, notes: notesField.optional() });

const monthlyUsageSchema = z.object({
  /** `YYYY-MM` */
  month: z.string(),
  km: z.number(),
  maintenanceCost: z.number(),
  expenseCost: z.number(),
});

export type MaintenanceEntry = z.output<typeof maintenanceEntrySchema>;
export type MaintenanceWindow = z.output<typeof windowSchema>;
export type MonthlyUsage = z.output<typeof monthlyUsageSchema>;

export const maintenanceEntryEndpoints = addListFilter(
  defineResource({
    entity: "maintenanceEntries",
    affects: ["alerts"],
    path: "/maintenance-entries",
    permission: "fleet:manage",
    record: maintenanceEntrySchema,
    create: entryFieldsSchema.extend(newRecordShape),
    update: entryFieldsSchema.partial().extend(expectedVersionShape),
  }),
  vehicleFilterShape,
);

export const maintenanceWindowEndpoints = addListFilter(
  defineResource({
    entity: "maintenanceWindows",
    path: "/maintenance-windows",
    permission: "fleet:manage",
    affects: ["alerts"],
    record: windowSchema,
    create: windowFieldsSchema.extend(newRecordShape),
    update: windowFieldsSchema.partial().extend(expectedVersionShape),
  }),
  vehicleFilterShape,
);

export const vehicleUsageEndpoints = {
  get: defineEndpoint({
    summary: "Read a vehicle's km and costs in each of the last twelve months",
    method: "GET",
    path: "/vehicles/:id/usage",
    permission: "fleet:manage",
    entities: ["maintenanceEntries", "services"],
    params: idParamsSchema,
    response: z.object({ months: z.array(monthlyUsageSchema) }),
  }),
};
