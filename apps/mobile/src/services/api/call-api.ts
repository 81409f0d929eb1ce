import type { Endpoint, EndpointRequest, EndpointResponse } from "@traslia/shared/contract/core/endpoint";
import { getAccessToken } from "../session/access-token";
import { getSessionUserId } from "../session/session-state";
import { hasErrorCode } from "./api-error";
import { invalidateEntities } from "./query-client";
import { sendRequest } from "./send-request";

/** Sends a request as the signed-in user. A 401 triggers one refresh and one retry. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
): Promise<EndpointResponse<E>> {
  if (endpoint.permission === "public") return sendRequest(endpoint, request);

  const userId = getSessionUserId();
  const accessToken = await getAccessToken();
  try {
    return await sendRequest(endpoint, request, accessToken);
  } catch (error) {
    // A request is never repeated on behalf of a user who signed in meanwhile.
    if (!hasErrorCode(error, "UNAUTHENTICATED") || getSessionUserId() !== userId) throw error;
    return sendRequest(endpoint, request, await getAccessToken(accessToken));
  }
}

/** Sends a write, then refetches what it changes. A refusal refetches too, because it suggests stale data. */
export function mutateApi<E extends Endpoint>(endpoint: E, request: EndpointRequest<E>): Promise<EndpointResponse<E>> {
  return callApi(endpoint, request).finally(() => invalidateEntities(endpoint.entities));
}
