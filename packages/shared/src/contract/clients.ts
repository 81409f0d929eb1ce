import { z } from "zod";
import { COUNTRY_CODES } from "../domain/countries";
import { CLIENT_KINDS, TAX_ID_TYPES } from "../domain/customers/tax-id-types";
import { LANGUAGES } from "../domain/languages";
import { addressField, allowBlank, createOptionalTextField } from "./core/fields";
import { defineResource, expectedVersionShape, requestIdShape } from "./core/resource";
import { customerFieldsShape, customerShape } from "./customer-fields";

const clientSchema = z.object({
  ...customerShape,
  kind: z.enum(CLIENT_KINDS),
  countryCode: z.string(),
  taxIdType: z.enum(TAX_ID_TYPES),
  taxId: z.string().nullable(),
  address: z.string().nullable(),
  /** Of the documents and emails that the client receives. */
  language: z.enum(LANGUAGES),
});

const clientFieldsSchema = z.object({
  ...customerFieldsShape,
  kind: z.enum(CLIENT_KINDS).optional(),
  countryCode: z.enum(COUNTRY_CODES).optional(),
  taxIdType: z.enum(TAX_ID_TYPES).optional(),
  /** Its format depends on the three fields above; `resolveTaxIdentity` checks it. */
  taxId: createOptionalTextField(60).optional(),
  language: z.enum(LANGUAGES).optional(),
  address: allowBlank(addressField).optional(),
});

export type ClientFields = z.output<typeof clientFieldsSchema>;
export type Client = z.output<typeof clientSchema>;

export const clientEndpoints = defineResource({
  entity: "clients",
  path: "/clients",
  permission: "customers:manage",
  record: clientSchema,
  create: clientFieldsSchema.extend(requestIdShape),
  update: clientFieldsSchema.partial().extend(expectedVersionShape),
});
