import { createFailureResponse } from "@traslia/shared/contract/core/envelope";
import { DomainError } from "@traslia/shared/domain/errors";
import { HOUR_MS } from "@traslia/shared/domain/time/clock";
import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import type { LocalServer } from "../server/start-local-server";
import type { FakeProcess } from "./fake-process";

type Reply = Pick<AxiosResponse, "status" | "data">;

async function forwardRequest({ baseURL, url, method, headers, data }: InternalAxiosRequestConfig): Promise<Reply> {
  const response = await fetch(`${baseURL}${url}`, {
    method: method?.toUpperCase(),
    body: data,
    headers: {
      Authorization: String(headers.Authorization),
      ...(typeof data === "string" && { "Content-Type": "application/json" }),
    },
  });
  return { status: response.status, data: await response.json() };
}

/** An unreliable connection from `appProcess` to the real API. */
export function createFakeNetwork(appProcess: FakeProcess, server: LocalServer): AxiosAdapter {
  async function sendRequestWithFaults(config: InternalAxiosRequestConfig): Promise<Reply> {
    if (appProcess.device.isOffline || appProcess.drawFault("droppedRequest")) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    }
    if (appProcess.drawFault("rateLimit")) {
      const { status, body } = createFailureResponse(new DomainError("RATE_LIMITED", "Injected fault"), "");
      return { status, data: body };
    }
    if (appProcess.drawFault("expiredToken")) server.clock.advanceTime(HOUR_MS);

    const reply = await forwardRequest(config);
    if (appProcess.drawFault("droppedResponse")) throw new AxiosError("Timeout", AxiosError.ETIMEDOUT);
    return appProcess.drawFault("serverError") ? { status: 502, data: "Bad Gateway" } : reply;
  }
  return async (config) => ({
    ...(await appProcess.runOperation(() => sendRequestWithFaults(config))),
    config,
    headers: {},
    statusText: "",
  });
}
