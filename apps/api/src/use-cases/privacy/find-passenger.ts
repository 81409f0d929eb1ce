import type { PassengerIdentity, PassengerSummary } from "@traslia/shared/contract/privacy";
import {
  createPassengerFilter,
  findPassengers,
  type PassengerFilter,
} from "@traslia/shared/domain/privacy/passenger-data";
import { getRetentionEnd } from "@traslia/shared/domain/privacy/route-sheet-retention";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import type { TenantTable } from "../../db/tenant-table";
import {
  lockBookingsByName,
  lockClientsByName,
  lockHistoryByName,
  lockServicesByName,
  type StoredRow,
} from "../../repositories/privacy/passenger-rows";
import { BOOKING_SOURCES } from "../../repositories/privacy/passenger-sources";

type PassengerRecords = {
  filter: PassengerFilter;
  services: ServiceRow[];
  /** Services that name the passenger in their history only. */
  formerServices: ServiceRow[];
  bookings: { table: TenantTable; rows: StoredRow[] }[];
  /** The passenger's own records as a private client. */
  clients: StoredRow[];
};

export async function findPassengerRecords(
  context: TenantContext,
  identity: PassengerIdentity,
): Promise<PassengerRecords> {
  const { name } = identity;
  const filter = createPassengerFilter(identity);
  const hasPassenger = (row: object): boolean => findPassengers(row, filter).length > 0;

  const historyIds = new Set(
    (await lockHistoryByName(context, name)).filter(hasPassenger).map(({ entityId }) => entityId),
  );
  const candidates = await lockServicesByName(context, name, [...historyIds]);
  const bookings = [];
  for (const source of BOOKING_SOURCES)
    bookings.push({
      table: source.table,
      rows: (await lockBookingsByName(context, source, name)).filter(hasPassenger),
    });
  return {
    filter,
    services: candidates.filter(hasPassenger).sort((left, right) => right.start.localeCompare(left.start)),
    formerServices: candidates.filter((service) => historyIds.has(service.id) && !hasPassenger(service)),
    bookings,
    clients: (await lockClientsByName(context, name)).filter(filter.matches),
  };
}

export function summarizePassenger(
  { now }: TenantContext,
  { services, formerServices, bookings, clients }: PassengerRecords,
): PassengerSummary {
  return {
    services: services.map((service) => ({
      ...service,
      isOpen: !isFinishedState(service.state),
      retainedUntil: getRetentionEnd(service, now),
    })),
    otherRecordCount: formerServices.length + clients.length + bookings.flatMap(({ rows }) => rows).length,
  };
}
