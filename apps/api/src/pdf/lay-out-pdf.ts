import { createRequire } from "node:module";
import pdfMake from "pdfmake";
import type { Content, TDocumentDefinitions } from "pdfmake/interfaces";
import { buildLetterhead, type Letterhead } from "./letterhead";
import { PDF_COLORS, PDF_STYLES, PDF_TABLE_LAYOUTS } from "./pdf-styles";

const PAGE_MARGIN = 40;

/** Roboto ships with pdfmake and covers extended Latin, Greek and Cyrillic. */
const fonts: { Roboto: Record<string, string> } = createRequire(import.meta.url)("pdfmake/fonts/Roboto.js");

pdfMake.setFonts(fonts);
pdfMake.setTableLayouts(PDF_TABLE_LAYOUTS);
pdfMake.setUrlAccessPolicy(() => false);
pdfMake.setLocalAccessPolicy((filePath) => Object.values(fonts.Roboto).includes(filePath));

export type RenderedPdf = { bytes: Buffer; fileName: string; contentType: string };

export type PdfDocument = Letterhead &
  Pick<TDocumentDefinitions, "content" | "language" | "pageOrientation" | "watermark"> & {
    /** Printed above the letterhead. */
    preamble?: Content;
  };

export async function layOutPdf(document: PdfDocument): Promise<RenderedPdf> {
  const { company, logo, title, reference, preamble = [], content, ...options } = document;
  const fullTitle = [title, reference].filter(Boolean).join(" ");
  const pdf = pdfMake.createPdf({
    ...options,
    info: { title: fullTitle, author: company.name, creator: "Traslia" },
    pageSize: "A4",
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN + 12],
    defaultStyle: { fontSize: 9.5, lineHeight: 1.15, color: PDF_COLORS.text },
    styles: PDF_STYLES,
    content: [preamble, buildLetterhead({ company, logo, title, reference }), content],
    footer: (pageNumber, pageCount) => ({
      columns: [`${company.name} · ${fullTitle}`, { text: `${pageNumber} / ${pageCount}`, style: "amount", width: 60 }],
      style: "detail",
      margin: [PAGE_MARGIN, 14, PAGE_MARGIN, 0],
    }),
  });
  return { bytes: await pdf.getBuffer(), fileName: `${fullTitle}.pdf`, contentType: "application/pdf" };
}
