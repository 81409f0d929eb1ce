import type { Proposal } from "@traslia/shared/contract/plans";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MetricCard, Row } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { plan: Proposal };

export function PlanMetrics({ plan: { assignments, emptyKm } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const serviceCount = assignments.length;
  return (
    <Row isWrapping>
      <MetricCard value={formatNumber(serviceCount)} label={t("planner.proposedCount", { count: serviceCount })} />
      <MetricCard value={formatNumber(Math.round(emptyKm))} label={t("planner.emptyKm")} />
    </Row>
  );
}
