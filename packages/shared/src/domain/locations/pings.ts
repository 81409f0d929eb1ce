import type { Ping } from "../../contract/locations";
import { MINUTE_MS } from "../time/clock";

export const PING_INTERVAL_MS = MINUTE_MS;

/** Timers and location providers fire slightly early or late. */
const INTERVAL_TOLERANCE_MS = 2000;
/** A phone's clock may run this far ahead of the server's. */
const MAX_CLOCK_SKEW_MS = 30_000;

/** A receiver without a fix reports (0, 0). */
export function isPlausiblePing({ lat, lng, at }: Ping, nowMs: number): boolean {
  const atMs = Date.parse(at);
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) && atMs > 0 && atMs <= nowMs + MAX_CLOCK_SKEW_MS;
}

/** Reduces chronological `fixes` to one per interval, from `nextPingAtMs` on. iOS reports a fix every second. */
export function samplePings(fixes: readonly Ping[], nextPingAtMs: number): { pings: Ping[]; nextPingAtMs: number } {
  const result = { pings: [] as Ping[], nextPingAtMs };
  for (const fix of fixes) {
    const atMs = Date.parse(fix.at);
    if (atMs < result.nextPingAtMs) continue;
    result.pings.push(fix);
    result.nextPingAtMs = atMs + PING_INTERVAL_MS - INTERVAL_TOLERANCE_MS;
  }
  return result;
}
