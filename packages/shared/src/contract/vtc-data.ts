import { z } from "zod";
import { VTC_FAILURES, VTC_STATUSES } from "../domain/vtc/vtc-failures";

const missingFieldSchema = z.enum([
  "pickupMunicipality",
  "dropoffMunicipality",
  "farthestPoint",
  "contractDate",
  "contractLocation",
  "intermediaryTaxId",
]);

export const vtcSettingsSchema = z.object({
  isVtcAutomatic: z.boolean(),
  /** Aragón requires the start to be communicated when the vehicle sets off for the pickup. */
  sendsVtcStartOnDeparture: z.boolean(),
});

export const vtcServiceFieldsSchema = z.object({
  isVtcRequired: z.boolean(),
  /** `sent` only while the register holds the service's current data. */
  vtcStatus: z.enum(VTC_STATUSES),
  /** Null unless `vtcStatus` is `sent`. */
  vtcRef: z.string().nullable(),
  /** The start that the register holds instead of a planned start that had passed. */
  vtcDelayedStart: z.string().nullable(),
  /** With `sent`, it concerns the communication of the start or of the cancellation. */
  vtcFailure: z.enum(VTC_FAILURES).nullable(),
  vtcMissingFields: z.array(missingFieldSchema),
});

/** The values that the register takes, as far as they are known. */
export const partialVtcDataSchema = z.object({
  plate: z.string().nullable(),
  holderTaxId: z.string().nullable(),
  holderName: z.string().nullable(),
  intermediaryTaxId: z.string().nullable(),
  intermediaryName: z.string().nullable(),
  contractMunicipalityCode: z.string().nullable(),
  contractedAt: z.string(),
  start: z.string(),
  pickup: z.string(),
  pickupMunicipalityCode: z.string().nullable(),
  dropoff: z.string(),
  dropoffMunicipalityCode: z.string().nullable(),
  endDate: z.string(),
  farthestAddress: z.string().nullable(),
  farthestMunicipalityCode: z.string().nullable(),
});

export type VtcMissingField = z.output<typeof missingFieldSchema>;
export type VtcSettings = z.output<typeof vtcSettingsSchema>;
export type VtcServiceFields = z.output<typeof vtcServiceFieldsSchema>;
export type PartialVtcData = z.output<typeof partialVtcDataSchema>;
export type VtcData = PartialVtcData &
  Record<"plate" | "holderTaxId" | "holderName" | `${"contract" | "pickup" | "dropoff"}MunicipalityCode`, string>;
