import { expect, it } from "vitest";
import { formatZonedInstant } from "../time/local-time";
import { getRetryDelayMs, isSubmissionDue } from "./flow-control";
import { getRecordFlags } from "./record-status";
import { buildTaxQrUrl } from "./tax-qr";

it.each([
  ["Europe/Madrid", "2027-01-07T10:15:30+01:00"],
  ["Atlantic/Canary", "2027-01-07T09:15:30+00:00"],
])("formats a timestamp in %s with a numeric offset", (timeZone, expected) => {
  expect(formatZonedInstant("2027-01-07T09:15:30.987Z", timeZone)).toBe(expected);
});

it.each([
  ["correction", ["registration rejected"], { Subsanacion: "S", RechazoPrevio: "X" }],
  ["correction", ["registration accepted_with_errors"], { Subsanacion: "S" }],
  [
    "correction",
    ["registration accepted_with_errors", "correction rejected"],
    { Subsanacion: "S", RechazoPrevio: "S" },
  ],
  ["annulment", ["registration accepted"], {}],
  ["annulment", ["registration rejected"], { SinRegistroPrevio: "S" }],
  ["annulment", ["registration accepted", "annulment rejected"], { RechazoPrevio: "S" }],
])("flags a %s after %j", (kind, history, expected) => {
  const records = history.map((entry) => entry.split(" ")).map(([kind, status]) => ({ kind, status }));
  expect(getRecordFlags(kind, records)).toEqual(expected);
});

it.each([
  [{}, 1, true],
  [{}, 0, false],
  [{ nextSubmissionAt: "2027-02" }, 999, false],
  [{ nextSubmissionAt: "2027-02" }, 1000, true],
  [{ nextSubmissionAt: "2027-02", failure: "unreachable" }, 1000, false],
  [{ leaseExpiresAt: "2027-02" }, 1000, false],
  [{ leaseExpiresAt: "2026-12" }, 1, true],
  [{ failure: "suspended" }, 1, false],
])("decides on submission for queue %j with %d pending records", (changes, pendingCount, expected) => {
  const queue = { nextSubmissionAt: null, leaseExpiresAt: null, failure: null, ...changes };
  expect(isSubmissionDue(queue, pendingCount, "2027-01")).toBe(expected);
});

it("retries at least hourly, and never within the waiting time", () => {
  expect([getRetryDelayMs(1, 90), getRetryDelayMs(3, 60), getRetryDelayMs(5000, 60)]).toEqual([
    90_000, 240_000, 1_800_000,
  ]);
});

it("encodes the number and keeps the sign in the QR URL", () => {
  const invoice = { issuer: { taxId: "89890001K" }, fullNumber: "R/27-1", issueDate: "2027-01-07", total: -55 };
  expect(buildTaxQrUrl(invoice, "https://www10.agenciatributaria.gob.es/wlpl")).toBe(
    "https://www2.agenciatributaria.gob.es/wlpl/TIKE-CONT/ValidarQR?nif=89890001K&numserie=R%2F27-1&fecha=07-01-2027&importe=-55.00",
  );
});
