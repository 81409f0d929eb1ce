import type { Endpoint, EndpointRequest, EndpointResponse } from "@traslia/shared/contract/core/endpoint";
import { acceptedOperationSchema, operationEndpoints, type Operation } from "@traslia/shared/contract/operations";
import { useRef, useState } from "react";
import { ApiError, hasErrorCode } from "@/services/api/api-error";
import { callApi } from "@/services/api/call-api";
import { invalidateEntities } from "@/services/api/query-client";

const MIN_POLL_INTERVAL_MS = 100;
const MAX_POLL_INTERVAL_MS = 500;
const TRANSIENT_ERROR_CODES = ["NETWORK_ERROR", "TIMEOUT", "SERVICE_UNAVAILABLE", "RATE_LIMITED"] as const;

export type OperationControl = {
  /** From 0 to 1 while the operation runs, otherwise null. */
  progress: number | null;
  cancel: () => void;
};

type OperationHandle<E extends Endpoint> = OperationControl & {
  /** Resolves with the result, or with null if the user cancels. Call it from `useAction` or a form's `onSubmit`. */
  run: (request: EndpointRequest<E>) => Promise<EndpointResponse<E> | null>;
};

/** Starts a long-running endpoint and follows it, through a lost connection too. Show it with `OperationProgress`. */
export function useOperation<E extends Endpoint & { isLongRunning: true }>(endpoint: E): OperationHandle<E> {
  const [progress, setProgress] = useState<number | null>(null);
  const isCancelledRef = useRef(false);

  async function pollOperation(id: string): Promise<Operation> {
    for (let intervalMs = MIN_POLL_INTERVAL_MS; ; intervalMs = Math.min(intervalMs * 1.5, MAX_POLL_INTERVAL_MS)) {
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
      try {
        const operation = await callApi(operationEndpoints[isCancelledRef.current ? "cancel" : "get"], {
          params: { id },
        });
        if (operation.state !== "running") return operation;
        setProgress(operation.progress);
      } catch (error) {
        if (isCancelledRef.current || !TRANSIENT_ERROR_CODES.some((code) => hasErrorCode(error, code))) throw error;
      }
    }
  }

  async function run(request: EndpointRequest<E>): Promise<EndpointResponse<E> | null> {
    isCancelledRef.current = false;
    setProgress(0);
    try {
      const asyncEndpoint = { ...endpoint, response: acceptedOperationSchema };
      const { operationId } = (await callApi<Endpoint>(asyncEndpoint, request as object)) as { operationId: string };
      const { result, error } = await pollOperation(operationId);
      if (error?.code === "OPERATION_CANCELLED") return null;
      if (error) throw new ApiError(error.code, error.message, { ...error, referenceId: operationId });
      return endpoint.response.parse(result) as EndpointResponse<E>;
    } finally {
      setProgress(null);
      invalidateEntities(endpoint.entities);
    }
  }

  return { run, progress, cancel: () => void (isCancelledRef.current = true) };
}
