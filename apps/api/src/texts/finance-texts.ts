import type { SettlementItem } from "@traslia/shared/contract/settlements";
import type { Language } from "@traslia/shared/domain/languages";

/** Texts of the quote and settlement PDFs, their emails, and the finance spreadsheets. */
export const COMMON_TEXTS = {
  number: { es: "Número", en: "Number" },
  issueDate: { es: "Fecha de emisión", en: "Issue date" },
  state: { es: "Estado", en: "Status" },
  client: { es: "Cliente", en: "Client" },
  agency: { es: "Agencia", en: "Agency" },
  driver: { es: "Conductor", en: "Driver" },
  vehicle: { es: "Vehículo", en: "Vehicle" },
  month: { es: "Mes", en: "Month" },
  service: { es: "Servicio", en: "Service" },
  reference: { es: "Localizador", en: "Booking reference" },
  start: { es: "Fecha y hora", en: "Date and time" },
  pickup: { es: "Recogida", en: "Pickup" },
  dropoff: { es: "Destino", en: "Drop-off" },
  passengers: { es: "Pasajeros", en: "Passengers" },
  netPrice: { es: "Precio sin impuestos", en: "Price before tax" },
  amount: { es: "Importe", en: "Amount" },
  total: { es: "Total", en: "Total" },
};

export const QUOTE_TEXTS = {
  title: { es: "Presupuesto", en: "Quote" },
  validUntil: { es: "Válido hasta", en: "Valid until" },
  conditions: { es: "Condiciones", en: "Conditions" },
  greeting: {
    es: "Le enviamos adjunto el presupuesto que nos ha pedido.",
    en: "Please find attached the quote that you asked for.",
  },
  howToAccept: {
    es: "Para reservar el servicio, confírmenos este presupuesto por correo o por teléfono mientras sea válido.",
    en: "To book the service, confirm this quote by email or phone while it is valid.",
  },
  states: {
    draft: { es: "Borrador", en: "Draft" },
    sent: { es: "Enviado", en: "Sent" },
    accepted: { es: "Aceptado", en: "Accepted" },
    rejected: { es: "Rechazado", en: "Rejected" },
    expired: { es: "Caducado", en: "Expired" },
  },
};

export const SETTLEMENT_TEXTS = {
  title: { es: "Liquidación", en: "Settlement" },
  period: { es: "Periodo", en: "Period" },
  paidDate: { es: "Fecha de pago", en: "Payment date" },
  route: { es: "Trayecto", en: "Route" },
  concept: { es: "Concepto", en: "Item" },
  items: { es: "Detalle", en: "Items" },
  adjustments: { es: "Ajustes de periodos anteriores", en: "Adjustments to earlier periods" },
  payable: { es: "Total que paga la empresa", en: "Total that the company pays" },
  receivable: { es: "Total a entregar a la empresa", en: "Total due to the company" },
  kinds: {
    commission: { es: "Comisión", en: "Commission" },
    pay: { es: "Retribución", en: "Pay" },
    expense: { es: "Gastos adelantados", en: "Expenses paid" },
    cash: { es: "Efectivo cobrado", en: "Cash collected" },
  },
  expenseCategories: {
    fuel: { es: "Combustible", en: "Fuel" },
    toll: { es: "Peaje", en: "Toll" },
    parking: { es: "Aparcamiento", en: "Parking" },
    other: { es: "Otro gasto", en: "Other expense" },
  },
  states: {
    issued: { es: "Pendiente", en: "Unpaid" },
    paid: { es: "Pagada", en: "Paid" },
    voided: { es: "Anulada", en: "Voided" },
  },
};

export function getItemConcept({ kind, expenseCategory }: SettlementItem, language: Language): string {
  const { kinds, expenseCategories } = SETTLEMENT_TEXTS;
  return (expenseCategory ? expenseCategories[expenseCategory] : kinds[kind])[language];
}
