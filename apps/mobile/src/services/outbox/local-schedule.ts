import type { DriverSchedule } from "@traslia/shared/contract/driver-day";
import type { Expense } from "@traslia/shared/contract/expenses";
import type { Incident } from "@traslia/shared/contract/incidents";
import type { RouteSheet } from "@traslia/shared/contract/route-sheets";
import type { DriverService } from "@traslia/shared/contract/services";
import { indexById } from "@traslia/shared/domain/collections";
import type { OutboxEntry } from "./outbox-store";

/** `isPending` marks a record that has not reached the server. */
export type ListedExpense = Pick<Expense, "id" | "at" | "category" | "amount" | "paidBy"> &
  Partial<Pick<Expense, "description" | "receiptFileId">> & { isPending?: boolean };
export type ListedIncident = Pick<Incident, "id" | "at" | "text"> &
  Partial<Pick<Incident, "photoFileId">> & { isPending?: boolean };

export type LocalService = Omit<DriverService, "expenses" | "incidents"> & {
  expenses: ListedExpense[];
  incidents: ListedIncident[];
  /** The office has taken the service from this driver. The fields are the last that the driver received. */
  isWithdrawn?: boolean;
  /** While the service needs a new confirmation: the sheet that the driver confirmed before. */
  confirmedSheet?: RouteSheet | null;
};

/** The server's state as the device last received it. `revision` grows with each change. */
export type LocalSchedule = Pick<DriverSchedule, "reviews"> & {
  services: LocalService[];
  revision: number;
  fetchedAtMs: number;
};

/** Keeps a service that the server no longer lists while the driver has something pending or to add on it. */
export function mergeServices(
  previousServices: readonly LocalService[],
  { from, services, reviews }: DriverSchedule,
  entries: readonly OutboxEntry[],
): LocalService[] {
  const previousById = indexById(previousServices);
  const currentById = indexById(services);
  const pendingIds = new Set([...entries, ...reviews].map(({ serviceId }) => serviceId));

  const currentServices = services.map((service): LocalService => {
    const previous = previousById.get(service.id);
    if (!previous || service.state !== "assigned") return service;
    return {
      ...service,
      confirmedSheet: previous.state === "assigned" ? previous.confirmedSheet : previous.routeSheet,
    };
  });
  const retainedServices = previousServices
    .filter(({ id, start, startedAt }) => !currentById.has(id) && (pendingIds.has(id) || (startedAt && start >= from)))
    // A closed service leaves the list by age.
    .map((service) => ({ ...service, isWithdrawn: service.state !== "closed" }));
  return [...currentServices, ...retainedServices].sort(
    (left, right) => Date.parse(left.start) - Date.parse(right.start),
  );
}
