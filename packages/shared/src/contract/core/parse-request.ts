import type { Endpoint, EndpointInput } from "./endpoint";
import { parseInput } from "./field-errors";

type RawRequest = { params?: unknown; query?: unknown; body?: unknown };

export function parseRequest<E extends Endpoint>(endpoint: E, request: RawRequest): EndpointInput<E> {
  const parts = (["params", "query", "body"] as const).flatMap((part) => {
    const schema = endpoint[part];
    return schema ? [[part, parseInput(schema, request[part] ?? {})]] : [];
  });
  return Object.fromEntries(parts) as EndpointInput<E>;
}
