import { groupBy } from "@traslia/shared/domain/collections";
import pMap from "p-map";
import type { TenantSession } from "../../db/tenant-context";
import { listDueVtcServices } from "../../repositories/vtc-services";
import { vtcSyncJob } from "./request-vtc-sync";
import { CALL_CONCURRENCY, syncService } from "./sync-service";

/** Small enough for an urgent service to overtake a backlog, and for a job to end before it expires. */
const BATCH_SIZE = 40;

export async function syncDueServices(session: TenantSession): Promise<void> {
  const services = await session.runInTransaction((context) => listDueVtcServices(context, BATCH_SIZE));
  // The register accepts a vehicle's starts only in their planned order.
  const sequences = groupBy(services, ({ id, vehicleId, startedAt }) => (startedAt ? vehicleId : id));
  await pMap(
    sequences.values(),
    async (sequence) => {
      for (const { id } of sequence) await syncService(session, id, null);
    },
    { concurrency: CALL_CONCURRENCY, stopOnError: false },
  );
  if (services.length === BATCH_SIZE) {
    await session.runInTransaction((context) => vtcSyncJob.enqueueJobs(context, [{ data: null }]));
  }
}
