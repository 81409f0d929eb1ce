import { z } from "zod";
import { normalizeIdentifier } from "../domain/input/normalize-text";
import { PAYMENT_METHODS } from "../domain/money/amount-to-collect";
import { SERVICE_STATES } from "../domain/services/service-states";
import { assignmentIssueSchema } from "./assignment-issues";
import { phoneField } from "./core/contact-fields";
import {
  addressField,
  allowBlank,
  createOptionalTextField,
  createTextField,
  idField,
  instantField,
  latitudeField,
  longitudeField,
  nameField,
  netPriceField,
  notesField,
  passengerCountField,
  percentageField,
} from "./core/fields";
import { recordShape } from "./core/resource";
import { expenseSchema } from "./expenses";
import { handoverSchema } from "./handovers";
import { incidentSchema } from "./incidents";
import { municipalityCodeField } from "./municipalities";
import { routeSheetSchema } from "./route-sheets";
import { SERVICE_OUTCOMES } from "./service-results";
import { vtcServiceFieldsSchema } from "./vtc-data";

export const SERVICE_KINDS = ["transfer", "vtc", "taxi"] as const;
export const MAX_DURATION_MINUTES = 7 * 24 * 60;

/** The fields that the office edits. */
export const serviceFieldsSchema = z.object({
  kind: z.enum(SERVICE_KINDS),
  start: instantField,
  pickup: addressField,
  pickupLat: latitudeField.nullable(),
  pickupLng: longitudeField.nullable(),
  pickupMunicipalityCode: municipalityCodeField.nullable(),
  dropoff: addressField,
  dropoffLat: latitudeField.nullable(),
  dropoffLng: longitudeField.nullable(),
  dropoffMunicipalityCode: municipalityCodeField.nullable(),
  /** For the VTC register, on a trip that returns to the municipality in which it starts. */
  farthestAddress: allowBlank(addressField),
  farthestMunicipalityCode: municipalityCodeField.nullable(),
  durationMinutes: z.int().min(1).max(MAX_DURATION_MINUTES).nullable(),
  passengers: z
    .array(
      z.object({
        name: nameField,
        phone: allowBlank(phoneField).default(null),
        count: passengerCountField.default(1),
      }),
    )
    .min(1)
    .max(100),
  flightNumber: allowBlank(createTextField(20).transform(normalizeIdentifier)),
  externalReference: createOptionalTextField(100),
  luggageCount: z.int().min(0).max(999).nullable(),
  childSeatCount: z.int().min(0).max(99).nullable(),
  notes: notesField,
  officeNotes: notesField,
  price: netPriceField.nullable(),
  vatRate: percentageField,
  paymentMethod: z.enum(PAYMENT_METHODS),
  contractedAt: instantField,
  clientId: idField.nullable(),
  agencyId: idField.nullable(),
  driverId: idField.nullable(),
  vehicleId: idField.nullable(),
});

export const newServiceSchema = serviceFieldsSchema
  .partial()
  .extend(serviceFieldsSchema.pick({ kind: true, start: true, pickup: true, dropoff: true, passengers: true }).shape)
  .extend({ id: idField.optional() });

/** Response fields that both the office and the assigned driver may read. */
const commonServiceShape = {
  ...recordShape,
  contractNumber: z.string(),
  state: z.enum(SERVICE_STATES),
  kind: z.enum(SERVICE_KINDS),
  start: z.string(),
  pickup: z.string(),
  pickupLat: z.number().nullable(),
  pickupLng: z.number().nullable(),
  dropoff: z.string(),
  dropoffLat: z.number().nullable(),
  dropoffLng: z.number().nullable(),
  durationMinutes: z.number().nullable(),
  passengers: z.array(z.object({ name: z.string(), phone: z.string().nullable(), count: z.number() })),
  flightNumber: z.string().nullable(),
  externalReference: z.string().nullable(),
  luggageCount: z.number().nullable(),
  childSeatCount: z.number().nullable(),
  notes: z.string().nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  driverId: z.string().nullable(),
  vehicleId: z.string().nullable(),
  startKm: z.number().nullable(),
  endKm: z.number().nullable(),
  startedAt: z.string().nullable(),
  arrivedAt: z.string().nullable(),
  boardedAt: z.string().nullable(),
  closedAt: z.string().nullable(),
  outcome: z.enum(SERVICE_OUTCOMES).nullable(),
  collectedAmount: z.number().nullable(),
  routeSheetHash: z.string().nullable(),
  ...vtcServiceFieldsSchema.shape,
};

export const serviceSchema = z.object({
  ...commonServiceShape,
  pickupMunicipalityCode: z.string().nullable(),
  dropoffMunicipalityCode: z.string().nullable(),
  farthestAddress: z.string().nullable(),
  farthestMunicipalityCode: z.string().nullable(),
  officeNotes: z.string().nullable(),
  price: z.number().nullable(),
  vatRate: z.number(),
  contractedAt: z.string(),
  clientId: z.string().nullable(),
  agencyId: z.string().nullable(),
  /** The agency's rate at the time when the service closed. */
  commissionRate: z.number().nullable(),
  quoteId: z.string().nullable(),
  transferRequestId: z.string().nullable(),
  /** Shared by the occurrences of a recurring service. */
  seriesId: z.string().nullable(),
  declineReason: z.string().nullable(),
  cancelReason: z.string().nullable(),
  /** Excludes VAT, like `price`. */
  cancellationFee: z.number().nullable(),
  invoiceId: z.string().nullable(),
});

export const serviceOutlineSchema = serviceSchema.pick({
  id: true,
  state: true,
  start: true,
  pickup: true,
  dropoff: true,
  driverId: true,
  vehicleId: true,
});

export const serviceDetailSchema = serviceSchema.extend({ warnings: z.array(assignmentIssueSchema) });

const recordsShape = { expenses: z.array(expenseSchema), incidents: z.array(incidentSchema) };

export const serviceWithRecordsSchema = serviceDetailSchema.extend({
  ...recordsShape,
  handovers: z.array(handoverSchema),
});

export const driverServiceSchema = z.object({
  ...commonServiceShape,
  ...recordsShape,
  routeSheet: routeSheetSchema.nullable(),
  amountToCollect: z.number().nullable(),
  vehicle: z.object({ plate: z.string(), model: z.string(), odometerKm: z.number().nullable() }).nullable(),
});

export type ServiceFields = z.output<typeof serviceFieldsSchema>;
export type NewService = z.output<typeof newServiceSchema>;
export type Service = z.output<typeof serviceSchema>;
export type ServiceOutline = z.output<typeof serviceOutlineSchema>;
export type ServiceDetail = z.output<typeof serviceDetailSchema>;
export type ServiceWithRecords = z.output<typeof serviceWithRecordsSchema>;
export type DriverService = z.output<typeof driverServiceSchema>;
