import type { Driver, NewDriver } from "@traslia/shared/contract/drivers";
import type { TenantContext } from "../../db/tenant-context";
import { driverRepository } from "../../repositories/drivers";
import { documentUseCases } from "./manage-documents";

/** `licenceExpiry` and `capExpiry` become the driver's first documents. */
export async function createDriver(
  context: TenantContext,
  { licenceExpiry, capExpiry, ...values }: NewDriver,
): Promise<Driver> {
  const { id, documentExpiries } = await driverRepository.create(context, values);
  for (const [type, expiry] of [
    ["licence", licenceExpiry],
    ["cap", capExpiry],
  ] as const) {
    // A repeated request finds the document in place.
    if (expiry && !documentExpiries[type])
      await documentUseCases.create(context, { ownerType: "driver", ownerId: id, type, expiry });
  }
  return driverRepository.get(context, id);
}
