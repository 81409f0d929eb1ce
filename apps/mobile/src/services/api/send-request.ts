import { hasFileResponse } from "@traslia/shared/contract/core/binary";
import {
  API_BASE_PATH,
  buildPath,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
} from "@traslia/shared/contract/core/endpoint";
import { failureEnvelopeSchema } from "@traslia/shared/contract/core/envelope";
import axios, { isAxiosError } from "axios";
import { getDependencies } from "../dependencies";
import { ApiError } from "./api-error";
import { decodeEnvelope, decodeFile, encodeUpload } from "./file-transfer";

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TRANSFER_TIMEOUT_MS = 120_000;

type RawRequest = { params?: Record<string, unknown>; query?: unknown; body?: unknown };

/** One HTTP exchange, with the response validated against the contract. Throws `ApiError`. */
export async function sendRequest<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
  accessToken?: string,
): Promise<EndpointResponse<E>> {
  const { serverUrl, httpAdapter } = getDependencies();
  const { params, query, body }: RawRequest = request;
  const requestName = `${endpoint.method} ${endpoint.path}`;
  const isUpload = endpoint.maxUploadBytes !== undefined;
  const isDownload = hasFileResponse(endpoint);

  const response = await axios
    .request<{ data?: unknown } | null>({
      adapter: httpAdapter,
      method: endpoint.method,
      baseURL: serverUrl + API_BASE_PATH,
      url: buildPath(endpoint.path, params),
      params: query,
      data: isUpload ? await encodeUpload(body) : body,
      responseType: isDownload ? "arraybuffer" : undefined,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(endpoint.isLongRunning && { Prefer: "respond-async" }),
        ...(isUpload && { "Content-Type": "multipart/form-data" }),
      },
      timeout: isUpload || isDownload ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      withCredentials: true,
      validateStatus: null,
    })
    .catch((error: unknown) => {
      if (!isAxiosError(error)) throw error;
      throw new ApiError(error.code === "ETIMEDOUT" ? "TIMEOUT" : "NETWORK_ERROR", `${requestName}: ${error.message}`);
    });

  const { status, data: envelope } = response;
  if (status >= 400) {
    const failure = failureEnvelopeSchema.safeParse(isDownload ? decodeEnvelope(response) : envelope).data?.error;
    if (!failure) {
      // A proxy answered instead of the server.
      const code = status === 413 ? "PAYLOAD_TOO_LARGE" : "SERVICE_UNAVAILABLE";
      throw new ApiError(code, `${requestName}: status ${status} without an error envelope`);
    }
    throw new ApiError(failure.code, `${requestName}: ${failure.message}`, { ...failure, status });
  }

  const result = endpoint.response.safeParse(isDownload ? decodeFile(response) : envelope?.data);
  if (!result.success)
    throw new ApiError("INVALID_RESPONSE", `${requestName}: ${JSON.stringify(result.error.issues[0])}`);
  return result.data as EndpointResponse<E>;
}
