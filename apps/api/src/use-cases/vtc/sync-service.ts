import { setTimeout } from "node:timers/promises";
import type { VtcRequester } from "@traslia/shared/domain/vtc/decide-vtc-request";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantSession } from "../../db/tenant-context";
import { runInTenantTransaction } from "../../db/tenant-transaction";
import { getService } from "../../repositories/services";
import { advanceCommunication, type CallResult } from "./advance-communication";

/** Per job or run. The register documents no rate limit. */
export const CALL_CONCURRENCY = 4;

const POLL_INTERVAL_MS = 200;

/** Calls the register until it holds the service's data, a call fails, or nothing is due. Holds no lock during a call. */
export async function syncService(
  { dependencies, companyId }: TenantSession,
  serviceId: string,
  requester: VtcRequester | null,
): Promise<ServiceRow> {
  let result: CallResult | undefined;
  for (;;) {
    // Not the caller's transaction: a result must be stored even if the user has signed out or cancelled the run.
    const { service, executeCall } = await runInTenantTransaction(dependencies, { companyId }, (context) =>
      advanceCommunication(context, serviceId, requester, result),
    );
    if (!executeCall) return service;
    result = await executeCall();
  }
}

/** Like `syncService`, and if another caller's call is in flight, waits for its result instead of repeating it. */
export async function syncServiceForUser(
  session: TenantSession,
  serviceId: string,
  requester: VtcRequester,
): Promise<ServiceRow> {
  let service = await syncService(session, serviceId, requester);
  while (service.vtcState?.call) {
    await setTimeout(POLL_INTERVAL_MS);
    const isExpired = service.vtcState.call.expiresAt <= session.dependencies.clock.now().toISOString();
    service = await (isExpired
      ? syncService(session, serviceId, null)
      : session.runInTransaction((context) => getService(context, serviceId)));
  }
  return service;
}
