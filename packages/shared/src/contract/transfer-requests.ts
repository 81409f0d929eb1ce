import { z } from "zod";
import { TRIP_STAGES } from "../domain/services/trip-stage";
import { AMENDMENT_KINDS, ANSWER_KINDS, REQUEST_STATES } from "../domain/transfer-requests/request-states";
import { phoneField } from "./core/contact-fields";
import { describeIssue } from "./core/field-errors";
import { allowBlank, instantField, nameField, passengerCountField } from "./core/fields";
import { recordShape, requestIdShape } from "./core/resource";
import { serviceFieldsSchema, serviceSchema } from "./services";

const ROUTE_MASK = { start: true, pickup: true, dropoff: true } as const;
const DETAILS_MASK = {
  flightNumber: true,
  externalReference: true,
  luggageCount: true,
  childSeatCount: true,
  notes: true,
} as const;

/** The fields that a partner enters. */
export const requestFieldsSchema = z.object({
  ...serviceFieldsSchema.pick(ROUTE_MASK).shape,
  passengerName: nameField,
  passengerCount: passengerCountField,
  passengerPhone: allowBlank(phoneField).optional(),
  ...serviceFieldsSchema.pick(DETAILS_MASK).partial().shape,
});

export const newRequestSchema = requestFieldsSchema
  .extend({
    ...requestIdShape,
    /** Creates a second request with the route reversed. */
    returnTrip: z.object({ start: instantField, flightNumber: requestFieldsSchema.shape.flightNumber }).nullish(),
  })
  .refine(({ start, returnTrip }) => !returnTrip || returnTrip.start > start, {
    path: ["returnTrip", "start"],
    ...describeIssue("RETURN_BEFORE_OUTBOUND", "Must be after start"),
  });

const storedFieldsSchema = serviceSchema
  .pick({ ...ROUTE_MASK, ...DETAILS_MASK })
  .extend({ passengerName: z.string(), passengerCount: z.number(), passengerPhone: z.string().nullable() });

const amendmentSchema = z.object({
  kind: z.enum(AMENDMENT_KINDS),
  changes: storedFieldsSchema.partial(),
  reason: z.string().nullable(),
});

/** All that a partner may read of a service. Driver and vehicle are null until the driver confirms. */
const bookedServiceSchema = serviceSchema
  .pick({ contractNumber: true, price: true, vatRate: true, paymentMethod: true, cancellationFee: true })
  .extend({
    stage: z.enum(TRIP_STAGES),
    driverName: z.string().nullable(),
    plate: z.string().nullable(),
    vehicleModel: z.string().nullable(),
  });

/** The office and the partner read the same fields. */
export const transferRequestSchema = storedFieldsSchema.extend({
  ...recordShape,
  state: z.enum(REQUEST_STATES),
  agencyId: z.string(),
  agencyName: z.string(),
  requestedAt: z.string(),
  requestedByName: z.string(),
  /** Set on a return trip. */
  outboundRequestId: z.string().nullable(),
  returnRequestId: z.string().nullable(),
  serviceId: z.string().nullable(),
  /** Null before acceptance, and while the service belongs to another agency. */
  service: bookedServiceSchema.nullable(),
  /** The change or cancellation that awaits the office's decision. */
  amendment: amendmentSchema.nullable(),
  answerKind: z.enum(ANSWER_KINDS).nullable(),
  answerReason: z.string().nullable(),
  answeredAt: z.string().nullable(),
});

export type RequestFields = z.output<typeof storedFieldsSchema>;
export type NewTransferRequest = z.output<typeof newRequestSchema>;
export type Amendment = z.output<typeof amendmentSchema>;
export type BookedService = z.output<typeof bookedServiceSchema>;
export type TransferRequest = z.output<typeof transferRequestSchema>;
