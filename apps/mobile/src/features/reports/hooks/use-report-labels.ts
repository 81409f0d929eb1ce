import type { ReportMetric, ReportQuery, ReportRow } from "@traslia/shared/contract/reports";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/services/i18n/use-formatter";

type ReportLabels = {
  getRowLabel: (row: ReportRow) => string;
  formatMetric: (metric: ReportMetric, value: number) => string;
};

export function useReportLabels(groupBy: ReportQuery["groupBy"]): ReportLabels {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatNumber } = useFormatter();
  return {
    getRowLabel({ key, name }) {
      if (groupBy === "month") return capitalizeText(formatDate(key!, "month"));
      if (name === null) return t(`reports.withoutRecord.${groupBy}`);
      return groupBy === "vehicle" ? formatPlate(name) : name;
    },
    formatMetric: (metric, value) =>
      metric === "revenue" || metric === "expenses" ? formatAmount(value) : formatNumber(value),
  };
}
