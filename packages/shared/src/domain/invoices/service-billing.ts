import type { InvoiceLine } from "../../contract/invoices";
import type { Service } from "../../contract/services";
import { DomainError } from "../errors";
import type { Language } from "../languages";
import { getGrossAmount } from "../money/vat";
import { getLocalDate } from "../time/local-time";

type PricedService = Pick<Service, "state" | "price" | "cancellationFee" | "vatRate">;
type DescribedService = Pick<Service, "state" | "outcome" | "pickup" | "dropoff" | "passengers" | "externalReference">;

const LINE_TEXTS = {
  es: { trip: "Traslado", cancellation: "Cancelación de traslado", noShow: "Traslado (no presentado)" },
  en: { trip: "Transfer", cancellation: "Cancelled transfer", noShow: "Transfer (no-show)" },
};

/** The net amount to invoice: the fee of a cancelled service, else the price. */
export function getBillablePrice({ state, price, cancellationFee }: PricedService): number | null {
  return state === "cancelled" ? cancellationFee || null : price;
}

/** What was paid outside the invoice, before the trip or on board. */
export function getServicePaidAmount(
  service: PricedService & Pick<Service, "paymentMethod" | "collectedAmount">,
): number {
  if (service.paymentMethod === "account") return 0;
  return service.paymentMethod === "prepaid"
    ? getGrossAmount(getBillablePrice(service) ?? 0, service.vatRate)
    : (service.collectedAmount ?? 0);
}

function describeService(service: DescribedService, language: Language): string {
  const tripKind = service.outcome === "no_show" ? "noShow" : "trip";
  const title = LINE_TEXTS[language][service.state === "cancelled" ? "cancellation" : tripKind];
  const reference = service.externalReference && `Ref. ${service.externalReference}`;
  return [`${title}: ${service.pickup} – ${service.dropoff}`, service.passengers[0]?.name, reference]
    .filter(Boolean)
    .join(" · ");
}

export function buildServiceLine(
  service: PricedService & DescribedService & Pick<Service, "id" | "contractNumber" | "start" | "invoiceId">,
  language: Language,
  timeZone: string,
): InvoiceLine {
  const { id, contractNumber, vatRate, invoiceId } = service;
  const details = { params: { contractNumber } };
  const unitPrice = getBillablePrice(service);
  if (invoiceId) throw new DomainError("SERVICE_INVOICED", `Service ${id} is on invoice ${invoiceId}`, details);
  if (unitPrice === null)
    throw new DomainError("SERVICE_NOT_PRICED", `Service ${id} has no amount to invoice`, details);
  return {
    concept: describeService(service, language),
    qty: 1,
    unitPrice,
    vatRate,
    amountInclVat: getGrossAmount(unitPrice, vatRate),
    serviceId: id,
    serviceDate: getLocalDate(service.start, timeZone),
  };
}
