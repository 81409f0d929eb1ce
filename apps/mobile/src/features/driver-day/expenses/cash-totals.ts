import { sumAmounts } from "@traslia/shared/domain/money/amounts";
import type { MonthCash } from "../hooks/use-month-cash";

/** A negative `balance` is owed to the driver. */
export function getCashTotals({ expenses, collections }: MonthCash): Record<"collected" | "paid" | "balance", number> {
  const collected = sumAmounts(collections.map(({ amount }) => amount));
  const paid = sumAmounts(expenses.filter(({ paidBy }) => paidBy === "driver").map(({ amount }) => amount));
  return { collected, paid, balance: sumAmounts([collected, -paid]) };
}
