import type { Driver } from "@traslia/shared/contract/drivers";
import type { Vehicle } from "@traslia/shared/contract/vehicles";
import type { AssignedService } from "@traslia/shared/domain/assignment/check-assignment";
import type { PlannerInput } from "@traslia/shared/domain/planner/planner-input";
import { DEFAULT_TIME_ZONE } from "@traslia/shared/domain/time/local-time";
import { generateBooking } from "../demo/generate-bookings";
import type { Random } from "../demo/random";

export const PLAN_DATE = "2027-08-07";

export function buildTestDriver(index: number, fields: Partial<Driver> = {}): Driver {
  return {
    id: `driver-${index}`,
    companyId: "company",
    version: 1,
    name: `Conductor ${index}`,
    phone: null,
    taxId: null,
    defaultVehicleId: `vehicle-${index}`,
    notes: null,
    payType: "none",
    payPercentage: 0,
    payPerService: 0,
    active: true,
    status: "available",
    accountStatus: "none",
    documentExpiries: {},
    licenceExpiry: null,
    capExpiry: null,
    shifts: [],
    absences: [],
    ...fields,
  };
}

export function buildTestVehicle(index: number, fields: Partial<Vehicle> = {}): Vehicle {
  return {
    id: `vehicle-${index}`,
    companyId: "company",
    version: 1,
    plate: `${1000 + index}LBC`,
    model: "Mercedes Vito",
    seats: 8,
    notes: null,
    active: true,
    status: "available",
    odometerKm: null,
    documentExpiries: {},
    authorization: null,
    maintenanceWindows: [],
    ...fields,
  };
}

export function buildDailyShifts(startTime: string, endTime: string): Driver["shifts"] {
  return Array.from({ length: 7 }, (_, index) => ({ weekday: index + 1, startTime, endTime }));
}

/** An airport transfer whose other end lies up to 3 km from a demo destination. */
export function generateDraft(random: Random, id: string, date = PLAN_DATE): AssignedService {
  const booking = generateBooking(random, date);
  const [pickupScale, dropoffScale] = booking.pickup.includes("AGP") ? [0, 1e-5] : [1e-5, 0];
  const [latOffset, lngOffset] = [random.pickInteger(-2000, 2000), random.pickInteger(-2000, 2000)];
  return {
    id,
    state: "draft",
    kind: booking.kind,
    start: booking.start,
    durationMinutes: null,
    passengers: booking.passengers,
    pickupLat: booking.pickupLat! + latOffset * pickupScale,
    pickupLng: booking.pickupLng! + lngOffset * pickupScale,
    dropoffLat: booking.dropoffLat! + latOffset * dropoffScale,
    dropoffLng: booking.dropoffLng! + lngOffset * dropoffScale,
    driverId: null,
    vehicleId: null,
  };
}

/** An input with a new company's settings. */
export function buildPlannerInput(fields: Partial<PlannerInput>): PlannerInput {
  return {
    date: PLAN_DATE,
    services: [],
    adjacentServices: [],
    drivers: [],
    vehicles: [],
    depot: null,
    settings: { conflictWindowMinutes: 60, turnaroundMinutes: 10, maxDutyMinutes: 720, minRestMinutes: 540 },
    timeZone: DEFAULT_TIME_ZONE,
    today: "2027-08-06",
    seed: 1,
    ...fields,
  };
}
