import type { ServiceRow } from "@traslia/api/db/schema/services";
import type { TenantContext } from "@traslia/api/db/tenant-context";
import { applyServiceChanges } from "@traslia/api/use-cases/services/apply-service-changes";
import type { DriverAction } from "@traslia/shared/contract/driver-actions";
import { getDurationMinutes, getEmptyKm } from "@traslia/shared/domain/assignment/travel";
import { getAmountToCollect } from "@traslia/shared/domain/money/amount-to-collect";
import { isStartBlocked, resolveDriverAction } from "@traslia/shared/domain/services/driver-action";
import { addMilliseconds, HOUR_MS, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { addDemoExpenses } from "./demo-driver-records";
import { createRandom } from "./random";

const ODOMETER_EPOCH_MS = Date.parse("2026-09-01T00:00:00Z");
const ODOMETER_KM_PER_HOUR = 30;

/** A reading that grows with time from a different base for each vehicle. */
function estimateStartKm({ vehicleId, start }: ServiceRow): number {
  const elapsedHours = Math.abs(Date.parse(start) - ODOMETER_EPOCH_MS) / HOUR_MS;
  return createRandom(String(vehicleId)).pickInteger(5000, 60_000) + Math.round(elapsedHours * ODOMETER_KM_PER_HOUR);
}

function getNextAction(service: ServiceRow): DriverAction | undefined {
  const { state, start, startKm, contractNumber } = service;
  if (state === "assigned") {
    const leadHours = createRandom(contractNumber).pickInteger(2, 16);
    return { type: "confirm", occurredAt: addMilliseconds(start, -leadHours * HOUR_MS) };
  }
  if (state === "confirmed" && !isStartBlocked(service)) {
    return { type: "start", occurredAt: addMilliseconds(start, -10 * MINUTE_MS), startKm: estimateStartKm(service) };
  }
  if (state === "started" && !service.arrivedAt)
    return { type: "arrive", occurredAt: addMilliseconds(start, -3 * MINUTE_MS) };
  if (state === "started" && !service.boardedAt) {
    const delayMinutes = createRandom(contractNumber).pickInteger(0, 9);
    return { type: "board", occurredAt: addMilliseconds(start, delayMinutes * MINUTE_MS) };
  }
  if (state === "started") {
    const endKm = (startKm ?? 0) + Math.round(getEmptyKm(service, service) ?? 0);
    return {
      type: "close",
      occurredAt: addMilliseconds(start, getDurationMinutes(service) * MINUTE_MS),
      endKm,
      collectedAmount: getAmountToCollect(service),
    };
  }
  return undefined;
}

/** Applies every driver action whose time has passed. */
export async function advanceDemoServices(context: TenantContext, services: readonly ServiceRow[]): Promise<void> {
  const dueChanges = services.flatMap((service) => {
    const action = getNextAction(service);
    const isDue = action && action.occurredAt <= context.now;
    return isDue ? [{ service, changes: resolveDriverAction(service, action), action: action.type }] : [];
  });
  if (dueChanges.length === 0) return;
  const changedServices = await applyServiceChanges(context, dueChanges);
  await addDemoExpenses(
    context,
    changedServices.filter(({ state }) => state === "closed"),
  );
  await advanceDemoServices(context, changedServices);
}
