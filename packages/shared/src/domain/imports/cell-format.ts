import type { ImportOptions } from "../../contract/imports";
import { detectDecimalSeparator, type DecimalSeparator } from "../input/parse-number";
import {
  getDateOrderEvidence,
  hasDayFractions,
  hasPartlyConvertedDates,
  hasTimeOfDay,
  isMonthFirstLikely,
  type DateCellFormat,
} from "./date-cells";
import { listFieldValues, type MappedTable } from "./map-tables";

export type ReadSettings = ImportOptions & { today?: string; timeZone: string };

/** The settings, plus what whole columns show about the spelling of their cells. */
export type CellFormat = ReadSettings &
  DateCellFormat & {
    decimalSeparator: DecimalSeparator | undefined;
    /** Some date has two readings, and the other dates do not prove that the day comes first. */
    hasAmbiguousDates: boolean;
    /** The dates seem month-first and the user has chosen no order. */
    isDateOrderRequired: boolean;
    hasPartlyConvertedDates: boolean;
    /** Some date cell has a time other than midnight. */
    hasTimesInDates: boolean;
  };

export function detectCellFormat(tables: readonly MappedTable[], settings: ReadSettings): CellFormat {
  const timeCells = listFieldValues(tables, "time", "returnTime", "flightTime", "arrivalTime", "departureTime");
  const tripDateCells = listFieldValues(tables, "date", "returnDate", "flightDate");
  const dateCells = [
    ...tripDateCells,
    ...listFieldValues(tables, "licenceExpiry", "capExpiry", "inspectionExpiry", "insuranceExpiry"),
    ...timeCells.filter((cell) => /^\d+[-/.]\d+[-/.]\d+ /.test(String(cell))),
  ];
  const evidence = new Set(dateCells.map(getDateOrderEvidence));
  const dateOrder = settings.dateOrder ?? "day_first";
  const isDayFirstProven = dateOrder === "day_first" && evidence.has("day_first") && !evidence.has("month_first");
  return {
    ...settings,
    dateOrder,
    decimalSeparator: detectDecimalSeparator(
      listFieldValues(tables, "price").filter((cell) => typeof cell === "string"),
    ),
    hasTimesInDates: tripDateCells.some(hasTimeOfDay),
    hasDayFractions: hasDayFractions(timeCells),
    hasAmbiguousDates: !isDayFirstProven && [...evidence].some(Boolean),
    isDateOrderRequired: !settings.dateOrder && (evidence.has("month_first") || isMonthFirstLikely(tripDateCells)),
    hasPartlyConvertedDates: hasPartlyConvertedDates(listFieldValues(tables, "date")),
  };
}
