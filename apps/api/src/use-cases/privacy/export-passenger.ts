import type { OutgoingFile } from "@traslia/shared/contract/core/binary";
import type { PassengerIdentity } from "@traslia/shared/contract/privacy";
import { findPassengers } from "@traslia/shared/domain/privacy/passenger-data";
import type { TenantContext } from "../../db/tenant-context";
import { recordAuditEvent } from "../../repositories/audit-log";
import { findPassengerRecords } from "./find-passenger";

/** The file goes to the passenger, so it omits fellow passengers, drivers and the terms agreed with agencies. */
const BOOKING_FIELDS = [
  "contractNumber",
  "number",
  "externalReference",
  "state",
  "start",
  "pickup",
  "dropoff",
  "flightNumber",
  "luggageCount",
  "childSeatCount",
  "notes",
  "officeNotes",
  "boardedAt",
  "closedAt",
  "outcome",
];
const CLIENT_FIELDS = ["name", "email", "phone", "taxId", "address", "countryCode", "language", "notes"];

function pickFields(row: object, fields: string[]): object {
  return Object.fromEntries(Object.entries(row).filter(([field, value]) => fields.includes(field) && value !== null));
}

export async function exportPassenger(context: TenantContext, identity: PassengerIdentity): Promise<OutgoingFile> {
  const { filter, services, formerServices, bookings, clients } = await findPassengerRecords(context, identity);
  const describeBooking = (row: object): object => ({
    ...pickFields(row, BOOKING_FIELDS),
    passengers: findPassengers(row, filter),
  });
  const content = {
    company: context.company.name,
    exportedAt: context.now,
    services: services.map(describeBooking),
    formerServices: formerServices.map(({ contractNumber }) => ({ contractNumber })),
    otherBookings: bookings.flatMap(({ rows }) => rows).map(describeBooking),
    clientRecords: clients.map((client) => pickFields(client, CLIENT_FIELDS)),
  };
  await recordAuditEvent(context, "export_passenger");
  return {
    bytes: Buffer.from(JSON.stringify(content, null, 2)),
    fileName: `${identity.name}.json`,
    contentType: "application/json",
  };
}
