import {
  SETTLEMENT_ITEM_KINDS,
  type SettlementDetail,
  type SettlementItem,
  type SettlementPreview,
} from "@traslia/shared/contract/settlements";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatPeriod } from "@/components/period";
import { Card, Row, Text } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { useFormatter } from "@/services/i18n/use-formatter";
import { colors, spacing } from "@/theme/tokens";
import { useCanSettle } from "../hooks/use-can-settle";
import { ServiceAmountRow } from "./service-amount-row";
import { SettlementStateBadge } from "./settlement-state-badge";

type Props = {
  statement: SettlementDetail | SettlementPreview;
  /** Between the totals and the items. */
  children: ReactNode;
};

/** The totals and items of a settlement or its preview. The enclosing `Screen` needs `hasOwnScroll`. */
export function SettlementStatement({ statement, children }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const viewer = useCanSettle() ? "office" : "party";
  const { items, subtotals, total } = statement;

  function describeItem({ kind, expenseCategory, externalReference, contractNumber }: SettlementItem): string {
    if (kind === "commission") return externalReference ?? contractNumber;
    return expenseCategory ? t(`services.expenseCategories.${expenseCategory}`) : t(`settlements.kinds.${kind}`);
  }

  const header = (
    <>
      <Card
        title={statement.partyName}
        icon={statement.partyType === "driver" ? "person-outline" : "business-outline"}
        accessory={"state" in statement && <SettlementStateBadge state={statement.state} />}
      >
        <Text variant="label">{formatPeriod(statement, formatter)}</Text>
        {SETTLEMENT_ITEM_KINDS.filter((kind) => kind in subtotals).map((kind) => (
          <Row key={kind} isWrapping style={styles.amountRow}>
            <Text>{t(`settlements.kinds.${kind}`)}</Text>
            <Text variant="strong">{formatter.formatAmount(subtotals[kind]!)}</Text>
          </Row>
        ))}
        <Row isWrapping style={[styles.amountRow, styles.totalRow]}>
          <Text variant="strong">{t(`settlements.balances.${viewer}.${total < 0 ? "receivable" : "payable"}`)}</Text>
          <Text variant="figure" color={colors.primary}>
            {formatter.formatAmount(Math.abs(total))}
          </Text>
        </Row>
      </Card>
      {children}
      {items.length > 0 && (
        <Text role="heading" aria-level={2} variant="subheading">
          {t("settlements.itemCount", { count: items.length })}
        </Text>
      )}
    </>
  );

  return (
    <CardList
      header={header}
      items={[...items.filter((item) => item.isAdjustment), ...items.filter((item) => !item.isAdjustment)]}
      renderCard={(item) => <ServiceAmountRow {...item} description={describeItem(item)} />}
    />
  );
}

const styles = StyleSheet.create({
  amountRow: { justifyContent: "space-between" },
  totalRow: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
