import { SETTLEMENT_ITEM_KINDS, type Settlement, type SettlementItem } from "@traslia/shared/contract/settlements";
import { COMMON_TEXTS } from "../texts/common-texts";
import { getItemConcept, SETTLEMENT_TEXTS } from "../texts/settlement-texts";
import type { TableDefinition } from "./export-table";

const ADJUSTMENT_TEXT = { es: "Ajuste", en: "Adjustment" };

export const SETTLEMENT_TABLE: TableDefinition<Settlement> = {
  title: { es: "Liquidaciones", en: "Settlements" },
  columns: [
    { heading: COMMON_TEXTS.number, type: "text", getValue: (row) => row.number },
    { heading: COMMON_TEXTS.issueDate, type: "instant", getValue: (row) => row.issuedAt },
    {
      heading: { es: "Tipo", en: "Type" },
      type: "text",
      getValue: (row, language) => COMMON_TEXTS[row.partyType][language],
    },
    { heading: { es: "Nombre", en: "Name" }, type: "text", getValue: (row) => row.partyName },
    { heading: { es: "Desde", en: "From" }, type: "date", getValue: (row) => row.from },
    { heading: { es: "Hasta", en: "To" }, type: "date", getValue: (row) => row.to },
    ...SETTLEMENT_ITEM_KINDS.map((kind) => ({
      heading: SETTLEMENT_TEXTS.kinds[kind],
      type: "amount" as const,
      getValue: (row: Settlement) => row.subtotals[kind],
    })),
    { heading: COMMON_TEXTS.total, type: "amount", getValue: (row) => row.total },
    {
      heading: COMMON_TEXTS.state,
      type: "text",
      getValue: (row, language) => SETTLEMENT_TEXTS.states[row.state][language],
    },
    { heading: SETTLEMENT_TEXTS.paidDate, type: "date", getValue: (row) => row.paidDate },
  ],
};

export const SETTLEMENT_ITEM_TABLE: TableDefinition<SettlementItem> = {
  title: SETTLEMENT_TEXTS.title,
  columns: [
    { heading: COMMON_TEXTS.start, type: "instant", getValue: (row) => row.start },
    { heading: COMMON_TEXTS.service, type: "text", getValue: (row) => row.contractNumber },
    { heading: COMMON_TEXTS.reference, type: "text", getValue: (row) => row.externalReference },
    { heading: SETTLEMENT_TEXTS.route, type: "text", getValue: (row) => `${row.pickup} → ${row.dropoff}` },
    { heading: SETTLEMENT_TEXTS.concept, type: "text", getValue: getItemConcept },
    { heading: COMMON_TEXTS.netPrice, type: "amount", getValue: (row) => (row.rate === null ? null : row.baseAmount) },
    { heading: { es: "%", en: "%" }, type: "number", getValue: (row) => row.rate },
    { heading: COMMON_TEXTS.amount, type: "amount", getValue: (row) => row.amount },
    {
      heading: ADJUSTMENT_TEXT,
      type: "text",
      getValue: (row, language) => (row.isAdjustment ? ADJUSTMENT_TEXT[language] : null),
    },
  ],
};
