import {
  REPORT_METRICS,
  type Report,
  type ReportMetric,
  type ReportQuery,
  type ReportRow,
} from "@traslia/shared/contract/reports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Card, joinParts, ListRow, MetricCard, Row, Text } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { DataTable } from "@/components/ui/data-table";
import { useScreenFrame } from "@/theme/screen-frame";
import { spacing } from "@/theme/tokens";
import { useReportLabels } from "../hooks/use-report-labels";

type Props = { report: Report; groupBy: ReportQuery["groupBy"]; chart: ReactNode };

/** Totals, chart and table: side by side on a wide screen, else in one virtualised column. */
export function ReportView({ report, groupBy, chart }: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenFrame();
  const { getRowLabel, formatMetric } = useReportLabels(groupBy);
  const rows = report.items.map((row) => ({ ...row, id: String(row.key) }));
  if (groupBy === "month") rows.reverse();
  const getMetricLabel = (metric: ReportMetric): string => t(`reports.metrics.${metric}`);

  const totals = (
    <>
      <Row isWrapping gap="md">
        {REPORT_METRICS.map((metric) => (
          <MetricCard key={metric} value={formatMetric(metric, report.totals[metric])} label={getMetricLabel(metric)} />
        ))}
      </Row>
      <Text variant="detail">{t("reports.revenueNote")}</Text>
    </>
  );

  function renderCard(row: ReportRow): ReactNode {
    const figures = REPORT_METRICS.filter((metric) => metric !== "revenue").map(
      (metric) => `${getMetricLabel(metric)}\u00a0${formatMetric(metric, row[metric])}`,
    );
    return (
      <Card isFlush>
        <ListRow
          title={getRowLabel(row)}
          subtitle={joinParts(...figures)}
          accessory={<Text variant="strong">{formatMetric("revenue", row.revenue)}</Text>}
        />
      </Card>
    );
  }

  if (!isWide) {
    return (
      <CardList
        items={rows}
        renderCard={renderCard}
        header={
          <>
            {totals}
            {chart}
          </>
        }
      />
    );
  }
  const metricColumns = REPORT_METRICS.map((metric) => ({
    title: getMetricLabel(metric),
    isNumeric: true,
    renderCell: (row: ReportRow) => formatMetric(metric, row[metric]),
  }));
  return (
    <>
      {totals}
      <View style={styles.panes}>
        <ScrollView style={styles.chartPane}>{chart}</ScrollView>
        <View style={styles.tablePane}>
          <DataTable
            items={rows}
            columns={[
              { title: t(`reports.dimensions.${groupBy}`), flex: 1.8, renderCell: getRowLabel },
              ...metricColumns,
            ]}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", gap: spacing.lg },
  chartPane: { flexGrow: 2, flexBasis: 0 },
  tablePane: { flex: 3 },
});
