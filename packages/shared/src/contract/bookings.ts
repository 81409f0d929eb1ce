import { z } from "zod";
import { createTextField, nameField, netPriceField, passengerCountField } from "./core/fields";
import { serviceFieldsSchema } from "./services";

/** One leg in an agency's list. An undefined field is one about which the list says nothing; null is an empty cell. */
export const bookingFieldsSchema = z.object({
  ...serviceFieldsSchema.pick({ start: true, pickup: true, dropoff: true }).shape,
  ...serviceFieldsSchema.pick({ flightNumber: true, luggageCount: true, childSeatCount: true, notes: true }).partial()
    .shape,
  externalReference: createTextField(100).optional(),
  passengerName: nameField,
  /** As listed: a guessed country prefix would dial someone else. */
  passengerPhone: z.string().nullish(),
  passengerCount: passengerCountField.optional(),
  price: netPriceField.optional(),
  isCancelled: z.boolean(),
});

export type Booking = z.output<typeof bookingFieldsSchema>;
