import type { OutgoingFile } from "@traslia/shared/contract/core/binary";
import type { RouteSheet } from "@traslia/shared/contract/route-sheets";
import { listRouteSheetRows, type RouteSheetRowName } from "@traslia/shared/domain/route-sheets/route-sheet-rows";
import type { Letterhead } from "./letterhead";
import { PDF_TABLE_LAYOUT } from "./pdf-styles";
import { renderPdf } from "./render-pdf";

/** The sheet is for Spanish inspectors, so it uses the regulation's terms in every language of the app. */
const LABELS: Record<RouteSheetRowName, string> = {
  contractNumber: "Número de contrato",
  vtcRef: "Identificador en el registro VTC",
  company: "Arrendador (empresa)",
  client: "Arrendatario (cliente)",
  intermediary: "Intermediario",
  driver: "Conductor",
  plate: "Matrícula",
  authorization: "Autorización",
  start: "Fecha y hora de inicio",
  pickup: "Origen",
  dropoff: "Destino",
  farthestPoint: "Punto más lejano",
  estimatedEnd: "Fin previsto",
  passengers: "Pasajeros",
  contractedAt: "Fecha y lugar del contrato",
};

export function renderRouteSheetPdf({
  company,
  logo,
  sheet,
}: Pick<Letterhead, "company" | "logo"> & { sheet: RouteSheet }): Promise<OutgoingFile> {
  const body = listRouteSheetRows(sheet).map(({ name, value }) => [
    { text: LABELS[name], style: "label", marginTop: 2 },
    { text: value, fontSize: 11 },
  ]);
  return renderPdf({
    company: { ...company, name: sheet.companyName, taxId: sheet.companyTaxId },
    logo,
    title: "Hoja de ruta",
    reference: sheet.contractNumber,
    language: "es",
    content: [
      { table: { widths: [140, "*"], body }, layout: PDF_TABLE_LAYOUT },
      { qr: sheet.qrPayload, eccLevel: "M", fit: 190, alignment: "center", marginTop: 28 },
      { text: `SHA-256: ${sheet.routeSheetHash}`, style: "detail", alignment: "center", marginTop: 14 },
    ],
  });
}
