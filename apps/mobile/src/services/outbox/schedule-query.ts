import type { UseQueryOptions } from "@tanstack/react-query";
import { driverDayEndpoints } from "@traslia/shared/contract/driver-day";
import { callApi } from "../api/call-api";
import { getDependencies } from "../dependencies";
import { acknowledgeSchedule } from "../push/acknowledge-schedule";
import { getSessionUserId } from "../session/session-state";
import { mergeServices, type LocalSchedule } from "./local-schedule";
import { loadEntries } from "./outbox-storage";
import { useOutboxStore } from "./outbox-store";
import { getCachedSchedule, restoreSchedule, SCHEDULE_QUERY_KEY, storeSchedule } from "./schedule-cache";

async function fetchSchedule(signal: AbortSignal): Promise<LocalSchedule> {
  const userId = getSessionUserId()!;
  if (!getCachedSchedule()) {
    await loadEntries(userId);
    await restoreSchedule(userId);
  }
  const response = await callApi(driverDayEndpoints.getSchedule, {});
  const { services, revision = 0 } = getCachedSchedule() ?? {};
  const schedule = {
    services: mergeServices(services ?? [], response, useOutboxStore.getState().entries),
    reviews: response.reviews,
    revision: revision + 1,
    fetchedAtMs: getDependencies().clock.now().getTime(),
  };
  if (signal.aborted) return schedule;
  await storeSchedule(userId, schedule);
  // The next fetch repeats a failed report.
  acknowledgeSchedule(services, response.services).catch(() => undefined);
  return schedule;
}

/** The signed-in driver's services. The first fetch restores them from the device, and each fetch stores them. */
export function getScheduleQueryOptions(): UseQueryOptions<LocalSchedule> {
  return {
    queryKey: SCHEDULE_QUERY_KEY,
    queryFn: ({ signal }) => fetchSchedule(signal),
    networkMode: "always",
    refetchOnReconnect: "always",
    refetchOnWindowFocus: "always",
    gcTime: Infinity,
  };
}
