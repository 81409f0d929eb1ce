import Big from "big.js";
import { roundAmount } from "./vat";

export function sumAmounts(amounts: readonly number[]): number {
  return roundAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

/** `rate` per cent of `baseAmount`, rounded to cents: an agency's commission or a driver's pay. */
export function getPercentageAmount(baseAmount: number, rate: number): number {
  return roundAmount(new Big(baseAmount).times(rate).times(0.01));
}
