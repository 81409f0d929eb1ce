import { createRandom } from "@traslia/dev/demo/random";
import {
  buildDailyShifts,
  buildPlannerInput,
  buildTestDriver,
  buildTestVehicle,
  generateDraft,
  PLAN_DATE,
} from "@traslia/dev/testing/planner-inputs";
import { expect, it } from "vitest";
import { generateInstance } from "../../../../../bench/planner/generate-instance";
import { solveMinCostFlow } from "../../../../../bench/planner/min-cost-flow";
import { checkAssignment } from "../assignment/check-assignment";
import { groupBy } from "../collections";
import { addMilliseconds, MINUTE_MS } from "../time/clock";
import { addDays, DEFAULT_TIME_ZONE, getStartOfDay } from "../time/local-time";
import { applyAssignments } from "./apply-assignments";
import { listInfeasibleServices } from "./list-infeasible-services";
import { planDay } from "./plan-day";
import { buildAssignmentContext } from "./planner-input";

const listSeeds = (count) => Array.from({ length: count }, (_, index) => index + 1);

/** Exercises every assignment rule, with existing assignments that may already break them. */
function generateIrregularInput(seed) {
  const random = createRandom(`irregular ${seed}`);
  const { pickBoolean, pickInteger, pickItem } = random;
  const date = pickItem([PLAN_DATE, "2027-10-31"]);
  const pickInstant = (day) =>
    addMilliseconds(getStartOfDay(day, DEFAULT_TIME_ZONE), pickInteger(0, 287) * 5 * MINUTE_MS);
  const pickRecordFields = (documentType) => ({
    active: pickBoolean(92),
    documentExpiries: pickBoolean(20) ? { [documentType]: addDays(date, pickInteger(-1, 1)) } : {},
  });

  const vehicles = Array.from({ length: pickInteger(3, 7) }, (_, index) =>
    buildTestVehicle(index, {
      ...pickRecordFields("insurance"),
      seats: pickItem([3, 4, 8]),
      authorization: pickBoolean(40) ? { kind: pickItem(["vtc", "taxi", "vd"]), number: null } : null,
      maintenanceWindows: pickBoolean(20) ? [{ start: pickInstant(addDays(date, -1)), end: pickInstant(date) }] : [],
    }),
  );
  const drivers = Array.from({ length: pickInteger(3, 8) }, (_, index) =>
    buildTestDriver(index, {
      ...pickRecordFields("licence"),
      defaultVehicleId: pickBoolean(60) ? pickItem(vehicles).id : null,
      shifts: pickItem([[], [], buildDailyShifts("06:00", "16:00"), buildDailyShifts("18:00", "04:00")]),
      absences: pickBoolean(15) ? [{ startDate: addDays(date, pickInteger(0, 1)), endDate: addDays(date, 3) }] : [],
    }),
  );
  const generateDay = (day, count, assignedPercentage) =>
    Array.from({ length: count }, (_, index) => {
      const isAssigned = pickBoolean(assignedPercentage);
      const partialField = pickBoolean(12) && pickItem(["driverId", "vehicleId"]);
      return {
        ...generateDraft(random, `${day} ${index}`),
        ...(pickBoolean(20) && { pickupLat: null, pickupLng: null, dropoffLat: null, dropoffLng: null }),
        start: pickInstant(day),
        kind: pickItem(["transfer", "transfer", "vtc", "taxi"]),
        durationMinutes: pickItem([null, null, null, 5, 30, pickInteger(60, 800)]),
        state: isAssigned ? pickItem(["assigned", "confirmed", "started", "closed"]) : "draft",
        driverId: isAssigned || partialField === "driverId" ? pickItem(drivers).id : null,
        vehicleId: isAssigned || partialField === "vehicleId" ? pickItem(vehicles).id : null,
      };
    });

  return buildPlannerInput({
    date,
    seed,
    drivers,
    vehicles,
    services: generateDay(date, 24, 15),
    adjacentServices: [-1, 1].flatMap((offset) => generateDay(addDays(date, offset), 8, 90)),
    depot: pickBoolean(50) ? { lat: 36.69, lng: -4.48 } : null,
    settings: {
      conflictWindowMinutes: pickItem([0, 30, 60, 120]),
      turnaroundMinutes: pickItem([0, 10, 45]),
      maxDutyMinutes: pickItem([300, 720, 1440]),
      minRestMinutes: pickItem([60, 300, 540]),
    },
  });
}

function listIssues(input) {
  const context = buildAssignmentContext(input);
  return [...input.services, ...input.adjacentServices].flatMap((service) =>
    checkAssignment(service, context).map(({ code }) => ({ serviceId: service.id, code })),
  );
}

it.each(listSeeds(40))("causes no block or warning on any service (seed %i)", (seed) => {
  const input = generateIrregularInput(seed);
  const { assignments, unassignedServices } = planDay(input);
  const proposedIds = assignments.map(({ serviceId }) => serviceId);
  const plannedInput = { ...input, services: applyAssignments(input.services, assignments) };

  expect(listIssues(plannedInput)).toEqual(
    listIssues(input).filter(({ serviceId }) => !proposedIds.includes(serviceId)),
  );
  expect([...proposedIds, ...unassignedServices.map(({ serviceId }) => serviceId)].sort()).toEqual(
    input.services
      .filter(({ state }) => state === "draft")
      .map(({ id }) => id)
      .sort(),
  );
  for (const { serviceId, ...assignment } of assignments) {
    const { driverId, vehicleId } = input.services.find(({ id }) => id === serviceId);
    expect(assignment).toMatchObject({ ...(driverId && { driverId }), ...(vehicleId && { vehicleId }) });
  }
  for (const driverAssignments of groupBy(assignments, ({ driverId }) => driverId).values()) {
    expect(new Set(driverAssignments.map(({ vehicleId }) => vehicleId)).size).toBe(1);
  }
  const plannedServices = plannedInput.services.filter(({ id }) => proposedIds.includes(id));
  expect(listInfeasibleServices(plannedServices, input.date, buildAssignmentContext(plannedInput))).toEqual([]);
});

it.each(listSeeds(4))("matches the min-cost-flow optimum on a uniform fleet (seed %i)", (seed) => {
  const input = generateInstance({ fleetType: "uniform", serviceCount: 40, vehicleCount: 2 + 2 * seed, seed });
  const { assignments, emptyKm } = planDay(input);
  const optimum = solveMinCostFlow(input);
  expect(assignments).toHaveLength(optimum.servedCount);
  expect(emptyKm).toBeCloseTo(optimum.emptyKm, 1);
});

it("gives the same plan for the same seed and input, and reports increasing progress", () => {
  const input = generateInstance({ fleetType: "mixed", serviceCount: 40, vehicleCount: 7, seed: 1 });
  const fractions = [];
  const plan = planDay(input, (fraction) => fractions.push(fraction));
  expect(planDay(structuredClone(input))).toEqual(plan);
  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});
