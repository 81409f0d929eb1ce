import Big from "big.js";
import { validateInput } from "../../contract/core/field-errors";
import { bookingFieldsSchema, type Booking } from "../../contract/bookings";
import { compactPhone } from "../input/normalize-phone";
import { parseDecimal } from "../input/parse-number";
import { roundAmount } from "../money/vat";
import { getRouteDirection, parseBookingStatus, parseCountCell, parseDirection, type Direction } from "./booking-cells";
import { getBookingKeys } from "./booking-keys";
import type { CellFormat } from "./cell-format";
import type { ImportField } from "./import-fields";
import type { MappedTable } from "./map-tables";
import { readReturnStart, readStart } from "./read-start";
import { rejectDuplicateRows, RowReader, type ParsedRow } from "./row-reader";

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

type Route = { pickup?: string | null; dropoff?: string | null; direction: Direction | null };

/** A list may name only the hotel; the direction then says at which end the airport is. */
function readRoute(reader: RowReader, { impliedAddress }: CellFormat): Route {
  const [pickup, dropoff, hotel] = [reader.readText("pickup"), reader.readText("dropoff"), reader.readText("hotel")];
  const timedDirections = (["arrival", "departure"] as const).filter((name) => reader.readText(`${name}Time`));
  const hasFlight = Boolean(reader.readText("flightNumber", "flightTime"));
  const direction =
    parseDirection(reader.readText("direction") ?? "") ??
    getRouteDirection(pickup ?? "", dropoff ?? "") ??
    parseDirection(reader.findColumn("date")?.heading ?? "") ??
    (timedDirections.length === 1 && (hasFlight || !pickup) ? timedDirections[0]! : null);
  if (!direction && hasFlight && hotel && !pickup && !dropoff) reader.reportIssue("direction", "REQUIRED");

  const airport = reader.readText("airport") ?? (pickup === undefined || dropoff === undefined ? impliedAddress : null);
  return direction === "arrival"
    ? { direction, pickup: pickup ?? airport, dropoff: dropoff ?? hotel }
    : { direction, pickup: pickup ?? hotel, dropoff: dropoff ?? airport };
}

/** A total beside adults and children is not added to them, but it may omit the infants. */
function readPassengerCount(reader: RowReader): number | undefined {
  const total = reader.readValue("passengerCount", parseCountCell);
  const sum = (["adultCount", "childCount", "infantCount"] as const).reduce(
    (count, field) => count + (reader.readValue(field, parseCountCell) ?? 0),
    0,
  );
  return sum > 0 ? Math.max(sum, total ?? 0) : (total ?? undefined);
}

function readPhone(reader: RowReader): string | null | undefined {
  const text = reader.readText("phone");
  return text && (compactPhone(text.replace(/^'|[.,]0$/, "")) ?? reader.reportIssue("phone", "PHONE_UNREADABLE"));
}

function readPrice(reader: RowReader, { decimalSeparator }: CellFormat): number | undefined {
  const price = reader.readValue("price", (cell) =>
    typeof cell === "number" ? roundAmount(new Big(cell), 4) : parseDecimal(cell, decimalSeparator),
  );
  if (typeof price !== "number") return undefined;
  const isInEuros = /^(eur|€)/i.test(reader.readValue("currency", String) ?? "EUR");
  return isInEuros ? price : reader.reportIssue("currency", "FOREIGN_CURRENCY");
}

function readOutboundLeg(reader: RowReader, format: CellFormat): object {
  const { direction, ...route } = readRoute(reader, format);
  const flightNumbers = [reader.readText("flightNumber"), reader.readText("departureFlightNumber")];
  if (direction === "departure") flightNumbers.reverse();
  return {
    ...route,
    start: readStart(reader, direction, format),
    flightNumber: flightNumbers.find(Boolean) ?? reader.readText("flightNumber", "departureFlightNumber"),
    price: readPrice(reader, format),
  };
}

function readReturnLeg(reader: RowReader, format: CellFormat): object {
  const { pickup, dropoff } = readRoute(reader, format);
  const hasPrice = readPrice(reader, format) !== undefined;
  if (hasPrice) reader.reportIssue("price", "PRICE_ON_OUTBOUND");
  return {
    pickup: dropoff,
    dropoff: pickup,
    start: readReturnStart(reader, format),
    flightNumber: reader.readText("returnFlightNumber"),
    price: hasPrice ? 0 : undefined,
  };
}

function readBooking(reader: RowReader, format: CellFormat, readLeg: typeof readOutboundLeg): ParsedRow<Booking> {
  const status = parseBookingStatus(reader.readText("status") ?? "ok");
  if (status === "unknown") reader.reportIssue("status", "UNKNOWN_STATUS");
  const isCancelled = status === "cancelled";
  const externalReference = reader.readText("externalReference") ?? undefined;
  if (SCIENTIFIC_NOTATION_PATTERN.test(externalReference ?? "")) reader.reportIssue("externalReference", "DIGITS_LOST");
  const passengerName = reader.readText("passengerName", "lastName");

  const result = validateInput(bookingFieldsSchema, {
    // A cancellation must take effect even if its pickup time has been removed.
    ...readLeg(reader, isCancelled ? { ...format, departureLeadMinutes: format.departureLeadMinutes ?? 0 } : format),
    externalReference,
    passengerName,
    passengerPhone: readPhone(reader),
    passengerCount: readPassengerCount(reader),
    luggageCount: reader.readValue("luggageCount", parseCountCell),
    childSeatCount: reader.readValue("childSeatCount", parseCountCell),
    notes: reader.readMultilineText("notes"),
    isCancelled,
  });
  for (const { field, code, params } of result.errors ?? []) {
    // The reader of a missing start has reported the cause.
    if (field !== "start") reader.reportIssue(field as ImportField, code, params);
    else if (code !== "REQUIRED") reader.reportIssue("date", "INVALID_DATE");
  }
  return reader.toParsedRow(passengerName ?? externalReference, result.errors ? undefined : result.data);
}

/** One entry per leg: a row that also holds its return trip gives two. */
export function readBookings(tables: readonly MappedTable[], format: CellFormat): ParsedRow<Booking>[] {
  const rows = tables.flatMap((table) =>
    table.rows.flatMap((row) => {
      const hasReturn = new RowReader(table, row).readText("returnDate", "returnTime");
      const legReaders = hasReturn ? [readOutboundLeg, readReturnLeg] : [readOutboundLeg];
      return legReaders.map((readLeg) => readBooking(new RowReader(table, row), format, readLeg));
    }),
  );
  return rejectDuplicateRows(rows, (booking) => {
    const { reference, trip } = getBookingKeys(booking, format.timeZone);
    return [reference, trip, booking.isCancelled].join("\n");
  });
}
