import { euVat } from "stdnum";
import { SPAIN_COUNTRY_CODE } from "../countries";
import { createValidationError } from "../errors";
import { normalizeSpanishTaxId } from "../input/normalize-tax-id";
import { normalizeIdentifier } from "../input/normalize-text";
import { listTaxIdTypes, type ClientKind, type TaxIdType } from "./tax-id-types";

type TaxIdentity = { kind: ClientKind; countryCode: string; taxIdType: TaxIdType; taxId: string | null };

const PERSONAL_NIF_PATTERN = /^[\dKLMXYZ]/;
const FOREIGN_ID_PATTERN = /^[\p{L}\d/&]{2,20}$/u;

function normalizeEuVatNumber(text: string, countryCode: string): string | null {
  const prefix = countryCode === "GR" ? "EL" : countryCode;
  const number = normalizeIdentifier(text).replace(new RegExp(`^(${prefix}|${countryCode})`), "");
  return euVat[countryCode]!.some((validator) => validator.validate(number).isValid) ? prefix + number : null;
}

function normalizeTaxId(text: string, taxIdType: TaxIdType, countryCode: string): string | null {
  if (taxIdType === "nif") return normalizeSpanishTaxId(text);
  if (taxIdType === "eu_vat") return normalizeEuVatNumber(text, countryCode);
  return FOREIGN_ID_PATTERN.exec(normalizeIdentifier(text))?.[0] ?? null;
}

/** Completes a client's tax identity with its defaults and normalises `taxId`. Throws `VALIDATION_FAILED`. */
export function resolveTaxIdentity(fields: Partial<TaxIdentity>): TaxIdentity {
  const { countryCode = SPAIN_COUNTRY_CODE, taxId: typedTaxId = null } = fields;
  const hasPersonalNif = PERSONAL_NIF_PATTERN.test(normalizeSpanishTaxId(typedTaxId ?? "") ?? "");
  const { kind = hasPersonalNif ? "person" : "company" } = fields;
  const allowedTypes = listTaxIdTypes(countryCode, kind);
  const { taxIdType = allowedTypes[0] } = fields;
  if (!allowedTypes.includes(taxIdType)) {
    const message = `Must be one of ${allowedTypes.join(", ")} for a ${kind} in ${countryCode}`;
    throw createValidationError({ field: "taxIdType", code: "INVALID", message });
  }

  const taxId = typedTaxId && normalizeTaxId(typedTaxId, taxIdType, countryCode);
  if (typedTaxId && !taxId) {
    const code = taxIdType === "nif" ? "INVALID_TAX_ID" : "INVALID";
    throw createValidationError({ field: "taxId", code, message: `Must be a valid ${taxIdType} of ${countryCode}` });
  }
  return { kind, countryCode, taxIdType, taxId };
}
