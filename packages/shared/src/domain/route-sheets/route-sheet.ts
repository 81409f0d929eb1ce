import {
  routeSheetContentSchema,
  type RouteSheet,
  type RouteSheetContent,
  type RouteSheetParties,
} from "../../contract/route-sheets";
import type { Service } from "../../contract/services";
import { getDurationMinutes } from "../assignment/travel";
import { addMilliseconds, MINUTE_MS } from "../time/clock";
import { formatZonedInstant } from "../time/local-time";

type RouteSheetService = Parameters<typeof getDurationMinutes>[0] &
  Pick<
    Service,
    | "id"
    | "contractNumber"
    | "contractedAt"
    | "start"
    | "pickup"
    | "dropoff"
    | "farthestAddress"
    | "passengers"
    | "routeSheetHash"
    | "vtcRef"
  >;

export function buildRouteSheetContent(service: RouteSheetService, parties: RouteSheetParties): RouteSheetContent {
  const { id: serviceId, contractNumber, contractedAt, start, pickup, dropoff } = service;
  const passengers = parties.retainedPassengers ?? service.passengers.map(({ name, count }) => ({ name, count }));
  const trip = {
    // Without a client record, the lead passenger is the contracting party.
    clientName: parties.clientName ?? passengers[0]?.name ?? null,
    serviceId,
    contractNumber,
    contractedAt,
    start,
    estimatedEnd: addMilliseconds(start, getDurationMinutes(service) * MINUTE_MS),
    pickup,
    dropoff,
    farthestAddress: service.farthestAddress,
    passengers,
  };
  return Object.assign({}, parties, trip);
}

/** The text whose SHA-256 is `routeSheetHash`. Parsing fixes the order of the keys and drops all others. */
export function serializeRouteSheet(content: RouteSheetContent): string {
  return JSON.stringify(routeSheetContentSchema.parse(content));
}

/** Plain Spanish text, which an inspector's phone shows without a network. */
function buildQrPayload({ serviceId, plate, driverName, start, timeZone }: RouteSheetContent, hash: string): string {
  return [
    `Servicio: ${serviceId}`,
    `Matricula: ${plate}`,
    `Conductor: ${driverName}`,
    `Inicio: ${formatZonedInstant(start, timeZone)}`,
    `SHA-256: ${hash}`,
  ].join("\n");
}

/** Null for a service that has never been assigned, or is a draft again. */
export function buildRouteSheet(
  service: RouteSheetService & { routeSheetParties: RouteSheetParties | null },
): RouteSheet | null {
  const { routeSheetParties, routeSheetHash } = service;
  if (!routeSheetParties || !routeSheetHash) return null;
  const content = buildRouteSheetContent(service, routeSheetParties);
  return Object.assign(content, {
    routeSheetHash,
    vtcRef: service.vtcRef,
    qrPayload: buildQrPayload(content, routeSheetHash),
  });
}
