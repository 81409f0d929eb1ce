import { insertRows } from "@traslia/api/db/bulk-write";
import { documents } from "@traslia/api/db/schema/documents";
import { maintenanceEntries } from "@traslia/api/db/schema/maintenance";
import { getToday, type TenantContext } from "@traslia/api/db/tenant-context";
import { driverRepository } from "@traslia/api/repositories/drivers";
import { absenceRepository, maintenanceWindowRepository } from "@traslia/api/repositories/unavailability";
import type { Driver } from "@traslia/shared/contract/drivers";
import { addDays, resolveLocalTime } from "@traslia/shared/domain/time/local-time";

type GetDate = (dayOffset: number) => string;

/** Days from today to the expiries that need attention, by the name of the vehicle's usual driver. */
const NEAR_EXPIRIES: Record<string, Record<string, number>> = {
  "Hugo Navas": { cap: -5 },
  "Javier Soler": { inspection: 6 },
  "Lucía Peña": { insurance: 19 },
  "Nuria Campos": { licence: 26 },
};

function buildDocuments(
  { id, companyId, name, defaultVehicleId }: Driver,
  index: number,
  getDate: GetDate,
): (typeof documents.$inferInsert)[] {
  const driver = { companyId, ownerType: "driver", ownerId: id, isSuperseded: false } as const;
  const vehicle = { companyId, ownerType: "vehicle", ownerId: defaultVehicleId!, isSuperseded: false } as const;
  const dayOffsets = {
    licence: 400 + index * 97,
    cap: 210 + index * 83,
    inspection: 64 + index * 23,
    insurance: 320 - index * 21,
    ...NEAR_EXPIRIES[name],
  };
  const policyNumber = `POL-${4_710_250 + index * 137}`;
  return [
    { ...driver, type: "licence", expiry: getDate(dayOffsets.licence) },
    { ...driver, type: "cap", number: `CAP-29-${18_400 + index * 211}`, expiry: getDate(dayOffsets.cap) },
    { ...vehicle, type: "inspection", number: `2941-${73_100 + index * 59}`, expiry: getDate(dayOffsets.inspection) },
    { ...vehicle, type: "insurance", number: policyNumber, expiry: getDate(dayOffsets.insurance) },
    {
      ...vehicle,
      type: "insurance",
      number: policyNumber,
      expiry: getDate(dayOffsets.insurance - 365),
      isSuperseded: true,
    },
    {
      ...vehicle,
      type: "authorization",
      authorizationKind: "vtc",
      number: String(11_482_300 + index * 17),
      expiry: getDate(540),
    },
  ];
}

function buildMaintenanceLog(
  { companyId, defaultVehicleId }: Driver,
  index: number,
  getDate: GetDate,
): (typeof maintenanceEntries.$inferInsert)[] {
  const vehicle = { companyId, vehicleId: defaultVehicleId! };
  const dayOffset = -25 - index * 30;
  return [
    {
      ...vehicle,
      kind: "scheduled",
      description: "Aceite, filtros y niveles",
      date: getDate(dayOffset),
      cost: 286.4 + index * 10,
      nextDueDate: getDate(dayOffset + 365),
    },
    {
      ...vehicle,
      kind: "tyres",
      description: "Dos neumáticos delanteros",
      date: getDate(-200 + index * 13),
      cost: 318,
    },
    { ...vehicle, kind: "brakes", description: "Pastillas delanteras", date: getDate(-95 - index * 9), cost: 142.5 },
  ];
}

/** Documents, maintenance logs, one driver on shifts, one holiday and one workshop visit. */
export async function loadDemoFleetRecords(context: TenantContext): Promise<void> {
  const { tx, company } = context;
  const today = getToday(context);
  const getDate: GetDate = (dayOffset) => addDays(today, dayOffset);
  const drivers = await driverRepository.listAll(context);
  const findDriver = (name: string): Driver => drivers.find((driver) => driver.name === name)!;

  await insertRows(
    tx,
    documents,
    drivers.flatMap((driver, index) => buildDocuments(driver, index, getDate)),
  );
  await insertRows(
    tx,
    maintenanceEntries,
    drivers.flatMap((driver, index) => buildMaintenanceLog(driver, index, getDate)),
  );

  const shifts = [1, 2, 4, 5, 6, 7].map((weekday) => ({ weekday, startTime: "06:00", endTime: "16:00" }));
  await driverRepository.update(context, findDriver("Teresa Gil").id, { shifts });
  await absenceRepository.create(context, {
    driverId: findDriver("Sara Molina").id,
    reason: "holiday",
    startDate: getDate(2),
    endDate: getDate(9),
  });
  const [start, end] = ["08:30", "14:00"].map((time) => resolveLocalTime(getDate(1), time, company.timeZone)[0]!);
  await maintenanceWindowRepository.create(context, {
    vehicleId: findDriver("Javier Soler").defaultVehicleId!,
    start: start!,
    end: end!,
    notes: "Revisión previa a la ITV",
  });
}
