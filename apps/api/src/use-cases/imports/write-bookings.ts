import type { ImportOptions } from "@traslia/shared/contract/imports";
import { indexById } from "@traslia/shared/domain/collections";
import { toServiceFields } from "@traslia/shared/domain/imports/merge-booking";
import type { TenantContext } from "../../db/tenant-context";
import { saveImportedBookings } from "../../repositories/imported-bookings";
import { cancelServices } from "../services/cancel-service";
import { createServices } from "../services/create-services";
import { editServices } from "../services/edit-services";
import type { BookingWrite } from "./plan-booking";

/** Stored like a typed reason, so it has one language. */
const CANCEL_REASON = "Anulado en el listado de reservas";

export async function writeBookings(
  context: TenantContext,
  writes: readonly BookingWrite[],
  { agencyId, clientId }: ImportOptions,
): Promise<void> {
  const newServices = writes
    .filter(({ service }) => !service)
    .map(({ id, booking }) => {
      const { start, pickup, dropoff } = booking;
      return { ...toServiceFields(booking), id, kind: "transfer" as const, start, pickup, dropoff, agencyId, clientId };
    });
  const createdServices = indexById(newServices.length > 0 ? await createServices(context, newServices) : []);

  await editServices(
    context,
    writes.flatMap(({ service, changes }) => (service && changes ? { service, changes, action: "update" } : [])),
  );
  await cancelServices(
    context,
    writes.filter(({ booking }) => booking.isCancelled).map(({ id, service }) => service ?? createdServices.get(id)!),
    { reason: CANCEL_REASON },
  );
  await saveImportedBookings(context, writes);
}
