import { z } from "zod";
import { spanishTaxIdField } from "./core/contact-fields";
import { addressField, allowBlank } from "./core/fields";
import { defineResource, expectedVersionShape, requestIdShape } from "./core/resource";
import { customerFieldsShape, customerShape } from "./customer-fields";

const clientSchema = z.object({ ...customerShape, taxId: z.string().nullable(), address: z.string().nullable() });

const clientFieldsSchema = z.object({
  ...customerFieldsShape,
  taxId: allowBlank(spanishTaxIdField).optional(),
  address: allowBlank(addressField).optional(),
});

export type Client = z.output<typeof clientSchema>;

export const clientEndpoints = defineResource({
  entity: "clients",
  path: "/clients",
  permission: "customers:manage",
  record: clientSchema,
  create: clientFieldsSchema.extend(requestIdShape),
  update: clientFieldsSchema.partial().extend(expectedVersionShape),
});
