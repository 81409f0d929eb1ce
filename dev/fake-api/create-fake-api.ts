import { allEndpoints } from "@traslia/shared/contract/all-endpoints";
import { getResponseSchema } from "@traslia/shared/contract/core/endpoint";
import { createFailureResponse } from "@traslia/shared/contract/core/envelope";
import { parseRequest } from "@traslia/shared/contract/core/parse-request";
import { DomainError } from "@traslia/shared/domain/errors";
import { assertPermission } from "@traslia/shared/domain/permissions";
import type { AxiosAdapter, InternalAxiosRequestConfig } from "axios";
import { match } from "path-to-regexp";
import { handlePublicRequest } from "./fake-auth";
import { handleRecordRequest, type FakeInput } from "./fake-records";
import { createFakeId, FAKE_COMPANY, FAKE_SESSIONS } from "./fake-sessions";
import { FakeStore } from "./fake-store";

export type FakeApi = { store: FakeStore; httpAdapter: AxiosAdapter };

function handleRequest(
  store: FakeStore,
  { method, url = "", params, data, headers }: InternalAxiosRequestConfig,
): unknown {
  const candidates = allEndpoints.filter((endpoint) => endpoint.method === method?.toUpperCase());
  const endpoint = candidates.find(({ path }) => path === url) ?? candidates.find(({ path }) => match(path)(url));
  const pathMatch = endpoint && match(endpoint.path)(url);
  if (!endpoint || !pathMatch) throw new DomainError("NOT_FOUND", `No route matches ${method} ${url}`);

  const input: FakeInput = parseRequest(endpoint, {
    params: pathMatch.params,
    query: params,
    body: data && JSON.parse(data),
  });
  if (endpoint.permission === "public") return handlePublicRequest(endpoint, { ...input.params, ...input.body });

  const session = Object.values(FAKE_SESSIONS).find(
    ({ accessToken }) => headers.Authorization === `Bearer ${accessToken}`,
  );
  if (!session) throw new DomainError("UNAUTHENTICATED", "Access token matches no fake session");
  assertPermission(session.user.role, endpoint.permission);
  return getResponseSchema(endpoint, session.user.role).parse(
    handleRecordRequest(store, endpoint, input, session.user),
  );
}

/** An in-memory API for component tests, which the app receives as its HTTP adapter. */
export function createFakeApi(): FakeApi {
  const store = new FakeStore();
  store.saveRecord("company", { ...FAKE_COMPANY, defaultVat: 10, conflictWindowMinutes: 60, maxDutyMinutes: 720 });

  const httpAdapter: AxiosAdapter = async (config) => {
    const response = { config, headers: {}, statusText: "" };
    try {
      return { ...response, status: 200, data: { success: true, data: handleRequest(store, config) } };
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const { status, body } = createFailureResponse(error, createFakeId(0));
      return { ...response, status, data: body };
    }
  };
  return { store, httpAdapter };
}
