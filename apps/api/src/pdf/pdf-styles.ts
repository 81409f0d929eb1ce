import type { CustomTableLayout, StyleDictionary } from "pdfmake/interfaces";

export const PDF_COLORS = { primary: "#86193C", tint: "#FBF1F4", border: "#EBD9DF", text: "#1E293B", muted: "#526075" };

/** Names for a node's `style`. */
export const PDF_STYLES: StyleDictionary = {
  title: { fontSize: 16, bold: true, color: PDF_COLORS.primary },
  heading: { fontSize: 11, bold: true, color: PDF_COLORS.primary, margin: [0, 14, 0, 4] },
  label: { fontSize: 8.5, bold: true, color: PDF_COLORS.muted },
  detail: { fontSize: 8.5, color: PDF_COLORS.muted },
  amount: { alignment: "right", noWrap: true },
};

/** A table's `layout`: horizontal rules and tinted header rows. */
export const PDF_TABLE_LAYOUT = "ruled";

const RULED_LAYOUT: CustomTableLayout = {
  hLineWidth: (lineIndex) => (lineIndex === 0 ? 0 : 0.5),
  vLineWidth: () => 0,
  hLineColor: PDF_COLORS.border,
  fillColor: (rowIndex, { table }) => (rowIndex < (table.headerRows ?? 0) ? PDF_COLORS.tint : null),
  paddingTop: () => 4,
  paddingBottom: () => 4,
};

export const PDF_TABLE_LAYOUTS = { [PDF_TABLE_LAYOUT]: RULED_LAYOUT };
