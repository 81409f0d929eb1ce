import { countPassengers } from "@traslia/shared/domain/services/passengers";
import { SERVICE_STATE_NAMES } from "@traslia/shared/domain/services/state-names";
import type { DayListRow } from "../repositories/day-list";
import { COMMON_TEXTS } from "../texts/common-texts";
import { DAY_LIST_TEXTS } from "../texts/service-texts";
import type { TableDefinition } from "./export-table";

export const DAY_LIST_TABLE: TableDefinition<DayListRow> = {
  title: DAY_LIST_TEXTS.title,
  columns: [
    { heading: COMMON_TEXTS.start, type: "instant", getValue: (row) => row.start },
    { heading: COMMON_TEXTS.pickup, type: "text", getValue: (row) => row.pickup },
    { heading: COMMON_TEXTS.dropoff, type: "text", getValue: (row) => row.dropoff },
    {
      heading: COMMON_TEXTS.passengers,
      type: "text",
      getValue: (row) => row.passengers.map(({ name }) => name).join(", "),
    },
    {
      heading: DAY_LIST_TEXTS.phone,
      type: "text",
      getValue: (row) => row.passengers.find(({ phone }) => phone)?.phone,
    },
    { heading: DAY_LIST_TEXTS.passengerCount, type: "number", getValue: (row) => countPassengers(row.passengers) },
    { heading: DAY_LIST_TEXTS.flight, type: "text", getValue: (row) => row.flightNumber },
    { heading: COMMON_TEXTS.driver, type: "text", getValue: (row) => row.driverName },
    { heading: COMMON_TEXTS.vehicle, type: "text", getValue: (row) => row.plate },
    {
      heading: COMMON_TEXTS.state,
      type: "text",
      getValue: (row, language) => SERVICE_STATE_NAMES[language][row.state],
    },
    { heading: COMMON_TEXTS.agency, type: "text", getValue: (row) => row.agencyName },
    { heading: COMMON_TEXTS.reference, type: "text", getValue: (row) => row.externalReference },
    { heading: COMMON_TEXTS.service, type: "text", getValue: (row) => row.contractNumber },
    { heading: COMMON_TEXTS.netPrice, type: "amount", getValue: (row) => row.price },
    { heading: DAY_LIST_TEXTS.notes, type: "text", getValue: (row) => row.notes },
  ],
};
