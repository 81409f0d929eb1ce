import { normalizeSearchText } from "../input/normalize-text";
import { parseInteger } from "../input/parse-number";
import { InvalidInput, type ParseResult } from "../input/parse-result";
import type { CellValue } from "./sheet";

const ARRIVAL_PATTERN = /\b(arr|arrivals?|llegadas?|entrada|ankunft\w*|anreise\w*)\b|^in$/;
const DEPARTURE_PATTERN = /\b(dep|departures?|salidas?|abflug\w*|abreise\w*)\b|^out$/;
const AIRPORT_PATTERN = /\b(aeropuerto|aeroporto?|aerop|airport|flughafen)\b|^[a-z]{3}( t\d)?$|\([a-z]{3}\)/;
const CANCELLED_PATTERN =
  /\b(cancel(l?ed|lation|ad[ao]|acion|ar)?|anula(d[ao]|cion|r)|canc|cxl|cxld|ca?nx|storn(o|iert|ierung)|annulliert|baja)\b/;
const QUALIFIER_PATTERN =
  /\b(no|not|non|nicht|sin|free) (cancel|anula|storn)|(tion|cion|ierung) (reject|refus|denied|declin|withdr|rechaz|deneg|retir|abgelehnt)|pend|request|solicit/;
const ACTIVE_PATTERN =
  /^(ok|conf|new|nuev|neu|alta|amend|amd|mod|chang|unchanged|updat|cambi|pend|complet|realiz|activ|book|reserv|acce?pt|acept|as+ign|bestatigt|geandert|anderung|umbuchung|gebucht|offen|abgeschlossen)/;
const COUNT_TERM_PATTERN = /^(\d{1,3}) ?[\p{L}.]*$/u;

/** Relative to the airport. */
export type Direction = "arrival" | "departure";

function normalizeKeyword(text: string): string {
  return normalizeSearchText(text.normalize("NFKC"));
}

function selectDirection(isArrival: boolean, isDeparture: boolean): Direction | null {
  if (isArrival === isDeparture) return null;
  return isArrival ? "arrival" : "departure";
}

export function parseDirection(text: string): Direction | null {
  const keyword = normalizeKeyword(text);
  return selectDirection(ARRIVAL_PATTERN.test(keyword), DEPARTURE_PATTERN.test(keyword));
}

export function getRouteDirection(pickup: string, dropoff: string): Direction | null {
  return selectDirection(
    AIRPORT_PATTERN.test(normalizeKeyword(pickup)),
    AIRPORT_PATTERN.test(normalizeKeyword(dropoff)),
  );
}

/** `Not cancelled`, `Cancellation requested` and `Cancellation rejected` are unknown. */
export function parseBookingStatus(text: string): "active" | "cancelled" | "unknown" {
  const keyword = normalizeKeyword(text);
  if (CANCELLED_PATTERN.test(keyword)) return QUALIFIER_PATTERN.test(keyword) ? "unknown" : "cancelled";
  return ACTIVE_PATTERN.test(keyword) ? "active" : "unknown";
}

/** Reads `3`, `2+1`, `4 pax` and `2 adultos, 1 niño` as their total. */
export function parseCountCell(cell: CellValue): ParseResult<number> {
  if (typeof cell === "number") return Number.isInteger(cell) ? cell : new InvalidInput("INVALID_INTEGER");
  const counts = cell.split(/\+|, | (?:y|and|und) /i).map((term) => Number(COUNT_TERM_PATTERN.exec(term.trim())?.[1]));
  const total = counts.reduce((sum, count) => sum + count, 0);
  return Number.isNaN(total) ? parseInteger(cell) : total;
}
