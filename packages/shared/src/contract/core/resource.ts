import { z } from "zod";
import type { Permission } from "../../domain/permissions";
import type { Endpoint } from "./endpoint";
import type { EntityName } from "./entities";
import { idField } from "./fields";
import { createPageSchema, pageQuerySchema, type PageSchema } from "./page";

export const idParamsSchema = z.object({ id: idField });

/** In a create or action body: the client-generated id that makes a repeated request harmless. */
export const requestIdShape = { id: idField.optional() };

/** In a PATCH body: the version that the caller edited. */
export const expectedVersionShape = { version: z.int32().min(1).optional() };

/** In the response of every editable record. */
export const recordShape = { id: z.string(), companyId: z.string(), version: z.number() };

export const deletedRecordSchema = z.object({ id: z.string() });

type IdParams = typeof idParamsSchema;
type EndpointWith<Schemas> = Pick<Endpoint, "summary" | "method" | "path" | "entities"> & {
  permission: Permission;
} & Schemas;

export type ResourceEndpoints<
  RecordSchema extends z.ZodType = z.ZodType,
  CreateSchema extends z.ZodType = z.ZodType,
  UpdateSchema extends z.ZodType = z.ZodType,
> = {
  list: EndpointWith<{ query: typeof pageQuerySchema; response: PageSchema<RecordSchema> }>;
  get: EndpointWith<{ params: IdParams; response: RecordSchema }>;
  create: EndpointWith<{ body: CreateSchema; response: RecordSchema }>;
  update: EndpointWith<{ params: IdParams; body: UpdateSchema; response: RecordSchema }>;
  remove: EndpointWith<{ params: IdParams; response: typeof deletedRecordSchema }>;
};

/** The five endpoints of a plain resource. */
export function defineResource<
  RecordSchema extends z.ZodType,
  CreateSchema extends z.ZodType,
  UpdateSchema extends z.ZodType,
>(resource: {
  entity: EntityName;
  /** Other entities from which fields of the record are derived. */
  derivedFrom?: readonly EntityName[];
  /** Other entities that a write changes. */
  affects?: readonly EntityName[];
  path: string;
  permission: Permission;
  record: RecordSchema;
  create: CreateSchema;
  update: UpdateSchema;
}): ResourceEndpoints<RecordSchema, CreateSchema, UpdateSchema> {
  const { entity, derivedFrom = [], affects = [], path, permission, record } = resource;
  const read = { method: "GET", permission, entities: [entity, ...derivedFrom] } as const;
  const write = { permission, entities: [entity, ...affects], response: record };
  const member = { path: `${path}/:id`, params: idParamsSchema };
  return {
    list: { ...read, summary: `List ${entity}`, path, query: pageQuerySchema, response: createPageSchema(record) },
    get: { ...read, ...member, summary: `Read a record of ${entity}`, response: record },
    create: { ...write, summary: `Create a record of ${entity}`, method: "POST", path, body: resource.create },
    update: { ...write, ...member, summary: `Update a record of ${entity}`, method: "PATCH", body: resource.update },
    remove: {
      ...write,
      ...member,
      summary: `Delete a record of ${entity} that nothing refers to`,
      method: "DELETE",
      response: deletedRecordSchema,
    },
  };
}

/** Adds query parameters to the list of `resource`. The repository names their columns in `filterColumns`. */
export function addListFilter<Resource extends ResourceEndpoints, Filter extends z.ZodRawShape>(
  resource: Resource,
  filter: Filter,
): Omit<Resource, "list"> & {
  list: Omit<Resource["list"], "query"> & { query: z.ZodObject<typeof pageQuerySchema.shape & Filter> };
} {
  const list: Resource["list"] = resource.list;
  return { ...resource, list: { ...list, query: z.object({ ...pageQuerySchema.shape, ...filter }) } };
}
