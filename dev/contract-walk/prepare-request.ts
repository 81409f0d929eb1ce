import { allEndpoints } from "@traslia/shared/contract/all-endpoints";
import type { Endpoint } from "@traslia/shared/contract/core/endpoint";
import { deriveRequest } from "./derive-request";
import type { Preparation, PreparedRequest } from "./preparation";
import { ACCOUNT_PREPARATIONS } from "./preparations/accounts";
import { BATCH_PREPARATIONS } from "./preparations/batches";
import { FINANCE_PREPARATIONS } from "./preparations/finance";
import { RECORD_PREPARATIONS } from "./preparations/records";
import { SERVICE_PREPARATIONS } from "./preparations/services";
import { SSO_PREPARATIONS } from "./preparations/sso";
import { TRANSFER_REQUEST_PREPARATIONS } from "./preparations/transfer-requests";
import { sendRequest } from "./send-request";
import type { WalkedCompany } from "./walked-company";

const PREPARATIONS = [
  ACCOUNT_PREPARATIONS,
  BATCH_PREPARATIONS,
  FINANCE_PREPARATIONS,
  RECORD_PREPARATIONS,
  SERVICE_PREPARATIONS,
  SSO_PREPARATIONS,
  TRANSFER_REQUEST_PREPARATIONS,
].flat();

export function findPreparation(endpoint: Endpoint): Preparation | undefined {
  return PREPARATIONS.find((preparation) => preparation.endpoint === endpoint);
}

/** A request that `endpoint` accepts once. Without a preparation, a DELETE names a record that its collection's POST creates. */
export async function prepareRequest(endpoint: Endpoint, company: WalkedCompany): Promise<PreparedRequest> {
  const preparation = findPreparation(endpoint);
  if (preparation) return preparation.prepareRequest(company);
  const createEndpoint = allEndpoints.find(({ method, path }) => method === "POST" && `${path}/:id` === endpoint.path);
  if (endpoint.method !== "DELETE" || !createEndpoint) return deriveRequest(endpoint, company);
  const record = await sendRequest(createEndpoint, company, await prepareRequest(createEndpoint, company));
  return { params: record as { id: string } };
}
