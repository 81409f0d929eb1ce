import type { InvoiceContent } from "@traslia/shared/contract/invoices";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PagedRows } from "@/components/paged-rows";
import { Card, Column, joinParts, Row, Text } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { colors, spacing } from "@/theme/tokens";

type Props = { content: Pick<InvoiceContent, "lines" | "taxType" | "taxBreakdown" | "total"> };

export function InvoiceLinesCard({ content: { lines, taxType, taxBreakdown, total } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatNumber, formatPercentage } = useFormatter();
  const taxName = t(`invoices.taxTypes.${taxType}`);
  const describeRate = (vatRate: number): string => `${taxName} ${formatPercentage(vatRate)}`;
  return (
    <Card
      isFlush
      title={t("invoices.lines")}
      accessory={<Text variant="label">{t("invoices.amountWithTax", { taxName })}</Text>}
    >
      <PagedRows
        items={lines}
        renderRow={({ concept, serviceDate, qty, unitPrice, vatRate, amountInclVat }, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Column gap="none" isFlexible>
              <Text>{concept}</Text>
              <Text variant="detail">
                {joinParts(
                  serviceDate && formatDate(serviceDate),
                  `${formatNumber(qty)} × ${formatNumber(unitPrice)} €`,
                  describeRate(vatRate),
                )}
              </Text>
            </Column>
            <Text testID="line-amount" variant="strong">
              {formatAmount(amountInclVat)}
            </Text>
          </Row>
        )}
      />
      <Row gap="md" style={styles.row}>
        <Column gap="none" isFlexible>
          <Text variant="subheading">{t("invoices.total")}</Text>
          {taxBreakdown.map(({ vatRate, base, vat }) => (
            <Text key={vatRate} variant="detail">
              {joinParts(
                `${t("invoices.base")} ${formatAmount(base)}`,
                `${describeRate(vatRate)}: ${formatAmount(vat)}`,
              )}
            </Text>
          ))}
        </Column>
        <Text testID="invoice-total" variant="heading" color={colors.primary}>
          {formatAmount(total)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
});
