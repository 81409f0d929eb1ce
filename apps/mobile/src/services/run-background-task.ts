import type { AppDependencies } from "./dependencies";
import { deleteTemporaryFiles } from "./files/device-files";
import { clearStoredQueries } from "./offline/query-storage";
import { deleteStoredSchedule } from "./outbox/schedule-cache";
import { clearNotifications } from "./push/sync-notifications";
import { restoreAppState } from "./restore-app-state";
import { getSessionUserId } from "./session/session-state";

/** No screen may be mounted, so this deletes the user's data itself if the server ends the session during `task`. */
export async function runBackgroundTask(dependencies: AppDependencies, task: () => Promise<void>): Promise<void> {
  await restoreAppState(dependencies);
  const userId = getSessionUserId();
  try {
    await task();
  } finally {
    if (userId && !getSessionUserId()) {
      await Promise.all([
        deleteStoredSchedule(userId),
        clearStoredQueries(),
        deleteTemporaryFiles(),
        clearNotifications(),
      ]);
    }
  }
}
