import type { DriverCash } from "@traslia/shared/contract/driver-day";
import type { Period } from "@traslia/shared/domain/time/month";
import { and, eq, gt, sql } from "drizzle-orm";
import { expenses } from "../db/schema/expenses";
import { services } from "../db/schema/services";
import type { UserContext } from "../db/tenant-context";
import { joinByReference } from "./core/tenant-filter";
import { expenseSelection } from "./expenses";
import { buildServiceFilter } from "./service-filter";

export async function getDriverCash(context: UserContext, period: Period): Promise<DriverCash> {
  const { tx, actor } = context;
  const { id, start, pickup, dropoff, driverId, paymentMethod, collectedAmount } = services;
  const isInPeriod = buildServiceFilter(context, period);
  return {
    expenses: await tx
      .select(expenseSelection)
      .from(expenses)
      .innerJoin(services, joinByReference(expenses, expenses.serviceId, services))
      .where(and(isInPeriod, sql`${expenses.driverId} = ${actor.driverId}`))
      .orderBy(expenses.receivedAt),
    collections: await tx
      .select({ id, start, pickup, dropoff, amount: sql`${collectedAmount}`.mapWith(Number) })
      .from(services)
      .where(and(isInPeriod, sql`${driverId} = ${actor.driverId}`, eq(paymentMethod, "cash"), gt(collectedAmount, 0)))
      .orderBy(start),
  };
}
