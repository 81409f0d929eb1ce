import Big from "big.js";

export const DEFAULT_VAT_RATE = 10;

export function getVatFactor(vatRate: number): Big {
  return new Big(vatRate).times(0.01).plus(1);
}

/** Rounds half away from zero. */
export function roundAmount(amount: Big, decimalCount = 2): number {
  return amount.round(decimalCount, Big.roundHalfUp).toNumber() || 0;
}

export function getGrossAmount(netPrice: number | Big, vatRate: number): number {
  return roundAmount(getVatFactor(vatRate).times(netPrice));
}

/** Net prices keep four decimals, so that `getGrossAmount` restores any gross amount. */
export function getNetPrice(grossAmount: number, vatRate: number): number {
  return roundAmount(new Big(grossAmount).div(getVatFactor(vatRate)), 4);
}
