import type { RouteSheetParties } from "../../contract/route-sheets";
import type { Service } from "../../contract/services";
import { addMilliseconds, DAY_MS } from "../time/clock";
import { erasePassengerData, type PassengerFilter } from "./passenger-data";

/** The law requires one year from the contract. A leap year from the start, plus the longest service, covers it. */
export const ROUTE_SHEET_RETENTION_MS = (366 + 7) * DAY_MS;

type SheetService = Service & { routeSheetParties: RouteSheetParties | null };

/** Null if the service has no route sheet or its retention has ended. */
export function getRetentionEnd({ start, routeSheetParties }: SheetService, now: string): string | null {
  const retentionEnd = addMilliseconds(start, ROUTE_SHEET_RETENTION_MS);
  return routeSheetParties && retentionEnd > now ? retentionEnd : null;
}

/** During the retention period the names move to `retainedPassengers`, so the sheet and its hash stay the same. */
export function eraseServicePassengers<Item extends SheetService>(
  service: Item,
  filter: PassengerFilter,
  now: string,
): Item {
  const erasedService = erasePassengerData(service, filter);
  const { routeSheetParties, passengers } = service;
  if (!getRetentionEnd(service, now)) return erasedService;
  const retainedPassengers = passengers.map(({ name, count }) => ({ name, count }));
  return { ...erasedService, routeSheetParties: { retainedPassengers, ...routeSheetParties } };
}
