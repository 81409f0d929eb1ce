import { vehicleUsageEndpoints, type MonthlyUsage } from "@traslia/shared/contract/maintenance";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import { sumAmounts } from "@traslia/shared/domain/money/amounts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BarChart } from "@/components/chart";
import { QueryBoundary } from "@/components/feedback";
import { Card, joinParts, SegmentedControl, Text } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";

const SERIES_BY_METRIC = { km: ["km"], cost: ["maintenanceCost", "expenseCost"] } as const;

type Metric = keyof typeof SERIES_BY_METRIC;

type Props = { vehicleId: string };

export function VehicleUsageCard({ vehicleId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatKm } = useFormatter();
  const [metric, setMetric] = useState<Metric>("km");
  const query = useApiQuery(vehicleUsageEndpoints.get, { params: { id: vehicleId } });
  const formatters = { km: formatKm, cost: formatAmount };
  const title = t("maintenance.usage.title");

  function renderUsage(months: MonthlyUsage[]): ReactNode {
    const getTotal = (name: Metric): number =>
      sumAmounts(months.flatMap((usage) => SERIES_BY_METRIC[name].map((series) => usage[series])));
    if (getTotal("km") + getTotal("cost") === 0)
      return <Text variant="detail">{t("maintenance.usage.emptyMessage")}</Text>;
    const options = (["km", "cost"] as const).map((value) => ({ value, label: t(`maintenance.usage.${value}`) }));
    const points = months.map((usage) => ({
      id: usage.month,
      label: capitalizeText(formatDate(`${usage.month}-01`, "month")),
      shortLabel: formatDate(`${usage.month}-01`, "shortMonth"),
      values: SERIES_BY_METRIC[metric].map((series) => usage[series]),
    }));
    return (
      <>
        <SegmentedControl label={title} options={options} value={metric} onChange={setMetric} />
        <BarChart
          label={title}
          seriesLabels={SERIES_BY_METRIC[metric].map((series) => t(`maintenance.usage.${series}`))}
          points={points}
          formatValue={formatters[metric]}
        />
        <Text variant="label">{joinParts(t("maintenance.usage.period"), formatters[metric](getTotal(metric)))}</Text>
      </>
    );
  }

  return (
    <Card title={title} icon="bar-chart-outline">
      <QueryBoundary query={query}>{({ months }) => renderUsage(months)}</QueryBoundary>
    </Card>
  );
}
