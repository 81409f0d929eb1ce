import type { TenantContext } from "../../db/tenant-context";
import { clearDefaultVehicle } from "../../repositories/drivers";
import { vehicleRepository } from "../../repositories/vehicles";

/** Being a driver's default vehicle does not prevent deletion; having services does. */
export async function deleteVehicle(context: TenantContext, vehicleId: string): Promise<{ id: string }> {
  await clearDefaultVehicle(context, vehicleId);
  return vehicleRepository.remove(context, vehicleId);
}
