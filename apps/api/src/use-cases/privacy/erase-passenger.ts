import type { PassengerIdentity, PassengerSummary } from "@traslia/shared/contract/privacy";
import { DomainError } from "@traslia/shared/domain/errors";
import { ERASED_NAME } from "@traslia/shared/domain/privacy/passenger-data";
import type { TenantContext } from "../../db/tenant-context";
import { recordAuditEvent } from "../../repositories/audit-log";
import { clientRepository } from "../../repositories/customers";
import { deleteTemporaryCopies } from "../../repositories/privacy/passenger-rows";
import { eraseBookings, eraseDependentRows, eraseServices } from "./erase-rows";
import { findPassengerRecords, summarizePassenger } from "./find-passenger";

/** Invoices hold their own copy of the client. */
const ERASED_CLIENT = {
  name: ERASED_NAME,
  email: null,
  phone: null,
  taxId: null,
  address: null,
  notes: null,
  active: false,
};

export async function erasePassenger(context: TenantContext, identity: PassengerIdentity): Promise<PassengerSummary> {
  const records = await findPassengerRecords(context, identity);
  const summary = summarizePassenger(context, records);
  const openService = summary.services.find(({ isOpen }) => isOpen);
  if (openService)
    throw new DomainError("ERASURE_BLOCKED", `Service ${openService.id} is neither closed nor cancelled`);

  await eraseServices(context, records.services, records.filter);
  await eraseDependentRows(context, records.formerServices, records.filter);
  for (const { table, rows } of records.bookings) await eraseBookings(context, table, rows, records.filter);
  for (const { id } of records.clients) await clientRepository.update(context, id, ERASED_CLIENT);
  await deleteTemporaryCopies(context, identity.name);
  await recordAuditEvent(context, "erase_passenger");
  return summary;
}
