import type { InvoicePeriod } from "@traslia/shared/contract/invoice-runs";
import { indexById } from "@traslia/shared/domain/collections";
import type { PeriodService } from "@traslia/shared/domain/invoices/plan-invoice-run";
import { and, eq, sql } from "drizzle-orm";
import { selectInstantText } from "../db/row-json";
import { agencies } from "../db/schema/customers";
import { services, type ServiceRow } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { isAnyId, joinByReference, whereInCompany } from "./core/tenant-filter";
import { clientRepository } from "./customers";
import { buildServiceFilter } from "./service-filter";

type ListedService = PeriodService & Pick<ServiceRow, "start" | "pickup" | "dropoff">;

/**
 * The services that start in the period, each with its payer: its client, else its agency's billing client.
 * Plain SQL, because Drizzle's mapping of a month's rows takes longer than the query.
 */
export async function listPeriodServices(
  context: TenantContext,
  { from, to, clientId, serviceIds }: InvoicePeriod,
): Promise<ListedService[]> {
  const payerId = sql`coalesce(${services.clientId}, ${agencies.billingClientId})`;
  const where = and(
    buildServiceFilter(context, { from, to }),
    clientId ? eq(payerId, clientId) : undefined,
    serviceIds && isAnyId(services.id, serviceIds),
  );
  const { rows } = await context.tx.execute<Omit<ListedService, "payer"> & { payerId: string | null }>(sql`
    select services.id, state, ${selectInstantText(services.start)} as start, pickup, dropoff,
      price::float8, cancellation_fee::float8 as "cancellationFee", vat_rate::float8 as "vatRate",
      payment_method as "paymentMethod", invoice_id as "invoiceId", agency_id as "agencyId", ${payerId} as "payerId",
      to_char(start at time zone ${context.company.timeZone}, 'YYYY-MM') as month, agencies.name as "agencyName"
    from services left join agencies on ${joinByReference(services, services.agencyId, agencies)}
    where ${where} order by services.start, services.id`);
  const payerIds = rows.map((row) => row.payerId);
  const payersById = indexById(await clientRepository.listByIds(context, payerIds));
  return rows.map((row) => Object.assign(row, { payer: payersById.get(row.payerId!) ?? null }));
}

export function lockInvoicedServices(context: TenantContext, invoiceId: string): Promise<ServiceRow[]> {
  const where = whereInCompany(context, services, eq(services.invoiceId, invoiceId));
  return context.tx.select().from(services).where(where).orderBy(services.id).for("update");
}
