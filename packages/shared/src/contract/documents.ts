import { z } from "zod";
import { AUTHORIZATION_KINDS, DOCUMENT_OWNER_TYPES, DOCUMENT_TYPES } from "../domain/fleet/documents";
import { defineEndpoint } from "./core/endpoint";
import { createOptionalTextField, dateField, idField } from "./core/fields";
import { pageQuerySchema } from "./core/page";
import { defineResource, expectedVersionShape, recordShape, requestIdShape } from "./core/resource";

const ownerTypeField = z.enum(DOCUMENT_OWNER_TYPES);
const typeField = z.enum(DOCUMENT_TYPES);

export const documentExpirySchema = z.object({ type: typeField, expiry: z.string() });

/** The latest expiry of each type that a driver or vehicle has. */
export const documentExpiriesSchema = z.partialRecord(typeField, z.string());

const documentSchema = documentExpirySchema.extend({
  ...recordShape,
  ownerType: ownerTypeField,
  ownerId: z.string(),
  number: z.string().nullable(),
  authorizationKind: z.enum(AUTHORIZATION_KINDS).nullable(),
  fileId: z.string().nullable(),
  fileUrl: z.string().nullable(),
  /** `superseded` if the owner has a document of the same type that expires later. */
  status: z.enum(["valid", "expiring", "expired", "superseded"]),
});

const documentFieldsSchema = z.object({
  type: typeField,
  expiry: dateField,
  number: createOptionalTextField(60).optional(),
  /** Required for type `authorization`. */
  authorizationKind: z.enum(AUTHORIZATION_KINDS).nullish(),
  fileId: idField.nullish(),
});

const ownerSchema = z.object({ ownerType: ownerTypeField, ownerId: idField });

export type FleetDocument = z.output<typeof documentSchema>;
export type DocumentOwner = z.output<typeof ownerSchema>;

const resource = defineResource({
  entity: "documents",
  affects: ["alerts"],
  path: "/documents",
  permission: "fleet:manage",
  record: documentSchema,
  create: documentFieldsSchema.extend({ ...requestIdShape, ...ownerSchema.shape }),
  update: documentFieldsSchema.partial().extend(expectedVersionShape),
});

export const documentEndpoints = {
  ...resource,
  list: defineEndpoint({
    ...resource.list,
    summary: "List documents, latest expiry first; a driver gets only their own",
    permission: "documents:read",
    query: pageQuerySchema.extend(ownerSchema.partial().shape),
  }),
};
