import type { Service } from "../../contract/services";
import { groupBy, splitIntoBatches } from "../collections";
import { multiplyAmount, sumAmounts } from "../money/amounts";
import { getGrossAmount } from "../money/vat";
import { hasBillingData } from "./check-invoice";
import { MAX_INVOICE_LINE_COUNT } from "./invoice-types";
import { getBillablePrice } from "./service-billing";

/** In the order in which the preview lists them: those that the office can fix come first. */
export const EXCLUSION_REASONS = [
  "client_data_incomplete",
  "no_payer",
  "no_price",
  "not_closed",
  "not_on_account",
  "already_invoiced",
] as const;

type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

export type PeriodService = Pick<
  Service,
  "id" | "state" | "price" | "cancellationFee" | "vatRate" | "paymentMethod" | "invoiceId" | "agencyId"
> & {
  /** `YYYY-MM` of the start, in the company's time zone. */
  month: string;
  agencyName: string | null;
  payer: { id: string; name: string; taxId: string | null; address: string | null } | null;
};

export type PlannedInvoice = {
  clientId: string;
  clientName: string;
  agencyName: string | null;
  month: string;
  serviceIds: string[];
  total: number;
};

type InvoiceRunPlan<Item> = { invoices: PlannedInvoice[]; exclusions: { reason: ExclusionReason; services: Item[] }[] };

function getExclusionReason(service: PeriodService): ExclusionReason | null {
  const isCancelled = service.state === "cancelled";
  if (service.invoiceId) return "already_invoiced";
  if (!isCancelled && service.paymentMethod !== "account") return "not_on_account";
  if (!isCancelled && service.state !== "closed") return "not_closed";
  if (getBillablePrice(service) === null) return "no_price";
  if (!service.payer) return "no_payer";
  return hasBillingData(service.payer) ? null : "client_data_incomplete";
}

function sumGrossAmounts(services: readonly PeriodService[]): number {
  return sumAmounts(
    [...groupBy(services, (service) => service.vatRate)].flatMap(([vatRate, rateServices]) =>
      [...groupBy(rateServices, getBillablePrice)].map(([price, group]) =>
        multiplyAmount(getGrossAmount(price!, vatRate), group.length),
      ),
    ),
  );
}

function planInvoices(group: readonly PeriodService[]): PlannedInvoice[] {
  return splitIntoBatches(group, MAX_INVOICE_LINE_COUNT).map((services) => {
    const { payer, agencyName, month } = services[0]!;
    return {
      clientId: payer!.id,
      clientName: payer!.name,
      agencyName,
      month,
      serviceIds: services.map((service) => service.id),
      total: sumGrossAmounts(services),
    };
  });
}

/** One invoice per payer, agency and calendar month, and the reason why each other service is left out. */
export function planInvoiceRun<Item extends PeriodService>(services: readonly Item[]): InvoiceRunPlan<Item> {
  const chargeableServices = services.filter((service) => service.state !== "cancelled" || service.cancellationFee);
  const servicesByReason = groupBy(chargeableServices, getExclusionReason);
  const groups = groupBy(servicesByReason.get(null) ?? [], ({ payer, agencyId, month }) =>
    [payer!.id, agencyId, month].join(),
  );
  return {
    invoices: [...groups.values()]
      .flatMap(planInvoices)
      .sort((left, right) => left.month.localeCompare(right.month) || left.clientName.localeCompare(right.clientName)),
    exclusions: EXCLUSION_REASONS.filter((reason) => servicesByReason.has(reason)).map((reason) => ({
      reason,
      services: servicesByReason.get(reason)!,
    })),
  };
}
