import type { Endpoint, EndpointInput } from "@traslia/shared/contract/core/endpoint";
import type { Permission } from "@traslia/shared/domain/permissions";
import type { Request, Response } from "express";
import type { z } from "zod";
import type { UserContext, UserSession } from "../db/tenant-context";
import { runInUserTransaction } from "../db/tenant-transaction";
import type { Dependencies } from "../dependencies";
import { publishEndpointChanges } from "../realtime/publish-events";
import type { SerializedJson } from "../repositories/core/serialized-json";
import type { AccessTokenClaims } from "../security/access-tokens";

type ProtectedEndpoint = Endpoint & { permission: Permission };
type ResponseSchema<E extends Endpoint> = E["response"] | E["responseByRole"][keyof E["responseByRole"]];
type Result<E extends Endpoint> = z.input<ResponseSchema<E>> | SerializedJson<z.output<E["response"]>>;
type Handler<Scope, E extends Endpoint> = (
  scope: Scope,
  input: EndpointInput<E>,
  exchange: HttpExchange,
) => Promise<Result<E>> | Result<E>;

export type HttpExchange = { dependencies: Dependencies; request: Request; response: Response };

export type Route = {
  endpoint: Endpoint;
  /** `input` is validated, and `claims` is present unless the endpoint is public. */
  handle: (exchange: HttpExchange, input: unknown, claims: AccessTokenClaims | undefined) => unknown;
};

/** The handler runs inside the caller's tenant transaction. */
export function bindEndpoint<E extends ProtectedEndpoint>(endpoint: E, handler: Handler<UserContext, E>): Route {
  return bindMultiTransactionEndpoint(endpoint, (session, input, exchange) =>
    session.runInTransaction(async (context) => handler(context, input, exchange)),
  );
}

/** The handler opens its own transactions, so that it can call a gateway between them. The first one checks the session. */
export function bindMultiTransactionEndpoint<E extends ProtectedEndpoint>(
  endpoint: E,
  handler: Handler<UserSession, E>,
): Route {
  return {
    endpoint,
    handle(exchange, input, claims) {
      const { dependencies } = exchange;
      const session: UserSession = {
        companyId: claims!.companyId,
        dependencies,
        runInTransaction: (work) =>
          runInUserTransaction(dependencies, claims!, (context) => {
            publishEndpointChanges(context, endpoint);
            return work(context);
          }),
      };
      return handler(session, input as EndpointInput<E>, exchange);
    },
  };
}

export function bindPublicEndpoint<E extends Endpoint & { permission: "public" }>(
  endpoint: E,
  handler: Handler<Dependencies, E>,
): Route {
  return { endpoint, handle: (exchange, input) => handler(exchange.dependencies, input as EndpointInput<E>, exchange) };
}
