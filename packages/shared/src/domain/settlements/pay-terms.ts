export const PAY_TYPES = ["none", "percentage", "fixed"] as const;

/** `payPercentage` applies to the net price under `percentage`, and `payPerService` under `fixed`. */
export type PayTerms = { payType: (typeof PAY_TYPES)[number]; payPercentage: number; payPerService: number };
