import type { InvoicePeriod } from "@traslia/shared/contract/invoice-runs";
import type { PeriodService } from "@traslia/shared/domain/invoices/plan-invoice-run";
import { getEndOfDay, getStartOfDay } from "@traslia/shared/domain/time/local-time";
import { and, eq, gte, lt, sql } from "drizzle-orm";
import { agencies, clients } from "../db/schema/customers";
import { services, type ServiceRow } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { isAnyId, joinByReference, whereInCompany } from "./core/tenant-filter";

/** The services that start in the period, each with its payer: its client, else its agency's billing client. */
export function listPeriodServices(
  context: TenantContext,
  { from, to, clientId, serviceIds }: InvoicePeriod,
): Promise<(PeriodService & Pick<ServiceRow, "start" | "pickup" | "dropoff">)[]> {
  const { timeZone } = context.company;
  const { id, state, start, pickup, dropoff, price, cancellationFee, vatRate, paymentMethod, invoiceId, agencyId } =
    services;
  const payerId = sql`coalesce(${services.clientId}, ${agencies.billingClientId})`;
  return context.tx
    .select({
      ...{ id, state, start, pickup, dropoff, price, cancellationFee, vatRate, paymentMethod, invoiceId, agencyId },
      month: sql<string>`to_char(${start} at time zone ${timeZone}, 'YYYY-MM')`,
      agencyName: agencies.name,
      payer: { id: clients.id, name: clients.name, taxId: clients.taxId, address: clients.address },
    })
    .from(services)
    .leftJoin(agencies, joinByReference(services, agencyId, agencies))
    .leftJoin(clients, and(eq(clients.companyId, services.companyId), eq(clients.id, payerId)))
    .where(
      whereInCompany(
        context,
        services,
        gte(start, getStartOfDay(from, timeZone)),
        lt(start, getEndOfDay(to, timeZone)),
        clientId ? eq(payerId, clientId) : undefined,
        serviceIds && isAnyId(id, serviceIds),
      ),
    )
    .orderBy(start, id);
}

export function lockInvoicedServices(context: TenantContext, invoiceId: string): Promise<ServiceRow[]> {
  const where = whereInCompany(context, services, eq(services.invoiceId, invoiceId));
  return context.tx.select().from(services).where(where).orderBy(services.id).for("update");
}
