import type { ResourceEndpoints } from "@traslia/shared/contract/core/resource";
import type { z } from "zod";
import type { RecordRepository } from "../repositories/core/record-repository";
import { bindEndpoint, type Route } from "./bind-endpoint";

/** Binds the five endpoints of a plain resource. Spread a use case over `repository` where an operation has a rule. */
export function bindResource<Item, Values>(
  endpoints: ResourceEndpoints<
    z.ZodType<unknown, Item>,
    z.ZodType<NoInfer<Values>>,
    z.ZodType<Partial<NoInfer<Values>> & { version?: number }>
  >,
  repository: RecordRepository<NoInfer<Item>, Values>,
): Route[] {
  return [
    bindEndpoint(endpoints.list, (context, { query }) => repository.list(context, query)),
    bindEndpoint(endpoints.get, (context, { params }) => repository.get(context, params.id)),
    bindEndpoint(endpoints.create, (context, { body }) => repository.create(context, body)),
    bindEndpoint(endpoints.update, (context, { params, body }) => repository.update(context, params.id, body)),
    bindEndpoint(endpoints.remove, (context, { params }) => repository.remove(context, params.id)),
  ];
}
