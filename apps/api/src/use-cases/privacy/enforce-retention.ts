import { ALL_PASSENGERS, ERASED_NAME } from "@traslia/shared/domain/privacy/passenger-data";
import { ROUTE_SHEET_RETENTION_MS } from "@traslia/shared/domain/privacy/route-sheet-retention";
import { addMilliseconds } from "@traslia/shared/domain/time/clock";
import { toZonedDateTime } from "@traslia/shared/domain/time/local-time";
import type { TenantContext, TenantSession } from "../../db/tenant-context";
import {
  lockExpiredBookings,
  lockExpiredRouteSheets,
  lockExpiredServices,
} from "../../repositories/privacy/passenger-rows";
import { BOOKING_SOURCES } from "../../repositories/privacy/passenger-sources";
import { loadParties } from "../../repositories/route-sheets";
import { applyServiceChanges } from "../services/apply-service-changes";
import { eraseBookings, eraseServices } from "./erase-rows";

/** Removes erased people from one batch of route sheets whose legal retention has ended. Returns the batch's size. */
async function anonymizeExpiredRouteSheets(context: TenantContext): Promise<number> {
  const services = await lockExpiredRouteSheets(context, addMilliseconds(context.now, -ROUTE_SHEET_RETENTION_MS));
  const findParty = await loadParties(context, services);
  const changes = services.map((service) => {
    const { retainedPassengers, ...parties } = service.routeSheetParties!;
    const routeSheetParties = {
      ...parties,
      ...(findParty(service, "driverId")?.name === ERASED_NAME && { driverName: ERASED_NAME }),
      ...(findParty(service, "clientId")?.name === ERASED_NAME && { clientName: ERASED_NAME, clientTaxId: null }),
    };
    return { service, changes: { routeSheetParties }, action: "refresh_route_sheet" as const };
  });
  return (await applyServiceChanges(context, changes)).length;
}

/** Applies `passengerRetentionMonths` to one batch of services, and after the last to other bookings. Returns the batch's size. */
async function eraseExpiredPassengers(context: TenantContext): Promise<number> {
  const { passengerRetentionMonths: months, timeZone } = context.company;
  if (months === null) return 0;
  const before = toZonedDateTime(context.now, timeZone).minus({ months }).toJSDate().toISOString();
  const services = await lockExpiredServices(context, before);
  await eraseServices(context, services, ALL_PASSENGERS);
  if (services.length === 0) {
    for (const source of BOOKING_SOURCES)
      await eraseBookings(context, source.table, await lockExpiredBookings(context, source, before), ALL_PASSENGERS);
  }
  return services.length;
}

export async function enforceRetention(session: TenantSession): Promise<void> {
  for (const processBatch of [eraseExpiredPassengers, anonymizeExpiredRouteSheets]) {
    let rowCount: number;
    do rowCount = await session.runInTransaction(processBatch);
    while (rowCount > 0);
  }
}
