import { getFormatter } from "@traslia/shared/domain/formatter";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { Language } from "@traslia/shared/domain/languages";
import { SERVICE_STATE_NAMES } from "@traslia/shared/domain/services/state-names";
import type { CompanyBranding } from "../repositories/company-branding";
import type { DayListRow } from "../repositories/day-list";
import { COMMON_TEXTS } from "../texts/common-texts";
import { DAY_LIST_TEXTS } from "../texts/service-texts";
import type { RenderedPdf } from "./lay-out-pdf";
import { PDF_TABLE_LAYOUT } from "./pdf-styles";
import { renderPdf } from "./render-pdf";

const { time, flight, notes, title } = DAY_LIST_TEXTS;
const { pickup, dropoff, passengers, driver, state } = COMMON_TEXTS;
const HEADINGS = [time, pickup, dropoff, passengers, flight, driver, state, notes];
const COLUMN_WIDTHS = [30, 125, 125, 120, 45, 85, 62, "*"];

type DayList = CompanyBranding & { date: string; language: Language; rows: DayListRow[] };

/** Holds no price, because offices pin it where drivers read it. */
export function renderDayListPdf({ company, logo, date, language, rows }: DayList): Promise<RenderedPdf> {
  const { formatDate, formatTime } = getFormatter(language)(company.timeZone);
  const body = rows.map((row) => [
    { text: formatTime(row.start), bold: true },
    row.pickup,
    row.dropoff,
    row.passengers.map(({ name, count, phone }) => `${name} (${count}) ${phone ?? ""}`).join("\n"),
    row.flightNumber ?? "",
    `${row.driverName ?? ""}\n${formatPlate(row.plate ?? "")}`,
    SERVICE_STATE_NAMES[language][row.state],
    { text: row.notes ?? "", style: "detail" },
  ]);
  const header = HEADINGS.map((heading) => ({ text: heading[language], style: "label" }));
  return renderPdf({
    company,
    logo,
    language,
    title: title[language],
    reference: formatDate(date),
    pageOrientation: "landscape",
    content: { table: { headerRows: 1, widths: COLUMN_WIDTHS, body: [header, ...body] }, layout: PDF_TABLE_LAYOUT },
  });
}
