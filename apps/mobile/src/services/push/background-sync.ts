import { reminderEndpoints } from "@traslia/shared/contract/reminders";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { useSessionStore } from "@/store/session-store";
import { getListQueryOptions } from "../api/queries";
import { queryClient } from "../api/query-client";
import type { AppDependencies } from "../dependencies";
import { getScheduleQueryOptions } from "../outbox/schedule-query";
import { sendOutbox } from "../outbox/send-outbox";
import { runBackgroundTask } from "../run-background-task";
import { waitForAcknowledgements } from "./acknowledge-schedule";
import { syncNotifications } from "./sync-notifications";

const TASK_NAME = "traslia-sync";
const MINIMUM_INTERVAL_MINUTES = 15;
const FETCH_OPTIONS = { staleTime: 0, networkMode: "always" } as const;

async function syncDevice(): Promise<void> {
  const { user } = useSessionStore.getState();
  if (!user) return;
  if (user.role === "driver") await queryClient.fetchQuery({ ...getScheduleQueryOptions(), ...FETCH_OPTIONS });
  const reminders = await queryClient.fetchQuery({ ...getListQueryOptions(reminderEndpoints.list), ...FETCH_OPTIONS });
  await syncNotifications(user.id, reminders);
  await waitForAcknowledgements();
  // Last, because uploading photos can use up the time that the system grants.
  await sendOutbox();
}

/** Must run in the entry module, because the system can start the task without rendering the app. */
export function registerBackgroundSync(dependencies: AppDependencies): void {
  defineTask(TASK_NAME, () =>
    runBackgroundTask(dependencies, syncDevice).then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
