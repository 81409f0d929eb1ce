import { driverDayEndpoints } from "@traslia/shared/contract/driver-day";
import { getQueryKey, queryClient } from "../api/query-client";
import { deleteDurableFile, readDurableText, writeDurableText } from "../files/durable-files";
import { reportStorageFailure } from "../offline/storage-failure";
import { runExclusively } from "../run-exclusively";
import { getSessionUserId } from "../session/session-state";
import type { LocalSchedule, LocalService } from "./local-schedule";
import { updateOutboxState } from "./outbox-store";

export const SCHEDULE_QUERY_KEY = getQueryKey(driverDayEndpoints.getSchedule, "record");

/** A failure is logged and leaves `storedSheetHashes` as it was, so that no new sheet appears as stored. */
function accessScheduleFile(userId: string, task: (fileName: string) => Promise<void>): Promise<void> {
  return runExclusively("schedule-file", () => task(`schedule-${userId}.json`)).catch(reportStorageFailure);
}

function markSheetsStored(userId: string, { services }: LocalSchedule): void {
  updateOutboxState(userId, () => ({ storedSheetHashes: services.map(({ routeSheetHash }) => routeSheetHash) }));
}

export function getCachedSchedule(): LocalSchedule | undefined {
  return queryClient.getQueryData(SCHEDULE_QUERY_KEY);
}

function setCachedSchedule(schedule: LocalSchedule): void {
  // Only a fetch makes the query fresh.
  const updatedAt = queryClient.getQueryState(SCHEDULE_QUERY_KEY)?.dataUpdatedAt ?? 0;
  queryClient.setQueryData(SCHEDULE_QUERY_KEY, schedule, { updatedAt });
}

export function updateCachedSchedule(update: (schedule: LocalSchedule) => Partial<LocalSchedule>): void {
  const schedule = getCachedSchedule();
  if (schedule) setCachedSchedule({ ...schedule, ...update(schedule), revision: schedule.revision + 1 });
}

export function updateCachedService(serviceId: string, update: (service: LocalService) => LocalService): void {
  updateCachedSchedule(({ services }) => ({
    services: services.map((service) => (service.id === serviceId ? update(service) : service)),
  }));
}

/** Stores the services with their route sheets in one file, which never expires. */
export function storeSchedule(userId: string, schedule = getCachedSchedule()): Promise<void> {
  return accessScheduleFile(userId, async (fileName) => {
    if (!schedule || getSessionUserId() !== userId) return;
    await writeDurableText(fileName, JSON.stringify(schedule));
    markSheetsStored(userId, schedule);
  });
}

/** Adopts the stored schedule after a start, or if another browser tab has stored a later one. */
export function restoreSchedule(userId: string): Promise<void> {
  return accessScheduleFile(userId, async (fileName) => {
    const text = await readDurableText(fileName);
    if (!text || getSessionUserId() !== userId) return;
    const schedule: LocalSchedule = JSON.parse(text);
    if (schedule.revision > (getCachedSchedule()?.revision ?? 0)) setCachedSchedule(schedule);
    markSheetsStored(userId, schedule);
  });
}

export function deleteStoredSchedule(userId: string): Promise<void> {
  return accessScheduleFile(userId, deleteDurableFile);
}
