import { onlineManager } from "@tanstack/react-query";
import { isRecordAction } from "@traslia/shared/domain/services/driver-action";
import { ApiError, hasErrorCode, isTransientError } from "../api/api-error";
import { invalidateEntities } from "../api/query-client";
import { reportStorageFailure } from "../offline/storage-failure";
import { runExclusively } from "../run-exclusively";
import { getSessionUserId } from "../session/session-state";
import { applyDeliveries, type Delivery } from "./apply-deliveries";
import { deleteEntries, loadEntries, runWithEntryLock, writeEntry } from "./outbox-storage";
import { updateOutboxState, type OutboxEntry } from "./outbox-store";
import { restoreSchedule, storeSchedule } from "./schedule-cache";
import { sendEntry } from "./send-entry";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Rendering after each entry would take longer than sending it. */
const SCREEN_UPDATE_INTERVAL_MS = 500;

/** `deferred` is sent again later; `halted` also ends the pass, because every other entry would fail too. */
type Outcome = Delivery | "rejected" | "deferred" | "halted";

let queuedPass: Promise<void> | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let retryCount = 0;

async function attemptEntry(entry: OutboxEntry): Promise<Outcome> {
  if (entry.rejection) return "rejected";
  try {
    return await sendEntry(entry);
  } catch (error) {
    if (hasErrorCode(error, "UNAUTHENTICATED") || hasErrorCode(error, "RATE_LIMITED")) return "halted";
    if (!(error instanceof ApiError) || isTransientError(error))
      return onlineManager.isOnline() ? "deferred" : "halted";
    await runWithEntryLock(() => writeEntry({ ...entry, rejection: { code: error.code, details: error.details } }));
    return "rejected";
  }
}

/** Attempts each entry once, in order. Resolves to whether any must be sent again. */
async function runPass(userId: string): Promise<boolean> {
  const entries = await loadEntries(userId);
  await restoreSchedule(userId);

  const deliveredEntries: OutboxEntry[] = [];
  const unappliedDeliveries: Delivery[] = [];
  const blockedServiceIds = new Set<string>();
  let lastUpdateMs = performance.now();
  let needsRetry = false;
  for (const entry of entries) {
    if (blockedServiceIds.has(entry.serviceId)) continue;
    const outcome = await attemptEntry(entry);
    if (typeof outcome === "object") {
      deliveredEntries.push(entry);
      unappliedDeliveries.push(outcome);
      if (performance.now() - lastUpdateMs >= SCREEN_UPDATE_INTERVAL_MS) {
        applyDeliveries(userId, unappliedDeliveries.splice(0));
        lastUpdateMs = performance.now();
      }
      continue;
    }
    needsRetry ||= outcome !== "rejected";
    if (outcome === "halted") break;
    // No later action depends on an expense or incident that waits for a correction.
    if (outcome === "deferred" || !isRecordAction(entry.action)) blockedServiceIds.add(entry.serviceId);
  }

  if (deliveredEntries.length > 0) {
    applyDeliveries(userId, unappliedDeliveries);
    // In this order, a restart finds each action in the stored schedule, the outbox, or both. A repeat is harmless.
    await storeSchedule(userId);
    await deleteEntries(userId, deliveredEntries);
    invalidateEntities(["services"]);
  }
  return needsRetry;
}

export function cancelOutboxRetry(): void {
  clearTimeout(retryTimer);
}

/**
 * Sends the signed-in user's entries, one request at a time and from one browser tab at a time, and schedules a retry
 * with backoff for those that remain. Never rejects.
 */
export function sendOutbox(): Promise<void> {
  return (queuedPass ??= runExclusively("outbox-sender", async () => {
    queuedPass = undefined;
    cancelOutboxRetry();
    const userId = getSessionUserId();
    if (!userId) return;

    const isRetrying = await runPass(userId).catch((error: unknown) => {
      reportStorageFailure(error);
      return true;
    });
    updateOutboxState(userId, () => ({ isRetrying }));
    if (isRetrying)
      retryTimer = setTimeout(sendOutbox, Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
    retryCount = isRetrying ? retryCount + 1 : 0;
  }));
}
