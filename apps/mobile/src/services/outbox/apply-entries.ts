import { groupBy, indexById } from "@traslia/shared/domain/collections";
import { DomainError } from "@traslia/shared/domain/errors";
import { resolveDriverAction } from "@traslia/shared/domain/services/driver-action";
import type { LocalSchedule, LocalService } from "./local-schedule";
import type { OutboxEntry } from "./outbox-store";

/** A service as its driver sees it: the server's state with the outbox applied. */
export type OwnService = LocalService & {
  needsReview: boolean;
  rejectedEntries: OutboxEntry[];
};

type Records = Pick<LocalService, "expenses" | "incidents">;

/** `records` with the expenses and incidents of `entries` that it does not contain yet. */
export function addRecords(records: Records, entries: readonly OutboxEntry[], isPending = true): Records {
  const expensesById = indexById(records.expenses);
  const incidentsById = indexById(records.incidents);
  for (const { action } of entries) {
    if (expensesById.has(action.id) || incidentsById.has(action.id)) continue;
    const fields = { at: action.occurredAt, isPending };
    if (action.type === "add_expense") expensesById.set(action.id, { ...action, ...fields });
    if (action.type === "add_incident") incidentsById.set(action.id, { ...action, ...fields });
  }
  return { expenses: [...expensesById.values()], incidents: [...incidentsById.values()] };
}

export function applyEntry(service: LocalService, { action, rejection }: OutboxEntry): LocalService {
  try {
    return rejection ? service : { ...service, ...resolveDriverAction(service, action) };
  } catch (error) {
    // The server has applied the action already, or will store it for review.
    if (error instanceof DomainError) return service;
    throw error;
  }
}

/** `entries` are those of `service`. */
export function buildOwnService(
  service: LocalService,
  entries: readonly OutboxEntry[],
  needsReview = false,
): OwnService {
  return {
    ...entries.reduce(applyEntry, service),
    ...addRecords(service, entries),
    needsReview,
    rejectedEntries: entries.filter(({ rejection }) => rejection),
  };
}

/** Omits a service that the driver has declined. */
export function listOwnServices({ services, reviews }: LocalSchedule, entries: readonly OutboxEntry[]): OwnService[] {
  const entriesByService = groupBy(entries, ({ serviceId }) => serviceId);
  const reviewedIds = new Set(reviews.map(({ serviceId }) => serviceId));
  return services
    .map((service) => buildOwnService(service, entriesByService.get(service.id) ?? [], reviewedIds.has(service.id)))
    .filter(({ state }) => state !== "draft");
}
