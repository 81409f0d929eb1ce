import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { addressField, createOptionalTextField, idField, latitudeField, longitudeField } from "./core/fields";
import { defineResource, expectedVersionShape, recordShape, requestIdShape } from "./core/resource";
import { municipalityCodeField } from "./municipalities";

const savedAddressSchema = z.object({
  ...recordShape,
  address: z.string(),
  aliases: z.array(z.string()),
  municipalityCode: z.string().nullable(),
  municipalityName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  zoneId: z.string().nullable(),
});

const savedAddressFieldsSchema = z.object({
  address: addressField,
  /** Other spellings, such as those in agencies' lists. */
  aliases: z.array(addressField).max(50).optional(),
  /** Derived from the coordinates or the address if absent. */
  municipalityCode: municipalityCodeField.nullish(),
  lat: latitudeField.nullish(),
  lng: longitudeField.nullish(),
  /** Takes precedence over the zone of the municipality. */
  zoneId: idField.nullish(),
});

const addressSuggestionSchema = z.object({
  address: z.string(),
  source: z.enum(["saved", "history", "airport", "municipality"]),
});

export type SavedAddress = z.output<typeof savedAddressSchema>;
export type SavedAddressFields = z.output<typeof savedAddressFieldsSchema>;
export type AddressSuggestion = z.output<typeof addressSuggestionSchema>;

export const savedAddressEndpoints = defineResource({
  entity: "savedAddresses",
  path: "/saved-addresses",
  permission: "tariffs:manage",
  affects: ["services"],
  record: savedAddressSchema,
  create: savedAddressFieldsSchema.extend(requestIdShape),
  update: savedAddressFieldsSchema.partial().extend(expectedVersionShape),
});

export const addressEndpoints = {
  listSuggestions: defineEndpoint({
    summary: "Suggest addresses, most used first; a partner gets only public places and their agency's own addresses",
    method: "GET",
    path: "/address-suggestions",
    permission: "trips:estimate",
    entities: ["savedAddresses"],
    query: z.object({ search: createOptionalTextField(300).optional() }),
    response: z.array(addressSuggestionSchema),
  }),
  listAirports: defineEndpoint({
    summary: "List the bundled airports",
    method: "GET",
    path: "/airports",
    permission: "trips:estimate",
    entities: [],
    response: z.array(z.object({ code: z.string(), address: z.string() })),
  }),
};
