import type { SettlementItem } from "@traslia/shared/contract/settlements";
import type { Language } from "@traslia/shared/domain/languages";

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
