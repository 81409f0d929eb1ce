import type { ReportQuery, ReportRow } from "@traslia/shared/contract/reports";
import { COMMON_TEXTS } from "../texts/common-texts";
import type { TableDefinition } from "./export-table";

export function createReportTable({ groupBy, from, to }: ReportQuery): TableDefinition<ReportRow> {
  const heading = COMMON_TEXTS[groupBy];
  return {
    title: { es: `Informe ${from} ${to}`, en: `Report ${from} ${to}` },
    columns: [
      groupBy === "month"
        ? { heading, type: "date", getValue: (row) => `${row.key}-01` }
        : { heading, type: "text", getValue: (row) => row.name ?? "—" },
      {
        heading: { es: "Ingresos sin impuestos", en: "Revenue before tax" },
        type: "amount",
        getValue: (row) => row.revenue,
      },
      { heading: { es: "Servicios", en: "Services" }, type: "number", getValue: (row) => row.serviceCount },
      { heading: { es: "Km", en: "Km" }, type: "number", getValue: (row) => row.km },
      { heading: { es: "Gastos", en: "Expenses" }, type: "amount", getValue: (row) => row.expenses },
    ],
  };
}
