import { addMilliseconds, DAY_MS } from "./time/clock";

const WARNING_PERIOD_MS = 30 * DAY_MS;

/** A certificate that expires before the returned instant is due for renewal. */
export function getRenewalThreshold(now: string): string {
  return addMilliseconds(now, WARNING_PERIOD_MS);
}

export function getCertificateStatus(expiresAt: string, now: string): "valid" | "expiring" | "expired" {
  if (expiresAt < now) return "expired";
  return expiresAt < getRenewalThreshold(now) ? "expiring" : "valid";
}
