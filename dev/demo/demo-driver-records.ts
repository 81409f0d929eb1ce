import type { ServiceRow } from "@traslia/api/db/schema/services";
import { getToday, type TenantContext } from "@traslia/api/db/tenant-context";
import { insertActionReview } from "@traslia/api/repositories/action-reviews";
import { insertExpense } from "@traslia/api/repositories/expenses";
import { insertHandovers } from "@traslia/api/repositories/handovers";
import { insertIncident } from "@traslia/api/repositories/incidents";
import { listServices } from "@traslia/api/repositories/service-lists";
import { cancelService } from "@traslia/api/use-cases/services/cancel-service";
import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { addDays } from "@traslia/shared/domain/time/local-time";
import { addDemoFile } from "./demo-files";
import { createRandom } from "./random";

const EXPENSE_PERCENTAGE = 25;

const EXPENSE_KINDS = [
  { category: "parking", paidBy: "driver", minCents: 150, maxCents: 620 },
  { category: "toll", paidBy: "driver", minCents: 410, maxCents: 885 },
  { category: "fuel", paidBy: "company", minCents: 4500, maxCents: 8500 },
] as const;

function getOrigin({ id, driverId, vehicleId }: ServiceRow): Record<"serviceId" | "driverId" | "vehicleId", string> {
  return { serviceId: id, driverId: driverId!, vehicleId: vehicleId! };
}

/** Call once for each service, when it closes. */
export async function addDemoExpenses(context: TenantContext, closedServices: readonly ServiceRow[]): Promise<void> {
  for (const service of closedServices) {
    const random = createRandom(`expense:${service.contractNumber}`);
    if (!random.pickBoolean(EXPENSE_PERCENTAGE)) continue;
    const { minCents, maxCents, ...kind } = random.pickItem(EXPENSE_KINDS);
    const amount = random.pickInteger(minCents, maxCents) / 100;
    await insertExpense(context, { ...getOrigin(service), ...kind, amount, at: service.start });
  }
}

/** Yesterday's breakdown with its incident, receipt and hand-over, and a confirmation that crossed a cancellation. */
export async function loadDemoDriverRecords(context: TenantContext): Promise<void> {
  const { companyId, now } = context;
  const today = getToday(context);
  const { items } = await listServices(context, { from: addDays(today, -1), state: "closed", limit: 20 });
  const service = items.at(-1)!;
  const earlierService = items.findLast(({ driverId }) => driverId !== service.driverId)!;
  const origin = { ...getOrigin(earlierService), serviceId: service.id };
  const at = addMilliseconds(service.start, -30 * MINUTE_MS);

  await insertIncident(context, { ...origin, at, text: "Pinchazo en la A-7, de camino a la recogida." });
  const description = "Reparación de neumático";
  const receipt = { issuerName: "Neumáticos del Sur", title: "Recibo", lines: [`${description}: 24,00 €`] };
  const receiptFileId = await addDemoFile(context, { ...receipt, purpose: "receipt" });
  const expense = { category: "other", amount: 24, paidBy: "driver", description, receiptFileId } as const;
  await insertExpense(context, { ...origin, ...expense, at });

  const startKm = earlierService.endKm!;
  const startedAt = addMilliseconds(at, -10 * MINUTE_MS);
  await insertHandovers(context, [
    { ...origin, companyId, startKm, endKm: startKm + 6, startedAt, endedAt: at, reason: "Pinchazo" },
  ]);

  const unconfirmedServices = await listServices(context, { from: today, state: "assigned", limit: 100 });
  const cancelledService = unconfirmedServices.items.at(-1)!;
  await cancelService(context, cancelledService.id, { reason: "Vuelo cancelado" });
  await insertActionReview(context, {
    ...getOrigin(cancelledService),
    action: { type: "confirm", occurredAt: addMilliseconds(now, -20 * MINUTE_MS) },
    errorCode: "INVALID_TRANSITION",
    state: "pending",
  });
}
