import { QueryClient, type QueryFilters } from "@tanstack/react-query";
import type { Endpoint } from "@traslia/shared/contract/core/endpoint";
import type { EntityName } from "@traslia/shared/contract/core/entities";

const STALE_TIME_MS = 30_000;

/** `record` holds a response as it arrived, `list` the items of all pages, `pages` an infinite query's pages. */
type QueryShape = "record" | "list" | "pages";
type ApiQueryKey = readonly [entities: readonly EntityName[], path: string, shape: QueryShape, request: object];

export const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: STALE_TIME_MS, retry: false } } });

/** As a filter, a key without `request` matches every query of the endpoint. */
export function getQueryKey(endpoint: Endpoint, shape: QueryShape, request: object = {}): ApiQueryKey {
  return [endpoint.entities, endpoint.path, shape, request];
}

/** Matches the queries that read any of `entities`. */
export function getEntityFilter(entities: readonly EntityName[]): QueryFilters {
  return { predicate: ({ queryKey }) => (queryKey as ApiQueryKey)[0].some((entity) => entities.includes(entity)) };
}

export function invalidateEntities(entities: readonly EntityName[]): void {
  void queryClient.invalidateQueries(getEntityFilter(entities));
}
