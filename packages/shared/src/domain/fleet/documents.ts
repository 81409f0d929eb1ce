import { createValidationError } from "../errors";
import { DAY_MS } from "../time/clock";

export const DOCUMENT_OWNER_TYPES = ["vehicle", "driver"] as const;

export const DOCUMENT_TYPES_BY_OWNER_TYPE = {
  vehicle: ["inspection", "insurance", "authorization", "maintenance"],
  driver: ["licence", "cap"],
} as const;

export const DOCUMENT_TYPES = [
  ...DOCUMENT_TYPES_BY_OWNER_TYPE.vehicle,
  ...DOCUMENT_TYPES_BY_OWNER_TYPE.driver,
] as const;

/** `vd` is the authorisation for discretionary transport by bus. */
export const AUTHORIZATION_KINDS = ["vtc", "taxi", "vd"] as const;

export type DocumentOwnerType = (typeof DOCUMENT_OWNER_TYPES)[number];
export type DocumentType = (typeof DOCUMENT_TYPES)[number];
export type AuthorizationKind = (typeof AUTHORIZATION_KINDS)[number];
export type DocumentStatus = "valid" | "expiring" | "expired";
export type DocumentExpiry = { type: DocumentType; expiry: string };

/** The latest expiry of each document type of one driver or vehicle. */
export type DocumentExpiries = Partial<Record<DocumentType, string>>;

/** The document that decides the status of its owner. */
export function findEarliestExpiry(expiries: DocumentExpiries): DocumentExpiry | undefined {
  let earliest: DocumentExpiry | undefined;
  for (const type of DOCUMENT_TYPES) {
    const expiry = expiries[type];
    if (expiry && (!earliest || expiry < earliest.expiry)) earliest = { type, expiry };
  }
  return earliest;
}

/** A document is valid through its expiry day. One that has lapsed by `today` also counts for an earlier `date`. */
export function findExpiredDocument(
  expiries: DocumentExpiries,
  date: string,
  today: string,
): DocumentExpiry | undefined {
  const earliest = findEarliestExpiry(expiries);
  return earliest && (earliest.expiry < date || earliest.expiry < today) ? earliest : undefined;
}

export function getDocumentStatus(expiry: string, today: string, reminderDays: number): DocumentStatus {
  if (expiry < today) return "expired";
  return Date.parse(expiry) - Date.parse(today) <= reminderDays * DAY_MS ? "expiring" : "valid";
}

export function assertValidDocument(document: {
  ownerType: DocumentOwnerType;
  type: DocumentType;
  authorizationKind: AuthorizationKind | null;
}): void {
  const { ownerType, type, authorizationKind } = document;
  const allowedTypes: readonly DocumentType[] = DOCUMENT_TYPES_BY_OWNER_TYPE[ownerType];
  if (!allowedTypes.includes(type)) {
    const message = `Must be one of ${allowedTypes.join(", ")} for ownerType ${ownerType}`;
    throw createValidationError({ field: "type", code: "INVALID", message });
  }
  if ((type === "authorization") !== (authorizationKind !== null)) {
    const message = "Must be set if, and only if, type is authorization";
    throw createValidationError({
      field: "authorizationKind",
      code: authorizationKind ? "INVALID" : "REQUIRED",
      message,
    });
  }
}
