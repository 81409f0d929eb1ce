import { REPORT_METRICS, type ReportMetric, type ReportQuery, type ReportRow } from "@traslia/shared/contract/reports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BarChart } from "@/components/chart";
import { Card, SegmentedControl, Text } from "@/components/ui";
import { useReportLabels } from "../hooks/use-report-labels";

const MAX_RANKED_ROW_COUNT = 8;
const MAX_MONTH_COUNT = 36;

type Props = {
  rows: ReportRow[];
  groupBy: ReportQuery["groupBy"];
  metric: ReportMetric;
  onChangeMetric: (metric: ReportMetric) => void;
};

export function ReportChart({ rows, groupBy, metric, onChangeMetric }: Props): ReactNode {
  const { t } = useTranslation();
  const { getRowLabel, formatMetric } = useReportLabels(groupBy);
  const isRanking = groupBy !== "month";
  const chartRows = isRanking
    ? [...rows].sort((left, right) => right[metric] - left[metric]).slice(0, MAX_RANKED_ROW_COUNT)
    : rows.slice(-MAX_MONTH_COUNT);
  const metricLabel = t(`reports.metrics.${metric}`);
  const title = t("reports.chartTitle", {
    metric: metricLabel,
    dimension: t(`reports.dimensions.${groupBy}`).toLowerCase(),
  });
  const points = chartRows.map((row) => {
    const label = getRowLabel(row);
    return { id: String(row.key), label, shortLabel: label.slice(0, 3), values: [row[metric]] };
  });

  return (
    <Card
      title={title}
      icon="stats-chart-outline"
      accessory={
        points.length < rows.length && (
          <Text variant="detail">{t("reports.shownCount", { shownCount: points.length, rowCount: rows.length })}</Text>
        )
      }
    >
      <SegmentedControl
        label={t("reports.metric")}
        options={REPORT_METRICS.map((value) => ({ value, label: t(`reports.metrics.${value}`) }))}
        value={metric}
        onChange={onChangeMetric}
      />
      <BarChart
        label={title}
        isHorizontal={isRanking}
        seriesLabels={[metricLabel]}
        points={points}
        formatValue={(value) => formatMetric(metric, value)}
      />
    </Card>
  );
}
