import Big from "big.js";
import { roundAmount } from "./vat";

export function sumAmounts(amounts: readonly number[]): number {
  return roundAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

/** The sum of `count` equal amounts. Decimal arithmetic is slow and fares repeat, so long lists are grouped first. */
export function multiplyAmount(amount: number, count: number): number {
  return new Big(amount).times(count).toNumber();
}

/** `rate` per cent of `baseAmount`, rounded to cents: an agency's commission or a driver's pay. */
export function getPercentageAmount(baseAmount: number, rate: number): number {
  return roundAmount(new Big(baseAmount).times(rate).times(0.01));
}
