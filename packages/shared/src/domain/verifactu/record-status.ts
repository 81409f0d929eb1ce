/** A `correction` is an alta with `Subsanacion`. */
export const RECORD_KINDS = ["registration", "correction", "annulment"] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const RECORD_STATUSES = ["pending", "accepted", "accepted_with_errors", "rejected"] as const;
export type RecordStatus = (typeof RECORD_STATUSES)[number];

const LATE_TIMESTAMP_CODE = "2004";

type AnsweredRecord = { kind: RecordKind; status: RecordStatus };

export type RecordFlags = { Subsanacion?: "S"; SinRegistroPrevio?: "S"; RechazoPrevio?: "S" | "X" };

export function needsCorrection({ status, errorCode }: { status: RecordStatus; errorCode: string | null }): boolean {
  return status === "rejected" || (status === "accepted_with_errors" && errorCode !== LATE_TIMESTAMP_CODE);
}

/** The flags of a new record of `kind`, in schema order, given the invoice's earlier records. */
export function getRecordFlags(kind: RecordKind, earlierRecords: readonly AnsweredRecord[]): RecordFlags {
  if (kind === "registration") return {};
  const isRegistered = earlierRecords.some((record) => record.kind !== "annulment" && record.status !== "rejected");
  const lastRecord = earlierRecords.at(-1);
  const rejection: RecordFlags =
    lastRecord?.kind === kind && lastRecord.status === "rejected" ? { RechazoPrevio: "S" } : {};
  if (kind === "annulment") return isRegistered ? rejection : { SinRegistroPrevio: "S", ...rejection };
  return { Subsanacion: "S", ...(isRegistered ? rejection : { RechazoPrevio: "X" }) };
}
