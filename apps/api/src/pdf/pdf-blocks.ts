import type { Content } from "pdfmake/interfaces";
import { PDF_COLORS, PDF_TABLE_LAYOUT } from "./pdf-styles";

/** A label above a bold value and its details. */
export function buildLabelledValue(label: string, value: string, ...details: (string | null | false)[]): Content {
  return { stack: [{ text: label, style: "label" }, { text: value, bold: true }, details.filter(Boolean).join("\n")] };
}

/** Right-aligned rows of label and amount, of which the last is emphasised. */
export function buildTotalsTable(rows: readonly (readonly [label: string, amount: string])[]): Content {
  const body = rows.map(([label, amount], index) => {
    const emphasis = index === rows.length - 1 && { bold: true, fontSize: 11, fillColor: PDF_COLORS.tint };
    return [
      { text: label, ...emphasis },
      { text: amount, style: "amount", ...emphasis },
    ];
  });
  return {
    columns: ["", { width: 280, table: { widths: ["*", "auto"], body }, layout: PDF_TABLE_LAYOUT }],
    unbreakable: true,
    marginTop: 14,
  };
}
