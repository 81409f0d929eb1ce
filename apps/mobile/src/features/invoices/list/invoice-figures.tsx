import { invoiceEndpoints, type InvoiceFilter } from "@traslia/shared/contract/invoice-endpoints";
import type { Period } from "@traslia/shared/domain/time/month";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, MetricCard, Row, Text } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";
import { colors } from "@/theme/tokens";

const FIGURES = [
  { name: "total", status: undefined },
  { name: "vat", status: undefined },
  { name: "outstandingAmount", status: "unpaid" },
  { name: "overdueAmount", status: "overdue" },
] as const;

type Props = { period: Period; onSelectStatus: (status: InvoiceFilter["status"]) => void };

export function InvoiceFigures({ period, onSelectStatus }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { isWide } = useScreenFrame();
  const { data } = useApiQuery(invoiceEndpoints.getFigures, { query: period });
  const figures = FIGURES.map(({ name, status }) => ({
    name,
    status,
    label: t(`invoices.figures.${name}`),
    value: data ? formatAmount(data[name]) : "–",
  }));

  if (isWide) {
    return (
      <Row isWrapping gap="md">
        {figures.map(({ name, status, ...figure }) => (
          <MetricCard key={name} {...figure} onPress={() => onSelectStatus(status)} />
        ))}
      </Row>
    );
  }
  return (
    <Card>
      <Row>
        {figures
          .filter(({ name }) => name !== "vat")
          .map(({ name, label, value }) => (
            <Column key={name} gap="none" isFlexible>
              <Text variant="subheading" color={colors.primary}>
                {value}
              </Text>
              <Text variant="detail">{label}</Text>
            </Column>
          ))}
      </Row>
    </Card>
  );
}
