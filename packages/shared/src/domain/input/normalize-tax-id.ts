import { validate as validateSpanishTaxId } from "stdnum/lib/cjs/es/nif.js";
import { normalizeIdentifier } from "./normalize-text";

/** The nine characters of a Spanish DNI, NIE or company NIF, or null if its format or check character is wrong. */
export function normalizeSpanishTaxId(text: string): string | null {
  const compactText = normalizeIdentifier(text).replace(/^ES/, "");
  const taxId = /^\d{7}[A-Z]$/.test(compactText) ? `0${compactText}` : compactText;
  return /^[A-Z\d]{9}$/.test(taxId) && validateSpanishTaxId(taxId).isValid ? taxId : null;
}
