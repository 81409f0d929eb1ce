import { runInTenantTransaction } from "@traslia/api/db/tenant-transaction";
import { createServices } from "@traslia/api/use-cases/services/create-services";
import { generateBooking } from "../demo/generate-bookings";
import { createRandom } from "../demo/random";
import { findRecordId } from "../testing/id-probes";
import type { WalkedCompany } from "./walked-company";

type Assignment = { driverId: string; vehicleId: string };

/** `company.driver` and their default vehicle, whose services need the VTC register. */
export function getDriverAssignment({ sampleRows }: WalkedCompany): Assignment {
  return { driverId: findRecordId(sampleRows, "driverId"), vehicleId: findRecordId(sampleRows, "vehicleId") };
}

/** Books `company.batchSize` services on a new date. */
export async function addServices(
  { server, id: companyId, batchSize, allocateDate }: WalkedCompany,
  assignment?: Assignment,
): Promise<{ date: string; serviceIds: string[] }> {
  const date = allocateDate();
  const random = createRandom(date);
  const bookings = Array.from({ length: batchSize }, () => ({ ...generateBooking(random, date), ...assignment }));
  const services = await runInTenantTransaction(server.dependencies, { companyId }, (context) =>
    createServices(context, bookings),
  );
  return { date, serviceIds: services.map(({ id }) => id) };
}

export async function addSingleService(
  company: WalkedCompany,
  assignment?: Assignment,
): Promise<{ id: string; date: string }> {
  const { date, serviceIds } = await addServices({ ...company, batchSize: 1 }, assignment);
  return { id: serviceIds[0]!, date };
}
