import { SPAIN_COUNTRY_CODE } from "../countries";

export const CLIENT_KINDS = ["company", "person"] as const;
export const TAX_ID_TYPES = ["nif", "eu_vat", "passport", "national_id", "other"] as const;

export type ClientKind = (typeof CLIENT_KINDS)[number];
export type TaxIdType = (typeof TAX_ID_TYPES)[number];

const OTHER_EU_COUNTRY_CODES = "AT BE BG CY CZ DE DK EE FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK".split(
  " ",
);

/** The documents by which the tax agency lets a client be identified, the most usual first. */
export function listTaxIdTypes(countryCode: string, kind: ClientKind): [TaxIdType, ...TaxIdType[]] {
  if (countryCode === SPAIN_COUNTRY_CODE) return kind === "person" ? ["nif", "passport"] : ["nif"];
  const vatTypes = OTHER_EU_COUNTRY_CODES.includes(countryCode) ? (["eu_vat"] as const) : ([] as const);
  return kind === "person" ? ["passport", "national_id", ...vatTypes, "nif", "other"] : [...vatTypes, "other", "nif"];
}
