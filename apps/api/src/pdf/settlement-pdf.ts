import {
  SETTLEMENT_ITEM_KINDS,
  type SettlementDetail,
  type SettlementItem,
} from "@traslia/shared/contract/settlements";
import { getFormatter, type Formatter } from "@traslia/shared/domain/formatter";
import type { Language } from "@traslia/shared/domain/languages";
import type { Content } from "pdfmake/interfaces";
import type { CompanyBranding } from "../repositories/company-branding";
import { COMMON_TEXTS } from "../texts/common-texts";
import { getItemConcept, SETTLEMENT_TEXTS } from "../texts/settlement-texts";
import type { RenderedPdf } from "./lay-out-pdf";
import { buildLabelledValue, buildTotalsTable } from "./pdf-blocks";
import { PDF_COLORS, PDF_TABLE_LAYOUT } from "./pdf-styles";
import { renderPdf } from "./render-pdf";

type SettlementDocument = CompanyBranding & { settlement: SettlementDetail };

function buildItemSection(title: string, items: SettlementItem[], language: Language, formatter: Formatter): Content {
  if (items.length === 0) return [];
  const { formatAmount, formatDate, formatPercentage } = formatter;
  const header = [COMMON_TEXTS.service, SETTLEMENT_TEXTS.route, SETTLEMENT_TEXTS.concept, COMMON_TEXTS.amount].map(
    (heading) => ({
      text: heading[language],
      style: heading === COMMON_TEXTS.amount ? ["label", "amount"] : "label",
    }),
  );
  const rows = items.map((item) => [
    `${formatDate(item.start)} · ${item.kind === "commission" ? (item.externalReference ?? item.contractNumber) : item.contractNumber}`,
    `${item.pickup} – ${item.dropoff}`.replace(/\s+/g, " "),
    item.rate === null
      ? getItemConcept(item, language)
      : `${formatPercentage(item.rate)} × ${formatAmount(item.baseAmount)}`,
    { text: formatAmount(item.amount), style: "amount" },
  ]);
  return [
    { text: title, style: "heading" },
    {
      table: {
        headerRows: 1,
        keepWithHeaderRows: 1,
        dontBreakRows: true,
        widths: [104, 237, 84, 58],
        body: [header, ...rows],
      },
      layout: PDF_TABLE_LAYOUT,
      fontSize: 8.5,
    },
  ];
}

export function renderSettlementPdf(
  { settlement, company, logo }: SettlementDocument,
  language: Language,
): Promise<RenderedPdf> {
  const { items, subtotals, total, state, paidDate } = settlement;
  const formatter = getFormatter(language)(company.timeZone);
  const { formatAmount, formatDate } = formatter;
  const subtotalRows = SETTLEMENT_ITEM_KINDS.filter((kind) => kind in subtotals).map(
    (kind) => [SETTLEMENT_TEXTS.kinds[kind][language], formatAmount(subtotals[kind]!)] as const,
  );
  const periodItems = items.filter((item) => !item.isAdjustment);
  const adjustments = items.filter((item) => item.isAdjustment);

  return renderPdf({
    company,
    logo,
    language,
    title: SETTLEMENT_TEXTS.title[language],
    reference: settlement.number,
    watermark:
      state === "voided"
        ? { text: SETTLEMENT_TEXTS.states.voided[language].toUpperCase(), color: PDF_COLORS.primary, opacity: 0.15 }
        : undefined,
    content: [
      {
        columns: [
          buildLabelledValue(COMMON_TEXTS[settlement.partyType][language], settlement.partyName),
          buildLabelledValue(
            SETTLEMENT_TEXTS.period[language],
            `${formatDate(settlement.from)} – ${formatDate(settlement.to)}`,
          ),
          buildLabelledValue(COMMON_TEXTS.issueDate[language], formatDate(settlement.issuedAt)),
          buildLabelledValue(
            COMMON_TEXTS.state[language],
            SETTLEMENT_TEXTS.states[state][language],
            paidDate && formatDate(paidDate),
          ),
        ],
        columnGap: 16,
      },
      buildTotalsTable([
        ...subtotalRows,
        [SETTLEMENT_TEXTS[total < 0 ? "receivable" : "payable"][language], formatAmount(Math.abs(total))],
      ]),
      buildItemSection(SETTLEMENT_TEXTS.adjustments[language], adjustments, language, formatter),
      buildItemSection(SETTLEMENT_TEXTS.items[language], periodItems, language, formatter),
    ],
  });
}
