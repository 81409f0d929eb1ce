import type { Query, QueryCacheNotifyEvent } from "@tanstack/react-query";
import Constants from "expo-constants";
import { useSessionStore } from "@/store/session-store";
import { isTransientError } from "../api/api-error";
import { queryClient } from "../api/query-client";
import { deleteTemporaryFiles } from "../files/device-files";
import { getSessionUserId } from "../session/session-state";
import { clearStoredQueries, readStoredQuery, writeStoredQuery } from "./query-storage";
import { reportStorageFailure } from "./storage-failure";

const WRITE_DELAY_MS = 500;

/** Of no use offline, or, as the driver's schedule, stored elsewhere. */
const EXCLUDED_PATH_PATTERN =
  /^\/(files|imports|address-suggestions|tariffs\/price|error-logs|operations|driver-schedule)\b/;

/** Includes the app's version, because another version may expect other fields. */
function getStorageName(query: Query): string {
  return `${Constants.expoConfig?.version}:${getSessionUserId()}:${query.queryHash}`;
}

/** False after a sign-out, which clears the cache. */
function isCached(query: Query): boolean {
  return queryClient.getQueryCache().get(query.queryHash) === query;
}

async function restoreQuery(query: Query): Promise<void> {
  const text = await readStoredQuery(getStorageName(query));
  if (text && query.state.data === undefined) {
    query.setState({ ...JSON.parse(text), isInvalidated: true, status: query.state.error ? "error" : "success" });
  }
}

/**
 * Stores each query's data under its own key, and restores it only while the server is unreachable, so that old data
 * never appears without its age. Returns a function that stops it.
 */
export function persistQueries(): () => void {
  const writeTimersByQuery = new Map<Query, ReturnType<typeof setTimeout>>();

  function writeQuery(query: Query): void {
    writeTimersByQuery.delete(query);
    const { data, dataUpdatedAt } = query.state;
    if (!isCached(query)) return;
    writeStoredQuery(getStorageName(query), JSON.stringify({ data, dataUpdatedAt })).catch(reportStorageFailure);
  }

  function handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const query = event.query as Query;
    if (event.type !== "updated" || !getSessionUserId() || EXCLUDED_PATH_PATTERN.test(String(query.queryKey[1])))
      return;

    const { data, error, fetchStatus } = query.state;
    if (data === undefined && (fetchStatus === "paused" || isTransientError(error))) {
      restoreQuery(query).catch(reportStorageFailure);
    } else if (event.action.type === "success" && !writeTimersByQuery.has(query)) {
      writeTimersByQuery.set(
        query,
        setTimeout(() => writeQuery(query), WRITE_DELAY_MS),
      );
    }
  }

  const stopFunctions = [
    queryClient.getQueryCache().subscribe(handleCacheEvent),
    useSessionStore.subscribe(({ user }, { user: previousUser }) => {
      if (previousUser && previousUser.id !== user?.id)
        Promise.all([clearStoredQueries(), deleteTemporaryFiles()]).catch(reportStorageFailure);
    }),
    () => writeTimersByQuery.forEach((timer) => clearTimeout(timer)),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
