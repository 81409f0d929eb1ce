import { normalizePhone } from "../../domain/input/normalize-phone";
import { normalizeSpanishTaxId } from "../../domain/input/normalize-tax-id";
import { createNormalizedField } from "./fields";

// Separate from fields.ts, so that the sign-in bundle does not load phone and tax id metadata.

export const phoneField = createNormalizedField(normalizePhone, "INVALID_PHONE", "Must be a phone number");

export const spanishTaxIdField = createNormalizedField(
  normalizeSpanishTaxId,
  "INVALID_TAX_ID",
  "Must be a Spanish DNI, NIE or NIF with a valid check character",
);
