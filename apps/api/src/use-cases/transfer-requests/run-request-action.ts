import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { assertCurrentVersion } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { lockService } from "../../repositories/services";
import { getRequest, lockRequestRows } from "../../repositories/transfer-requests";

export type RequestAction = { id?: string; version?: number };

/** Runs `work` on the locked request unless `action.id` is a repeat, and returns the request as it then is. */
export async function runRequestAction(
  context: TenantContext,
  id: string,
  action: RequestAction,
  work: (request: TransferRequest) => Promise<void>,
): Promise<TransferRequest> {
  // The service is locked first, as in `syncTransferRequests`, so that the two cannot deadlock.
  const { serviceId } = await getRequest(context, id);
  if (serviceId) await lockService(context, serviceId);
  await lockRequestRows(context, [id]);

  const request = await getRequest(context, id);
  if (await isRepeatedRequest(context, action.id)) return request;
  assertCurrentVersion(request, action.version);
  await work(request);
  return getRequest(context, id);
}
