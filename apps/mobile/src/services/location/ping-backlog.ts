import { SEND_POSITION_METHOD } from "@traslia/shared/contract/hub";
import {
  locationEndpoints,
  MAX_PINGS_PER_REQUEST,
  type Ping,
  type PingReceipt,
} from "@traslia/shared/contract/locations";
import { samplePings } from "@traslia/shared/domain/locations/pings";
import { callApi } from "../api/call-api";
import { invalidateEntities } from "../api/query-client";
import { useOutboxStore } from "../outbox/outbox-store";
import { sendOutbox } from "../outbox/send-outbox";
import { useHubStore } from "../realtime/hub-client";
import { runExclusively } from "../run-exclusively";
import { assertSessionUser } from "../session/access-token";
import { restoreTrackingState, useTrackingStore } from "./tracking-store";

/** Three days of driving. */
const MAX_BACKLOG_LENGTH = 3 * 24 * 60;

async function sendPings(userId: string, pings: Ping[]): Promise<PingReceipt> {
  function postPings(): Promise<PingReceipt> {
    assertSessionUser(userId);
    return callApi(locationEndpoints.create, { body: { pings } });
  }
  const { connection } = useHubStore.getState();
  return connection && pings.length === 1
    ? connection.invoke(SEND_POSITION_METHOD, pings[0]!).catch(postPings)
    : postPings();
}

/** Rejects if the server is unreachable; the pings then stay for the next attempt. */
export function sendPingBacklog(): Promise<void> {
  return runExclusively("ping-backlog", async () => {
    await restoreTrackingState();
    const { userId, serviceId, backlog } = useTrackingStore.getState();
    if (!userId || backlog.length === 0) return;

    // The server would drop a ping that arrives before the Start of its service.
    await sendOutbox();
    if (useOutboxStore.getState().entries.some(({ action, rejection }) => action.type === "start" && !rejection))
      return;

    for (let offset = 0; offset < backlog.length; offset += MAX_PINGS_PER_REQUEST) {
      const pings = new Set(backlog.slice(offset, offset + MAX_PINGS_PER_REQUEST));
      const { shouldStop } = await sendPings(userId, [...pings]);
      useTrackingStore.setState((state) => ({
        backlog: state.backlog.filter((ping) => !pings.has(ping)),
        serviceId: shouldStop && state.serviceId === serviceId ? null : state.serviceId,
      }));
      if (shouldStop) invalidateEntities(["services"]);
    }
  });
}

/** Stores and sends those of the device's `fixes` that are due as pings. */
export async function recordFixes(fixes: readonly Ping[]): Promise<void> {
  await restoreTrackingState();
  const state = useTrackingStore.getState();
  const { pings, nextPingAtMs } = samplePings(fixes, state.nextPingAtMs);
  if (!state.serviceId || pings.length === 0) return;

  useTrackingStore.setState({ nextPingAtMs, backlog: [...state.backlog, ...pings].slice(-MAX_BACKLOG_LENGTH) });
  await sendPingBacklog().catch(() => undefined);
}
