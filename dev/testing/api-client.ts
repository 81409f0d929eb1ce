import { buildFormData, hasFileResponse, type FileContent } from "@traslia/shared/contract/core/binary";
import {
  API_BASE_PATH,
  buildPath,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
} from "@traslia/shared/contract/core/endpoint";
import type { failureEnvelopeSchema } from "@traslia/shared/contract/core/envelope";
import type { z } from "zod";

type RawRequest = { params?: Record<string, unknown>; query?: Record<string, unknown>; body?: unknown };

type ApiResult = {
  status: number;
  headers: Headers;
  data?: unknown;
  error?: z.output<typeof failureEnvelopeSchema>["error"];
};

export type ApiClient = {
  /** Returns the status and envelope, whether the request succeeds or not. */
  send: (endpoint: Endpoint, request?: RawRequest) => Promise<ApiResult>;
  /** Returns `data`, or throws if the request fails. */
  call: <E extends Endpoint>(endpoint: E, request?: EndpointRequest<E>) => Promise<EndpointResponse<E>>;
};

export function buildRequestPath(endpoint: Endpoint, { params, query = {} }: RawRequest): string {
  const entries = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return `${API_BASE_PATH}${buildPath(endpoint.path, params)}?${new URLSearchParams(entries)}`;
}

async function readFile(response: Response): Promise<FileContent> {
  return {
    bytes: Buffer.from(await response.arrayBuffer()),
    contentType: response.headers.get("Content-Type") ?? "",
    fileName: /filename="?([^";]+)/.exec(response.headers.get("Content-Disposition") ?? "")?.[1] ?? "",
  };
}

/** A redirect, and Node's own refusal of oversized headers, have no envelope. */
async function readEnvelope(endpoint: Endpoint, response: Response): Promise<object> {
  if (response.ok && hasFileResponse(endpoint)) return { data: await readFile(response) };
  const text = await response.text();
  return response.headers.has("Location") || response.status === 431 ? {} : (JSON.parse(text) as object);
}

export function createApiClient(serverUrl: string, getAccessToken?: () => string): ApiClient {
  const send: ApiClient["send"] = async (endpoint, request = {}) => {
    const response = await fetch(serverUrl + buildRequestPath(endpoint, request), {
      method: endpoint.method,
      redirect: "manual",
      headers: {
        ...(!endpoint.maxUploadBytes && { "Content-Type": "application/json" }),
        ...(getAccessToken && { Authorization: `Bearer ${getAccessToken()}` }),
      },
      body: endpoint.maxUploadBytes ? buildFormData(request.body ?? {}) : JSON.stringify(request.body),
    });
    return { status: response.status, headers: response.headers, ...(await readEnvelope(endpoint, response)) };
  };
  return { send, call: createTypedCall(send) };
}

export function createTypedCall(send: ApiClient["send"]): ApiClient["call"] {
  return async <E extends Endpoint>(endpoint: E, request?: EndpointRequest<E>) => {
    const { status, data, error } = await send(endpoint, request);
    if (error)
      throw new Error(`${endpoint.method} ${endpoint.path} returned ${status} ${error.code}: ${error.message}`);
    return data as EndpointResponse<E>;
  };
}
