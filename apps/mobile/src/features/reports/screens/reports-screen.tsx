import { useIsFocused } from "@react-navigation/native";
import { periodSchema } from "@traslia/shared/contract/core/period";
import { REPORT_DIMENSIONS, REPORT_METRICS, reportEndpoints, type Report } from "@traslia/shared/contract/reports";
import { addMonths, getMonthPeriod, type Period } from "@traslia/shared/domain/time/month";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { ExportButton } from "@/components/files";
import { FieldRow, Select } from "@/components/form";
import { PeriodControl } from "@/components/period";
import { EmptyState, Screen, SegmentedControl } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useSetParams } from "@/navigation/use-set-params";
import { useApiQuery } from "@/services/api/queries";
import { useScreenFrame } from "@/theme/screen-frame";
import { ReportChart } from "../components/report-chart";
import { ReportView } from "../components/report-view";

const DEFAULT_MONTH_COUNT = 6;

type Props = Partial<Period> & { groupBy?: string; metric?: string };

export function ReportsScreen(params: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenFrame();
  const today = useToday();
  const setParams = useSetParams<Props>();
  const defaultPeriod = { from: getMonthPeriod(addMonths(today, 1 - DEFAULT_MONTH_COUNT)).from, to: today };
  const period = periodSchema.catch(defaultPeriod).parse(params);
  const groupBy = REPORT_DIMENSIONS.find((value) => value === params.groupBy) ?? "month";
  const metric = REPORT_METRICS.find((value) => value === params.metric) ?? "revenue";
  const request = { query: { ...period, groupBy } };
  const query = useApiQuery(reportEndpoints.get, request, { staleTime: 0, enabled: useIsFocused() });
  const DimensionControl = isWide ? SegmentedControl<string> : Select<string>;

  function renderReport(report: Report): ReactNode {
    if (Object.values(report.totals).every((value) => value === 0)) {
      return (
        <EmptyState icon="stats-chart-outline" title={t("reports.emptyTitle")} message={t("reports.emptyMessage")} />
      );
    }
    const chart = (
      <ReportChart
        rows={report.items}
        groupBy={groupBy}
        metric={metric}
        onChangeMetric={(value) => setParams({ metric: value })}
      />
    );
    return <ReportView report={report} groupBy={groupBy} chart={chart} />;
  }

  return (
    <Screen
      hasOwnScroll
      title={t("reports.title")}
      actions={<ExportButton endpoint={reportEndpoints.exportTable} request={request} />}
    >
      <FieldRow minFieldWidth={340}>
        <PeriodControl period={period} onChange={setParams} />
        <DimensionControl
          label={t("reports.groupBy")}
          options={REPORT_DIMENSIONS.map((value) => ({
            value,
            label: t("reports.byDimension", { dimension: t(`reports.dimensions.${value}`).toLowerCase() }),
          }))}
          value={groupBy}
          onChange={(value) => setParams({ groupBy: value })}
        />
      </FieldRow>
      <QueryBoundary query={query}>{renderReport}</QueryBoundary>
    </Screen>
  );
}
