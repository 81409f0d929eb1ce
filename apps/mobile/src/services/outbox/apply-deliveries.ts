import type { DriverService } from "@traslia/shared/contract/services";
import { groupBy } from "@traslia/shared/domain/collections";
import { queryClient } from "../api/query-client";
import { getSessionUserId } from "../session/session-state";
import { addRecords, applyEntry } from "./apply-entries";
import type { LocalService } from "./local-schedule";
import { removeEntriesFromState } from "./outbox-storage";
import type { OutboxEntry } from "./outbox-store";
import { SCHEDULE_QUERY_KEY, updateCachedSchedule } from "./schedule-cache";

/** An entry that the server holds. `response` is absent if the server refused the action and stored it. */
export type Delivery = { entry: OutboxEntry; response?: DriverService | { id: string }; needsReview?: boolean };

function applyDelivery(service: LocalService, { entry, response }: Delivery): LocalService {
  if (!response) return service;
  if ("state" in response) return response;
  return { ...applyEntry(service, entry), ...addRecords(service, [entry], false), isWithdrawn: true };
}

/** Moves `deliveries` from the outbox's state into the cached schedule. Writes nothing to storage. */
export function applyDeliveries(userId: string, deliveries: readonly Delivery[]): void {
  if (getSessionUserId() !== userId) return;
  // An in-flight response may predate the actions.
  void queryClient.cancelQueries({ queryKey: SCHEDULE_QUERY_KEY });

  const deliveriesByService = groupBy(deliveries, ({ entry }) => entry.serviceId);
  updateCachedSchedule(({ services, reviews }) => {
    const newReviews = services
      .filter(({ id }) => deliveriesByService.get(id)?.some(({ needsReview }) => needsReview))
      .filter(({ id }) => !reviews.some(({ serviceId }) => serviceId === id))
      .map(({ id, contractNumber }) => ({ serviceId: id, contractNumber }));
    return {
      services: services.map(
        (service) => deliveriesByService.get(service.id)?.reduce(applyDelivery, service) ?? service,
      ),
      reviews: [...reviews, ...newReviews],
    };
  });
  removeEntriesFromState(
    userId,
    deliveries.map(({ entry }) => entry),
  );
}
