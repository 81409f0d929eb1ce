import type { Endpoint } from "@traslia/shared/contract/core/endpoint";
import { hasPermission } from "@traslia/shared/domain/permissions";
import type { TestUser } from "../testing/test-company";
import type { PreparedRequest } from "./preparation";
import type { WalkedCompany } from "./walked-company";

export function getEndpointName({ method, path }: Endpoint): string {
  return `${method} ${path}`;
}

export function listPermittedUsers({ permission }: Endpoint, { admin, driver, partner }: WalkedCompany): TestUser[] {
  if (permission === "public") return [admin];
  return [admin, driver, partner].filter(({ user }) => hasPermission(user.role, permission));
}

/** Returns the response's data, or throws unless the request succeeds. */
export async function sendRequest(
  endpoint: Endpoint,
  company: WalkedCompany,
  request: PreparedRequest,
): Promise<unknown> {
  const { client = listPermittedUsers(endpoint, company)[0]!, successPattern } = request;
  const { status, headers, data, error } = await client.send(endpoint, request);
  const describeResponse = (): string => headers.get("Location") ?? JSON.stringify(error ?? data);
  // 202 means that an operation is still running.
  if (status >= 400 || status === 202 || successPattern?.test(describeResponse()) === false)
    throw new Error(`${getEndpointName(endpoint)} returned ${status} ${describeResponse().slice(0, 300)}`);
  return data;
}
