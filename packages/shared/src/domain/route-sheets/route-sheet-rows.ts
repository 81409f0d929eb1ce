import type { RouteSheet } from "../../contract/route-sheets";
import { formatPlate } from "../input/normalize-text";
import { toZonedDateTime } from "../time/local-time";

function joinValues(...values: (string | null)[]): string {
  return values.filter(Boolean).join(" · ");
}

function formatInstant(instant: string, { timeZone }: RouteSheet): string {
  return toZonedDateTime(instant, timeZone).toFormat("dd/MM/yyyy HH:mm");
}

const FORMATTERS_BY_ROW = {
  contractNumber: (sheet) => sheet.contractNumber,
  vtcRef: (sheet) => sheet.vtcRef,
  company: (sheet) => joinValues(sheet.companyName, sheet.companyTaxId),
  client: (sheet) => joinValues(sheet.clientName, sheet.clientTaxId),
  intermediary: (sheet) => sheet.intermediaryName,
  driver: (sheet) => sheet.driverName,
  plate: (sheet) => formatPlate(sheet.plate),
  authorization: (sheet) => sheet.authorizationNumber,
  start: (sheet) => formatInstant(sheet.start, sheet),
  pickup: (sheet) => sheet.pickup,
  dropoff: (sheet) => sheet.dropoff,
  farthestPoint: (sheet) => sheet.farthestAddress,
  estimatedEnd: (sheet) => formatInstant(sheet.estimatedEnd, sheet),
  passengers: (sheet) => sheet.passengers.map(({ name, count }) => `${name} (${count})`).join(", "),
  contractedAt: (sheet) => joinValues(formatInstant(sheet.contractedAt, sheet), sheet.contractLocation),
} satisfies Record<string, (sheet: RouteSheet) => string | null>;

export type RouteSheetRowName = keyof typeof FORMATTERS_BY_ROW;

const ROW_NAMES = Object.keys(FORMATTERS_BY_ROW) as RouteSheetRowName[];

/** The rows that have a value, as the screen and the PDF print them. */
export function listRouteSheetRows(sheet: RouteSheet): { name: RouteSheetRowName; value: string }[] {
  return ROW_NAMES.flatMap((name) => {
    const value = FORMATTERS_BY_ROW[name](sheet);
    return value ? [{ name, value }] : [];
  });
}

/** Omits `estimatedEnd` and `vtcRef`, which follow from the other rows. */
export function listRouteSheetChanges(
  previous: RouteSheet,
  next: RouteSheet,
): { name: RouteSheetRowName; from: string | null; to: string | null }[] {
  return ROW_NAMES.map((name) => ({
    name,
    from: FORMATTERS_BY_ROW[name](previous),
    to: FORMATTERS_BY_ROW[name](next),
  })).filter(({ name, from, to }) => from !== to && name !== "estimatedEnd" && name !== "vtcRef");
}
