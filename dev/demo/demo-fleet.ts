import type { TenantContext } from "@traslia/api/db/tenant-context";
import { driverRepository } from "@traslia/api/repositories/drivers";
import { vehicleRepository } from "@traslia/api/repositories/vehicles";
import { loadDemoFleetRecords } from "./demo-fleet-records";

const FLEET = [
  { name: "Nuria Campos", plate: "0934MBC", model: "Mercedes Clase V", seats: 7 },
  { name: "Marta Ruiz", plate: "4821MKD", model: "Mercedes Clase E", seats: 4 },
  { name: "Javier Soler", plate: "7710LXF", model: "Škoda Superb Combi", seats: 4 },
  { name: "Andrés Vidal", plate: "5567LTR", model: "Toyota Camry", seats: 4 },
  { name: "Lucía Peña", plate: "2208MHP", model: "Mercedes Vito Tourer", seats: 8 },
  { name: "Omar Benali", plate: "9143LZS", model: "Ford Tourneo Custom", seats: 8 },
  { name: "Elena Prieto", plate: "3382MFG", model: "Tesla Model Y", seats: 4 },
  { name: "Iván Roca", plate: "6619MCN", model: "Mercedes Clase V", seats: 7 },
  { name: "Sara Molina", plate: "1075LWV", model: "Lexus ES 300h", seats: 4 },
  { name: "Pablo Ferrer", plate: "8450MJB", model: "Volkswagen Caravelle", seats: 8 },
  { name: "Teresa Gil", plate: "2796LYH", model: "Škoda Superb Combi", seats: 4 },
  { name: "Hugo Navas", plate: "5031MDT", model: "Mercedes Vito Tourer", seats: 8 },
];

export async function loadDemoFleet(context: TenantContext): Promise<void> {
  for (const [index, { name, ...vehicleFields }] of FLEET.entries()) {
    const vehicle = await vehicleRepository.create(context, vehicleFields);
    await driverRepository.create(context, { name, phone: `+346000001${10 + index}`, defaultVehicleId: vehicle.id });
  }
  await loadDemoFleetRecords(context);
}
