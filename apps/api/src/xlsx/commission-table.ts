import type { AgencyCommission } from "../repositories/commissions";
import { COMMON_TEXTS } from "../texts/common-texts";
import { SETTLEMENT_TEXTS } from "../texts/settlement-texts";
import type { TableDefinition } from "./export-table";

export const COMMISSION_TABLE: TableDefinition<AgencyCommission> = {
  title: { es: "Comisiones", en: "Commissions" },
  columns: [
    { heading: COMMON_TEXTS.start, type: "instant", getValue: (item) => item.start },
    { heading: COMMON_TEXTS.agency, type: "text", getValue: (item) => item.agencyName },
    { heading: COMMON_TEXTS.service, type: "text", getValue: (item) => item.contractNumber },
    { heading: COMMON_TEXTS.reference, type: "text", getValue: (item) => item.externalReference },
    { heading: COMMON_TEXTS.pickup, type: "text", getValue: (item) => item.pickup },
    { heading: COMMON_TEXTS.dropoff, type: "text", getValue: (item) => item.dropoff },
    { heading: COMMON_TEXTS.netPrice, type: "amount", getValue: (item) => item.price },
    { heading: { es: "%", en: "%" }, type: "number", getValue: (item) => item.commissionRate },
    { heading: SETTLEMENT_TEXTS.kinds.commission, type: "amount", getValue: (item) => item.amount },
  ],
};
