import { z } from "zod";
import { amountField, odometerField, reasonField } from "./core/fields";
import { requestIdShape } from "./core/resource";

export const SERVICE_OUTCOMES = ["completed", "no_show"] as const;

/** What the driver records, and the office may correct. */
export const serviceResultSchema = z.object({
  startKm: odometerField,
  endKm: odometerField,
  outcome: z.enum(SERVICE_OUTCOMES),
  /** Includes VAT. */
  collectedAmount: amountField.nullable(),
});

export const closingShape = serviceResultSchema
  .omit({ startKm: true })
  .partial({ outcome: true, collectedAmount: true }).shape;

export const officeClosingSchema = z.object({
  ...requestIdShape,
  ...closingShape,
  /** Required unless the service has started. */
  startKm: odometerField.optional(),
  reason: reasonField,
});

export type ServiceResult = z.output<typeof serviceResultSchema>;
export type OfficeClosing = z.output<typeof officeClosingSchema>;
