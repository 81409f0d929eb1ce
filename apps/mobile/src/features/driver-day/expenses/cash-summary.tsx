import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Notice, Row, Text } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { colors } from "@/theme/tokens";
import type { MonthCash } from "../hooks/use-month-cash";
import { getCashTotals } from "./cash-totals";

type Props = { cash: MonthCash };

export function CashSummary({ cash }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  if (cash.isPartial) return <Notice tone="neutral" message={t("driverDay.cash.partial")} />;

  const { balance, ...totals } = getCashTotals(cash);
  return (
    <Card>
      <Column gap="none">
        <Text variant="label">{t(balance < 0 ? "driverDay.cash.owed" : "driverDay.cash.inHand")}</Text>
        <Text variant="figure" color={colors.primary}>
          {formatAmount(Math.abs(balance))}
        </Text>
      </Column>
      <Column gap="xs">
        {(["collected", "paid"] as const).map((name) => (
          <Row key={name}>
            <Column isFlexible>
              <Text>{t(`driverDay.cash.${name}`)}</Text>
            </Column>
            <Text variant="strong">{formatAmount(totals[name])}</Text>
          </Row>
        ))}
      </Column>
      <Text variant="detail">{t("driverDay.cash.hint")}</Text>
    </Card>
  );
}
