import { sumAmounts } from "@traslia/shared/domain/money/amounts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Notice, Row, Text } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { colors } from "@/theme/tokens";
import type { MonthCash } from "../hooks/use-month-cash";

type Props = { cash: MonthCash };

export function CashSummary({ cash: { expenses, collections, isPartial } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  if (isPartial) return <Notice tone="neutral" message={t("driverDay.cash.partial")} />;

  const collected = sumAmounts(collections.map(({ amount }) => amount));
  const paid = sumAmounts(expenses.filter(({ paidBy }) => paidBy === "driver").map(({ amount }) => amount));
  const balance = sumAmounts([collected, -paid]);
  return (
    <Card>
      <Column gap="none">
        <Text variant="label">{t(balance < 0 ? "driverDay.cash.owed" : "driverDay.cash.inHand")}</Text>
        <Text variant="figure" color={colors.primary}>
          {formatAmount(Math.abs(balance))}
        </Text>
      </Column>
      <Column gap="xs">
        {(
          [
            ["collected", collected],
            ["paid", paid],
          ] as const
        ).map(([name, amount]) => (
          <Row key={name}>
            <Column isFlexible>
              <Text>{t(`driverDay.cash.${name}`)}</Text>
            </Column>
            <Text variant="strong">{formatAmount(amount)}</Text>
          </Row>
        ))}
      </Column>
      <Text variant="detail">{t("driverDay.cash.hint")}</Text>
    </Card>
  );
}
