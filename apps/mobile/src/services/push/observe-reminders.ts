import { QueryObserver } from "@tanstack/react-query";
import { reminderEndpoints, type Reminder } from "@traslia/shared/contract/reminders";
import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { getListQueryOptions } from "../api/queries";
import { queryClient } from "../api/query-client";

const REFETCH_INTERVAL_MS = 10 * MINUTE_MS;

/** Calls `listener` after every fetch of the user's reminders. Returns a function that stops it. */
export function observeReminders(listener: (reminders: Reminder[]) => void): () => void {
  const options = {
    ...getListQueryOptions(reminderEndpoints.list),
    refetchInterval: REFETCH_INTERVAL_MS,
    refetchIntervalInBackground: true,
    staleTime: 0,
  };
  return new QueryObserver(queryClient, options).subscribe(({ data, isSuccess, fetchStatus }) => {
    if (isSuccess && fetchStatus === "idle") listener(data);
  });
}
