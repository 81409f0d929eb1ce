import { DomainError } from "@traslia/shared/domain/errors";
import { getServicePaidAmount } from "@traslia/shared/domain/invoices/service-billing";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { deleteServicePayments, insertPayments, refreshBalances } from "../../repositories/invoice-payments";
import { clearInvoiceAgency } from "../../repositories/invoices";
import type { AppliedServiceChange } from "../services/service-change";

/** The changes to any of `fields` on a service that is or was invoiced. */
function filterInvoicedChanges(
  changes: readonly AppliedServiceChange[],
  ...fields: (keyof ServiceRow)[]
): AppliedServiceChange[] {
  return changes.filter(
    ({ previous, next }) =>
      (next.invoiceId ?? previous?.invoiceId) && fields.some((field) => previous?.[field] !== next[field]),
  );
}

function listInvoiceIds(changes: readonly AppliedServiceChange[]): string[] {
  return [
    ...new Set(changes.flatMap(({ previous, next }) => [previous?.invoiceId ?? [], next.invoiceId ?? []].flat())),
  ];
}

/** Only a rectification changes an invoiced price, and cancelling an invoiced service calls for one. */
export function deriveInvoicingState(_context: TenantContext, changes: readonly AppliedServiceChange[]): void {
  const repriced = filterInvoicedChanges(changes, "price", "vatRate").find(({ action }) => action !== "rectify")?.next;
  if (repriced) {
    throw new DomainError("SERVICE_INVOICED", `price and vatRate cannot change on invoiced service ${repriced.id}`, {
      params: { contractNumber: repriced.contractNumber },
    });
  }
  for (const { next, action } of changes) {
    if (action === "cancel" || action === "rectify" || action === "apply_review")
      next.needsRectification = action === "cancel" && next.invoiceId !== null;
  }
}

/** Keeps invoices in step with their services: prepaid and collected amounts, and the partner who may see them. */
export async function updateServiceInvoices(
  context: TenantContext,
  changes: readonly AppliedServiceChange[],
): Promise<void> {
  const agencyChanges = filterInvoicedChanges(changes, "agencyId");
  if (agencyChanges.length > 0) await clearInvoiceAgency(context, listInvoiceIds(agencyChanges));

  const paymentChanges = filterInvoicedChanges(changes, "invoiceId", "paymentMethod", "collectedAmount").filter(
    ({ previous, next }) => next.paymentMethod !== "account" || previous?.paymentMethod !== "account",
  );
  if (paymentChanges.length === 0) return;

  const payments = paymentChanges.flatMap(({ next: service }) => {
    const { id: serviceId, invoiceId, paymentMethod: method, contractedAt, closedAt } = service;
    const amount = getServicePaidAmount(service);
    const date = getLocalDate(
      method === "prepaid" ? contractedAt : (closedAt ?? context.now),
      context.company.timeZone,
    );
    return invoiceId && amount > 0 && method !== "account" ? [{ invoiceId, serviceId, amount, method, date }] : [];
  });
  await deleteServicePayments(
    context,
    paymentChanges.map(({ next }) => next.id),
  );
  await insertPayments(context, payments);
  await refreshBalances(context, listInvoiceIds(paymentChanges));
}
