import type { Endpoint, EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import type { ApiClient } from "../testing/api-client";
import type { Request } from "../testing/id-probes";
import type { WalkedCompany } from "./walked-company";

type RequestOptions = {
  /** By default, the first of admin, driver and partner who has the endpoint's permission. */
  client?: ApiClient;
  /** Must match the response's `Location`, else its JSON. For an endpoint that reports failure with a status below 400. */
  successPattern?: RegExp;
};

export type PreparedRequest = Request & RequestOptions;

/** The untimed step that creates the state or token for one successful request, and returns that request. */
export type Preparation = {
  endpoint: Endpoint;
  prepareRequest: (company: WalkedCompany) => PreparedRequest | Promise<PreparedRequest>;
};

type TypedRequest<E extends Endpoint> = EndpointRequest<E> & RequestOptions;

export function definePreparation<E extends Endpoint>(
  endpoint: E,
  prepareRequest: (company: WalkedCompany) => NoInfer<TypedRequest<E> | Promise<TypedRequest<E>>>,
): Preparation {
  return { endpoint, prepareRequest };
}
