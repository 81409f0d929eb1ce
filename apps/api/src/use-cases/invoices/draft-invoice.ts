import { invoiceClientSchema, type InvoiceContent, type NewInvoice } from "@traslia/shared/contract/invoices";
import { indexById } from "@traslia/shared/domain/collections";
import { createValidationError, DomainError } from "@traslia/shared/domain/errors";
import { assertIssuable } from "@traslia/shared/domain/invoices/check-invoice";
import { calculateTotals, getLineAmount } from "@traslia/shared/domain/invoices/invoice-totals";
import { buildServiceLine } from "@traslia/shared/domain/invoices/service-billing";
import { addDays, getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { ServiceRow } from "../../db/schema/services";
import { getToday, type TenantContext } from "../../db/tenant-context";
import { agencyRepository, clientRepository } from "../../repositories/customers";

type InvoiceDates = Pick<InvoiceContent, "issueDate" | "operationDate" | "dueDate">;

function rejectField(field: keyof NewInvoice, message: string): never {
  throw createValidationError({ field, code: "INVALID", message });
}

async function findPayerId(context: TenantContext, services: readonly ServiceRow[]): Promise<string | null> {
  const agencyIds = services.map((service) => service.agencyId);
  const agenciesById = indexById(await agencyRepository.listByIds(context, agencyIds));
  const [payerId = null, ...otherPayerIds] = new Set(
    services.map(({ clientId, agencyId }) => clientId ?? agenciesById.get(agencyId)?.billingClientId ?? null),
  );
  if (otherPayerIds.length > 0) rejectField("clientId", "Required, because the services have different payers");
  return payerId;
}

/** The tax agency refuses a future operation date. A trip invoiced in advance takes that of its prepayment, or today. */
function getAccrualInstant({ start, paymentMethod, contractedAt }: ServiceRow, now: string): string {
  if (start <= now) return start;
  return paymentMethod === "prepaid" && contractedAt < now ? contractedAt : now;
}

function resolveDates(
  context: TenantContext,
  request: NewInvoice,
  services: readonly ServiceRow[],
  termDays: number,
): InvoiceDates {
  const { now } = context;
  const { timeZone } = context.company;
  const issueDate = getToday(context);
  const lastAccrualInstant = services
    .map((service) => getAccrualInstant(service, now))
    .sort()
    .at(-1);
  const operationDate = request.operationDate ?? getLocalDate(lastAccrualInstant ?? now, timeZone);
  const dueDate = request.dueDate ?? addDays(issueDate, termDays);

  if (new Set(services.map(({ start }) => getLocalDate(start, timeZone).slice(0, 7))).size > 1) {
    throw new DomainError("SERVICES_SPAN_MONTHS", "serviceIds must all start in one calendar month");
  }
  if (operationDate > issueDate) rejectField("operationDate", `Must not be after ${issueDate}`);
  if (dueDate < issueDate) rejectField("dueDate", `Must not be before ${issueDate}`);
  return { issueDate, operationDate, dueDate };
}

/** The content of the invoice that `request` describes. `services` are those of `request.serviceIds`. */
export async function draftInvoice(
  context: TenantContext,
  request: NewInvoice,
  services: readonly ServiceRow[],
): Promise<InvoiceContent> {
  const { company } = context;
  const { lines: freeLines = [], notes = null } = request;
  const clientId = request.clientId ?? (await findPayerId(context, services));
  const client = clientId ? await clientRepository.get(context, clientId) : null;
  const isSimplified = request.isSimplified ?? !client?.taxId;
  const language = client?.language ?? "es";

  const lines = [
    ...services
      .toSorted((left, right) => left.start.localeCompare(right.start))
      .map((service) => buildServiceLine(service, language, company.timeZone)),
    ...freeLines.map(({ vatRate = company.defaultVat, ...line }) => ({
      ...line,
      vatRate,
      amountInclVat: getLineAmount({ ...line, vatRate }),
    })),
  ];
  const agencyId = services[0]?.agencyId ?? null;
  const content: InvoiceContent = {
    ...calculateTotals(lines),
    ...resolveDates(context, request, services, isSimplified ? 0 : company.paymentTermDays),
    ...{ language, clientId, notes, lines },
    type: isSimplified ? "F2" : "F1",
    taxType: company.taxType,
    client: client && invoiceClientSchema.parse(client),
    agencyId: freeLines.length === 0 && services.every((service) => service.agencyId === agencyId) ? agencyId : null,
    original: null,
    reason: null,
  };
  if (content.total < 0) throw new DomainError("NEGATIVE_TOTAL", `total ${content.total} needs a rectifying invoice`);
  assertIssuable(content, company);
  return content;
}
