import { capitalizeText, getFormatter } from "@traslia/shared/domain/formatter";
import { formatPhone } from "@traslia/shared/domain/input/normalize-phone";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { Language } from "@traslia/shared/domain/languages";
import { PROGRESS_STAGES, type TripStage } from "@traslia/shared/domain/services/trip-stage";
import escapeHtml from "escape-html";
import type { CompanyRow } from "../db/schema/companies";
import { COMMON_TEXTS } from "../texts/common-texts";
import { STAGE_HEADLINES, STATUS_PAGE_TEXTS as TEXTS, VOUCHER_TEXTS } from "../texts/passenger-texts";
import { PAGE_SCRIPT, PAGE_STYLE } from "./page-assets";

export type TripStatus = {
  company: Pick<CompanyRow, "name" | "phone" | "timeZone">;
  start: string;
  pickup: string;
  stage: TripStage;
  assignment?: { driverFirstName: string; plate: string; model: string };
};

function renderProgress(stage: TripStage): string {
  const stageIndex = PROGRESS_STAGES.indexOf(stage);
  const segments = PROGRESS_STAGES.map((_, index) => `<span${index <= stageIndex ? ' class="reached"' : ""}></span>`);
  return stageIndex < 0 ? "" : `<div class="progress" aria-hidden="true">${segments.join("")}</div>`;
}

function renderStatus({ company, start, pickup, stage, assignment }: TripStatus, language: Language): string {
  const { formatDate, formatTime } = getFormatter(language)(company.timeZone);
  const rows = [
    [
      `${COMMON_TEXTS.start[language]} (${VOUCHER_TEXTS.localTime[language]})`,
      `<span class="time">${formatTime(start)}</span> ${capitalizeText(formatDate(start, "long"))}`,
    ],
    [COMMON_TEXTS.pickup[language], escapeHtml(pickup)],
  ];
  if (assignment) {
    const plate = `<span class="plate">${escapeHtml(formatPlate(assignment.plate))}</span>`;
    rows.push([COMMON_TEXTS.driver[language], escapeHtml(assignment.driverFirstName)]);
    rows.push([COMMON_TEXTS.vehicle[language], `${escapeHtml(assignment.model)} ${plate}`]);
  }
  const { phone } = company;
  return `
    <section><p>${TEXTS.title[language]}</p><h1>${STAGE_HEADLINES[stage][language]}</h1>${renderProgress(stage)}</section>
    <dl>${rows.map(([label, value]) => `<div><dt>${label}</dt><dd>${value}</dd></div>`).join("")}</dl>
    ${stage === "booked" ? `<p>${TEXTS.assignmentPending[language]}</p>` : ""}
    ${phone ? `<a class="call" href="tel:${escapeHtml(phone)}">${escapeHtml(`${TEXTS.call[language]} ${formatPhone(phone)}`)}</a>` : ""}`;
}

/** One self-contained document, so that it opens in one round trip. `status` is null for an invalid link. */
export function renderStatusPage(status: TripStatus | null, token: string, language: Language): string {
  const otherLanguage = language === "es" ? "en" : "es";
  const otherQuery = escapeHtml(new URLSearchParams({ token, language: otherLanguage }).toString());
  const companyName = escapeHtml(status?.company.name ?? "Traslia");
  const content = status
    ? renderStatus(status, language)
    : `<section><h1>${TEXTS.invalidTitle[language]}</h1><p>${TEXTS.invalidMessage[language]}</p></section>`;
  const footer = `<footer><p>${TEXTS.autoRefresh[language]}</p><p id="offline" role="alert" hidden>${TEXTS.offline[language]}</p></footer>`;
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${TEXTS.title[language]} · ${companyName}</title>
  <style>${PAGE_STYLE}</style>
</head>
<body>
  <header>${companyName}<a href="?${otherQuery}" lang="${otherLanguage}">${TEXTS.languageName[otherLanguage]}</a></header>
  <main aria-live="polite">${content}</main>
  ${status ? `${footer}<script>${PAGE_SCRIPT}</script>` : ""}
</body>
</html>`;
}
