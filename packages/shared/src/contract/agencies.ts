import { z } from "zod";
import { idField, percentageField } from "./core/fields";
import { defineResource, expectedVersionShape, requestIdShape } from "./core/resource";
import { customerFieldsShape, customerShape } from "./customer-fields";

const agencySchema = z.object({ ...customerShape, commissionRate: z.number(), billingClientId: z.string().nullable() });

const agencyFieldsSchema = z.object({
  ...customerFieldsShape,
  commissionRate: percentageField,
  billingClientId: idField.nullish(),
});

export type Agency = z.output<typeof agencySchema>;

export const agencyEndpoints = defineResource({
  entity: "agencies",
  path: "/agencies",
  permission: "customers:manage",
  record: agencySchema,
  create: agencyFieldsSchema.extend(requestIdShape),
  update: agencyFieldsSchema.partial().extend(expectedVersionShape),
});
