import { z } from "zod";
import { dateField, idField, notesField } from "./core/fields";
import { defineResource, expectedVersionShape, recordShape, requestIdShape, addListFilter } from "./core/resource";

export const ABSENCE_REASONS = ["holiday", "day_off", "leave", "other"] as const;

const absenceSchema = z.object({
  ...recordShape,
  driverId: z.string(),
  reason: z.enum(ABSENCE_REASONS),
  startDate: z.string(),
  /** Inclusive. */
  endDate: z.string(),
  notes: z.string().nullable(),
});

const absenceFieldsSchema = z.object({
  reason: z.enum(ABSENCE_REASONS),
  startDate: dateField,
  endDate: dateField,
  notes: notesField.optional(),
});

export type Absence = z.output<typeof absenceSchema>;

export const absenceEndpoints = addListFilter(
  defineResource({
    entity: "absences",
    path: "/absences",
    permission: "fleet:manage",
    affects: ["alerts"],
    record: absenceSchema,
    create: absenceFieldsSchema.extend({ ...requestIdShape, driverId: idField }),
    update: absenceFieldsSchema.partial().extend(expectedVersionShape),
  }),
  { driverId: idField.optional() },
);
