import type { InvoiceRow } from "../../db/schema/invoices";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { moveManualPayments, refreshBalances } from "../../repositories/invoice-payments";
import { lockInvoicedServices } from "../../repositories/invoice-services";
import { updateInvoices } from "../../repositories/invoices";
import { applyServiceChanges } from "../services/apply-service-changes";

/** A null `invoiceId` frees the services. */
export async function linkServices(
  context: TenantContext,
  services: readonly ServiceRow[],
  invoiceId: string | null,
): Promise<void> {
  const action = invoiceId ? "invoice" : "rectify";
  await applyServiceChanges(
    context,
    services.map((service) => ({ service, changes: { invoiceId }, action })),
  );
}

/** Ends the effect of invoice `id`. Its services and payments pass to `successorId`; without one, the services are freed. */
export async function deactivateInvoice(
  context: TenantContext,
  id: string,
  changes: Pick<InvoiceRow, "state"> & { annulmentReason?: string },
  successorId: string | null = null,
): Promise<void> {
  await linkServices(context, await lockInvoicedServices(context, id), successorId);
  await updateInvoices(context, [id], changes);
  if (successorId) await moveManualPayments(context, id, successorId);
  await refreshBalances(context, successorId ? [id, successorId] : [id]);
}
