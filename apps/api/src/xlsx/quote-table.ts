import type { Quote } from "@traslia/shared/contract/quotes";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import { COMMON_TEXTS } from "../texts/common-texts";
import { QUOTE_TEXTS } from "../texts/quote-texts";
import type { TableDefinition } from "./export-table";

export const QUOTE_TABLE: TableDefinition<Quote> = {
  title: { es: "Presupuestos", en: "Quotes" },
  columns: [
    { heading: COMMON_TEXTS.number, type: "text", getValue: (quote) => quote.number },
    { heading: COMMON_TEXTS.issueDate, type: "date", getValue: (quote) => quote.issueDate },
    { heading: COMMON_TEXTS.client, type: "text", getValue: (quote) => quote.clientName },
    { heading: COMMON_TEXTS.start, type: "instant", getValue: (quote) => quote.start },
    { heading: COMMON_TEXTS.pickup, type: "text", getValue: (quote) => quote.pickup },
    { heading: COMMON_TEXTS.dropoff, type: "text", getValue: (quote) => quote.dropoff },
    { heading: COMMON_TEXTS.passengers, type: "number", getValue: (quote) => quote.passengerCount },
    { heading: COMMON_TEXTS.netPrice, type: "amount", getValue: (quote) => quote.price },
    { heading: COMMON_TEXTS.total, type: "amount", getValue: (quote) => getGrossAmount(quote.price, quote.vatRate) },
    { heading: QUOTE_TEXTS.validUntil, type: "date", getValue: (quote) => quote.validUntil },
    {
      heading: COMMON_TEXTS.state,
      type: "text",
      getValue: ({ state }, language) => QUOTE_TEXTS.states[state][language],
    },
  ],
};
