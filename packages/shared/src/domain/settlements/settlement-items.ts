import Big from "big.js";
import type { Settlement, SettlementItem } from "../../contract/settlements";
import { groupBy } from "../collections";
import { getPercentageAmount, sumAmounts } from "../money/amounts";
import type { PayTerms } from "./pay-terms";

type Basis = Pick<SettlementItem, "baseAmount" | "rate">;
type ItemAmounts = Basis & Pick<SettlementItem, "amount">;

export type SettlementSource = {
  kind: SettlementItem["kind"];
  /** The current net price, expense or collected cash. Null once the source no longer belongs to the party. */
  value: number | null;
  commissionRate: number | null;
  /** The sums of this source's items in the party's settlements that are not voided. */
  settled: ItemAmounts | null;
};

/** Pay keeps the terms under which it was first settled, so that new terms never rewrite the past. */
function getPayBasis(price: number, settled: Basis | null, terms: PayTerms | undefined): Basis {
  if (settled) return settled.rate === null ? settled : { baseAmount: price, rate: settled.rate };
  if (terms?.payType === "percentage") return { baseAmount: price, rate: terms.payPercentage };
  return { baseAmount: terms?.payType === "fixed" ? terms.payPerService : 0, rate: null };
}

function getBasis({ kind, value, commissionRate, settled }: SettlementSource, terms: PayTerms | undefined): Basis {
  if (value === null) return { baseAmount: 0, rate: settled?.rate ?? null };
  if (kind === "pay") return getPayBasis(value, settled, terms);
  return { baseAmount: value, rate: kind === "commission" ? commissionRate : null };
}

/** What a source is worth now, less what has been settled for it. Null if it is settled in full. */
export function getOutstandingAmounts(source: SettlementSource, terms?: PayTerms): ItemAmounts | null {
  const { kind, settled } = source;
  const { baseAmount, rate } = getBasis(source, terms);
  const fullAmount = rate === null ? baseAmount : getPercentageAmount(baseAmount, rate);
  const outstanding = {
    rate,
    baseAmount: new Big(baseAmount).minus(settled?.baseAmount ?? 0).toNumber(),
    amount: sumAmounts([kind === "cash" ? -fullAmount : fullAmount, -(settled?.amount ?? 0)]),
  };
  return settled && outstanding.baseAmount === 0 && outstanding.amount === 0 ? null : outstanding;
}

export function getSettlementTotals(
  items: readonly Pick<SettlementItem, "kind" | "amount">[],
): Pick<Settlement, "subtotals" | "total"> {
  const subtotals = [...groupBy(items, (item) => item.kind)].map(
    ([kind, group]) => [kind, sumAmounts(group.map((item) => item.amount))] as const,
  );
  return { subtotals: Object.fromEntries(subtotals), total: sumAmounts(subtotals.map(([, amount]) => amount)) };
}
