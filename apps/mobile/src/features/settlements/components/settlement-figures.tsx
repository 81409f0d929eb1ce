import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MetricCard, Row } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";
import { useCanSettle } from "../hooks/use-can-settle";

export function SettlementFigures(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatter();
  const { isWide } = useScreenFrame();
  const viewer = useCanSettle() ? "office" : "party";
  const { data: summary } = useApiQuery(settlementEndpoints.getSummary, {});
  if (!summary) return null;
  return (
    <Row isWrapping gap="md">
      <MetricCard value={formatAmount(summary.payableTotal)} label={t(`settlements.balances.${viewer}.payable`)} />
      <MetricCard
        value={formatAmount(summary.receivableTotal)}
        label={t(`settlements.balances.${viewer}.receivable`)}
      />
      {isWide && <MetricCard value={formatNumber(summary.unpaidCount)} label={t("settlements.unpaidCount")} />}
    </Row>
  );
}
