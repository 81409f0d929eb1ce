import type { VtcData } from "../../contract/vtc-data";
import { MINUTE_MS } from "../time/clock";
import type { VtcRecord, VtcRegistration } from "./vtc-state";

/** Addresses are left out, because the office may word them differently on the ministry's site. */
const IDENTIFYING_FIELDS = ["plate", "pickupMunicipalityCode", "dropoffMunicipalityCode"] as const;

/** The registration's fields if `record` describes the trip in `data`, else null. A late trip may have a later start. */
export function matchVtcRecord(
  record: VtcRecord,
  data: VtcData,
  isLate: boolean,
): Pick<VtcRegistration, "delay" | "isStarted"> | null {
  const { start, endDate, isStarted, isCancelled } = record;
  if (isCancelled || IDENTIFYING_FIELDS.some((field) => record[field] !== data[field])) return null;
  if (Math.abs(Date.parse(start) - Date.parse(data.start)) < MINUTE_MS) return { delay: null, isStarted };
  return isLate && start > data.start ? { delay: { start, endDate }, isStarted } : null;
}
