import type { z } from "zod";
import type { Permission, Role } from "../../domain/permissions";
import type { EntityName } from "./entities";

export const API_BASE_PATH = "/api/v1";

export type Endpoint = {
  summary: string;
  method: "GET" | "POST" | "PATCH" | "DELETE";
  /** Relative to `API_BASE_PATH`, with `:name` for each key of `params`. */
  path: string;
  permission: Permission | "public";
  /** What a GET reads, or what any other method changes. */
  entities: readonly EntityName[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes `body` a multipart form of text fields and one `file` (`uploadField`) of at most this size. */
  maxUploadBytes?: number;
  /** The work runs as an operation: the reply is `response` if ready within 10 s, else 202 with `operationId`. */
  isLongRunning?: true;
  /** `fileResponseSchema` for a file. */
  response: z.ZodType;
  /** Narrower responses for roles that must not see every field of `response`. */
  responseByRole?: Partial<Record<Role, z.ZodType>>;
};

type RequestPart = "params" | "query" | "body";

/** A request as the caller writes it. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart as E[Part] extends z.ZodType ? Part : never]: z.input<E[Part]>;
};

/** A request after validation. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart as E[Part] extends z.ZodType ? Part : never]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = z.output<E["response"]>;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export function getResponseSchema(endpoint: Endpoint, role?: Role): z.ZodType {
  return (role && endpoint.responseByRole?.[role]) ?? endpoint.response;
}

/** `endpoint` with the response that `role` receives, for typed calls from that role's screens. */
export function narrowToRole<R extends Role, E extends Endpoint & { responseByRole: Record<R, z.ZodType> }>(
  endpoint: E,
  role: R,
): Omit<E, "response"> & { response: E["responseByRole"][R] } {
  return { ...endpoint, response: endpoint.responseByRole[role] };
}

export function buildPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
