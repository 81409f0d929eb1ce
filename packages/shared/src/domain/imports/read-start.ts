import { addMilliseconds, MINUTE_MS } from "../time/clock";
import { addDays, resolveLocalTime } from "../time/local-time";
import type { Direction } from "./booking-cells";
import type { CellFormat } from "./cell-format";
import { getDateOrderEvidence, parseDateCell, parseTimeCell, type DateTimeParts } from "./date-cells";
import type { ImportField } from "./import-fields";
import type { RowReader } from "./row-reader";

const MAX_FLIGHT_GAP_HOURS = 12;

export function readDateCell(reader: RowReader, field: ImportField, format: CellFormat): DateTimeParts {
  const evidence = getDateOrderEvidence(reader.readText(field) ?? "");
  if (format.isDateOrderRequired && evidence && evidence !== "day_first") reader.reportIssue(field, "AMBIGUOUS_DATE");
  const parts = reader.readValue(field, (cell) => parseDateCell(cell, format));
  if (parts && format.hasPartlyConvertedDates && !evidence) reader.reportIssue(field, "DATE_MAY_BE_SWAPPED");
  return parts ?? {};
}

function readDateTime(
  reader: RowReader,
  dateField: ImportField,
  timeField: ImportField,
  format: CellFormat,
): DateTimeParts {
  const dateParts = readDateCell(reader, dateField, format);
  const timeParts = reader.readValue(timeField, (cell) => parseTimeCell(cell, format));
  if (timeParts?.date && format.isDateOrderRequired) readDateCell(reader, timeField, format);
  // Exports write a plain date as `2027-08-07 00:00:00`.
  const isPlainDate = dateParts.time === "00:00" && !format.hasTimesInDates;
  return { date: dateParts.date, time: isPlainDate ? undefined : dateParts.time, ...timeParts };
}

function resolveInstant(
  reader: RowReader,
  [dateField, timeField]: [ImportField, ImportField],
  { date, time }: DateTimeParts,
  timeZone: string,
): string | undefined {
  if (!date) return reader.reportIssue(dateField, "REQUIRED");
  if (!time) return reader.reportIssue(timeField, "REQUIRED");
  const [instant, repeatedInstant] = resolveLocalTime(date, time, timeZone);
  const sourceField = reader.readText(timeField) ? timeField : dateField;
  if (repeatedInstant) reader.reportIssue(sourceField, "REPEATED_TIME");
  return instant ?? reader.reportIssue(sourceField, "NONEXISTENT_TIME");
}

/** The date on which `pickupTime` is nearest to the flight, which may be on the other side of midnight. */
function getPickupDate(flight: DateTimeParts, pickupTime: string | undefined): string | undefined {
  if (!flight.date || !flight.time || !pickupTime) return flight.date;
  const gapHours = parseInt(flight.time) - parseInt(pickupTime);
  return Math.abs(gapHours) > MAX_FLIGHT_GAP_HOURS ? addDays(flight.date, Math.sign(gapHours)) : flight.date;
}

/** The pickup instant. Without a pickup time, only an arrival takes its flight's time as it is. */
export function readStart(reader: RowReader, direction: Direction | null, format: CellFormat): string | undefined {
  const { timeZone, departureLeadMinutes } = format;
  const directedField = direction === "arrival" ? "arrivalTime" : "departureTime";
  const flightField = reader.readText(directedField) ? directedField : "flightTime";
  const pickup = readDateTime(reader, "date", "time", format);
  const flight = pickup.date && pickup.time ? {} : readDateTime(reader, "flightDate", flightField, format);
  if (reader.hasError("date", "time", "flightDate", flightField)) return undefined;

  const defaultDate = (!reader.findColumn("date") && format.defaultDate) || undefined;
  if (pickup.time || !flight.time) {
    const date = pickup.date ?? getPickupDate(flight, pickup.time) ?? defaultDate;
    return resolveInstant(reader, ["date", "time"], { date, time: pickup.time }, timeZone);
  }

  const leadMinutes = direction && { arrival: 0, departure: departureLeadMinutes }[direction];
  if (typeof leadMinutes !== "number") return reader.reportIssue(flightField, "PICKUP_TIME_MISSING");
  reader.reportIssue(flightField, direction === "arrival" ? "LANDING_TIME_USED" : "PICKUP_TIME_DERIVED", {
    leadMinutes,
  });
  const date = flight.date ?? pickup.date ?? defaultDate;
  const flightInstant = resolveInstant(reader, ["date", flightField], { date, time: flight.time }, timeZone);
  return flightInstant && addMilliseconds(flightInstant, -leadMinutes * MINUTE_MS);
}

export function readReturnStart(reader: RowReader, format: CellFormat): string | undefined {
  const parts = readDateTime(reader, "returnDate", "returnTime", format);
  return resolveInstant(reader, ["returnDate", "returnTime"], parts, format.timeZone);
}
