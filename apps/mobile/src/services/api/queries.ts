import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { Endpoint, EndpointRequest, EndpointResponse } from "@traslia/shared/contract/core/endpoint";
import type { Page } from "@traslia/shared/contract/core/page";
import type { z } from "zod";
import { callApi } from "./call-api";
import { getQueryKey } from "./query-client";

export type ListEndpoint<Item = unknown> = Endpoint & { response: z.ZodType<Page<Item>> };
type ListItem<E extends ListEndpoint> = EndpointResponse<E>["items"][number];
type ListRequest<E extends ListEndpoint> = Partial<EndpointRequest<E>>;
type QueryOptions<Data> = Omit<UseQueryOptions<Data>, "queryKey" | "queryFn">;

function fetchPage<E extends ListEndpoint>(
  endpoint: E,
  request: { query?: unknown },
  cursor: string | undefined,
): Promise<Page<ListItem<E>>> {
  return callApi(endpoint, {
    ...request,
    query: { ...(request.query as object), cursor },
  } as unknown as EndpointRequest<E>);
}

export function getListQueryOptions<E extends ListEndpoint>(
  endpoint: E,
  request: ListRequest<E> = {},
): UseQueryOptions<ListItem<E>[]> {
  async function fetchItems(cursor?: string): Promise<ListItem<E>[]> {
    const { items, nextCursor } = await fetchPage(endpoint, request, cursor);
    return nextCursor ? [...items, ...(await fetchItems(nextCursor))] : items;
  }
  return { queryKey: getQueryKey(endpoint, "list", request), queryFn: () => fetchItems() };
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
  options?: QueryOptions<EndpointResponse<E>>,
): UseQueryResult<EndpointResponse<E>> {
  return useQuery({
    queryKey: getQueryKey(endpoint, "record", request),
    queryFn: () => callApi(endpoint, request),
    ...options,
  });
}

/** Every item of a bounded list, such as the fleet or one day's services. */
export function useApiList<E extends ListEndpoint>(
  endpoint: E,
  request?: ListRequest<E>,
  options?: QueryOptions<ListItem<E>[]>,
): UseQueryResult<ListItem<E>[]> {
  return useQuery({ ...getListQueryOptions(endpoint, request), ...options });
}

/** The loaded items of a list that grows without bound. Pass `fetchNextPage` to `DataList`'s `onEndReached`. */
export function useApiPages<E extends ListEndpoint>(
  endpoint: E,
  request: ListRequest<E>,
): UseInfiniteQueryResult<ListItem<E>[]> {
  return useInfiniteQuery({
    queryKey: getQueryKey(endpoint, "pages", request),
    queryFn: ({ pageParam }) => fetchPage(endpoint, request, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
