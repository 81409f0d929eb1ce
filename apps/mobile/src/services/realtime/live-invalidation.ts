import { ENTITY_NAMES, type EntityName } from "@traslia/shared/contract/core/entities";
import { isFault } from "../api/api-error";
import { getEntityFilter, queryClient } from "../api/query-client";
import { subscribeToHubEvent } from "./hub-events";

/** Collects the events of one write. */
const FIRST_FLUSH_DELAY_MS = 100;
const FLUSH_INTERVAL_MS = 1500;

let optimisticWriteCount = 0;

/** Holds back live refetches until `request` settles, since their responses would undo its optimistic state. */
export function deferLiveUpdates<Result>(request: Promise<Result>): Promise<Result> {
  optimisticWriteCount += 1;
  return request.finally(() => (optimisticWriteCount -= 1));
}

/** Skips a query whose error panel is showing, because a refetch would replace the panel with a spinner. */
function refetchEntities(entities: readonly EntityName[]): void {
  const { predicate } = getEntityFilter(entities);
  void queryClient.invalidateQueries({
    predicate(query) {
      const { data, error } = query.state;
      return predicate!(query) && !(data === undefined && error && isFault(error));
    },
  });
}

/** Refetches what hub events name, at most once per `FLUSH_INTERVAL_MS`. Returns a function that stops it. */
export function startLiveInvalidation(): () => void {
  const changedEntities = new Set<EntityName>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  // A fetch in progress may predate the change, and restarting it on every event could keep it from ever finishing.
  const canRefetch = (entity: EntityName): boolean =>
    optimisticWriteCount === 0 && queryClient.isFetching(getEntityFilter([entity])) === 0;

  function flushChanges(): void {
    const entities = [...changedEntities].filter(canRefetch);
    const delayMs = entities.length > 0 ? FLUSH_INTERVAL_MS : FIRST_FLUSH_DELAY_MS;
    flushTimer = changedEntities.size > 0 ? setTimeout(flushChanges, delayMs) : undefined;
    for (const entity of entities) changedEntities.delete(entity);
    refetchEntities(entities);
  }

  function addChanges(entities: readonly EntityName[]): void {
    for (const entity of entities) changedEntities.add(entity);
    flushTimer ??= setTimeout(flushChanges, FIRST_FLUSH_DELAY_MS);
  }

  const stopFunctions = [
    subscribeToHubEvent("entityChanged", ({ entity }) => addChanges([entity])),
    subscribeToHubEvent("reminderDue", () => addChanges(["reminders"])),
    subscribeToHubEvent("resyncRequired", () => addChanges(ENTITY_NAMES)),
    () => clearTimeout(flushTimer),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
