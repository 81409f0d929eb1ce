import { REPORT_METRICS, type Report, type ReportQuery, type ReportRow } from "@traslia/shared/contract/reports";
import { sumAmounts } from "@traslia/shared/domain/money/amounts";
import { addMonths } from "@traslia/shared/domain/time/month";
import type { TenantContext } from "../../db/tenant-context";
import { listReportRows } from "../../repositories/reports";

function sumFigures(rows: readonly ReportRow[]): Report["totals"] {
  const entries = REPORT_METRICS.map((metric) => [metric, sumAmounts(rows.map((row) => row[metric]))]);
  return Object.fromEntries(entries);
}

/** Every month of the period in order, with zeros where nothing happened. */
function fillMonths(rows: readonly ReportRow[], { from, to }: ReportQuery): ReportRow[] {
  const rowsByMonth = new Map(rows.map((row) => [row.key, row]));
  const filledRows: ReportRow[] = [];
  for (let month = addMonths(from, 0); month < to; month = addMonths(month, 1)) {
    filledRows.push(rowsByMonth.get(month) ?? { key: month, name: null, ...sumFigures([]) });
  }
  return filledRows;
}

export async function getReport(context: TenantContext, query: ReportQuery): Promise<Report> {
  const rows = await listReportRows(context, query);
  return { items: query.groupBy === "month" ? fillMonths(rows, query) : rows, totals: sumFigures(rows) };
}
