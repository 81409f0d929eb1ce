import { vtcEndpoints } from "@traslia/shared/contract/vtc";
import pMap from "p-map";
import { getServices } from "../../repositories/services";
import { listPendingVtcServiceIds } from "../../repositories/vtc-services";
import { defineOperation } from "../operations/define-operation";
import { CALL_CONCURRENCY, syncServiceForUser } from "./sync-service";

export const vtcRunOperation = defineOperation(vtcEndpoints.run, {
  checkRequest: (context, { body }) => getServices(context, body.serviceIds ?? []),

  async run(session, { body: { date, serviceIds } }) {
    const { ids, userId } = await session.runInTransaction(async (context) => ({
      ids: await listPendingVtcServiceIds(context, { from: date, to: date, serviceIds }),
      userId: context.actor.id,
    }));
    // A later start and a possible duplicate are decisions about one trip.
    const requester = { userId, allowDelay: false, allowDuplicate: false };
    const counts = { sentCount: 0, failedCount: 0 };

    async function communicateNext(id: string): Promise<void> {
      session.signal.throwIfAborted();
      const { vtcStatus } = await syncServiceForUser(session, id, requester);
      counts[vtcStatus === "sent" ? "sentCount" : "failedCount"] += 1;
      session.reportProgress((counts.sentCount + counts.failedCount) / ids.length);
    }
    await pMap(ids, communicateNext, { concurrency: CALL_CONCURRENCY });
    return counts;
  },
});
