import { getGrossAmount } from "./vat";

export const PAYMENT_METHODS = ["account", "prepaid", "cash", "card"] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

type PricedService = { paymentMethod: PaymentMethod; price: number | null; vatRate: number };

export function isPaidOnBoard(paymentMethod: PaymentMethod): paymentMethod is "cash" | "card" {
  return paymentMethod === "cash" || paymentMethod === "card";
}

/** The gross fare that the driver collects on board: the only price that a driver sees. */
export function getAmountToCollect({ paymentMethod, price, vatRate }: PricedService): number | null {
  return isPaidOnBoard(paymentMethod) && price !== null ? getGrossAmount(price, vatRate) : null;
}
