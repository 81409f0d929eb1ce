import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { describeIssue } from "./core/field-errors";
import {
  addressField,
  clockTimeField,
  idField,
  instantField,
  netPriceField,
  passengerCountField,
  percentageField,
} from "./core/fields";
import { defineResource, expectedVersionShape, recordShape, requestIdShape } from "./core/resource";
import { serviceFieldsSchema } from "./services";

const priceBandsSchema = z
  .array(z.object({ maxPassengerCount: passengerCountField, price: netPriceField }))
  .min(1)
  .max(20)
  .superRefine((bands, context) => {
    const counts = bands.map((band) => band.maxPassengerCount);
    const index = counts.findIndex((count, countIndex) => counts.indexOf(count) < countIndex);
    if (index >= 0)
      context.addIssue({
        code: "custom",
        path: [index, "maxPassengerCount"],
        ...describeIssue("DUPLICATE", "Must be unique"),
      });
  });

/** Every price excludes VAT. */
const tariffFieldsSchema = z.object({
  originZoneId: idField,
  destinationZoneId: idField,
  isBidirectional: z.boolean(),
  clientId: idField.nullable(),
  agencyId: idField.nullable(),
  priceBands: priceBandsSchema,
  durationMinutes: serviceFieldsSchema.shape.durationMinutes,
  nightSurchargeRate: percentageField,
  nightStartTime: clockTimeField,
  /** Exclusive. */
  nightEndTime: clockTimeField,
  childSeatPrice: netPriceField.nullable(),
  /** For each suitcase beyond one per passenger. */
  extraLuggagePrice: netPriceField.nullable(),
  active: z.boolean(),
});

const tariffSchema = tariffFieldsSchema.extend(recordShape);

const countQueryField = z.coerce.number<number>().int().min(0).max(999);

const pricedTripSchema = z.object({
  pickup: addressField,
  dropoff: addressField,
  /** Without it, no night surcharge applies. */
  start: instantField.nullish(),
  passengerCount: countQueryField.nullish(),
  childSeatCount: countQueryField.nullish(),
  luggageCount: countQueryField.nullish(),
  clientId: idField.nullish(),
  agencyId: idField.nullish(),
});

const tariffPriceSchema = z.object({
  /** Includes `nightSurcharge` and `extrasPrice`. All three exclude VAT. */
  price: z.number(),
  nightSurcharge: z.number(),
  extrasPrice: z.number(),
  durationMinutes: z.number().nullable(),
  scope: z.enum(["general", "agency", "client"]),
});

export type Tariff = z.output<typeof tariffSchema>;
export type PricedTrip = z.output<typeof pricedTripSchema>;
export type TariffPrice = z.output<typeof tariffPriceSchema>;

export const tariffEndpoints = {
  ...defineResource({
    entity: "tariffs",
    path: "/tariffs",
    permission: "tariffs:manage",
    record: tariffSchema,
    create: tariffFieldsSchema.partial().extend({
      ...requestIdShape,
      ...tariffFieldsSchema.pick({ originZoneId: true, destinationZoneId: true, priceBands: true }).shape,
    }),
    update: tariffFieldsSchema.partial().extend(expectedVersionShape),
  }),
  getPrice: defineEndpoint({
    summary: "Price a trip by the tariffs; a partner gets the price for their own agency",
    method: "GET",
    path: "/tariffs/price",
    permission: "trips:estimate",
    entities: ["tariffs", "zones", "savedAddresses"],
    query: pricedTripSchema,
    response: z.object({ tariffPrice: tariffPriceSchema.nullable(), vatRate: z.number() }),
  }),
};
